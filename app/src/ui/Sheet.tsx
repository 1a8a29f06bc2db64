import BottomSheet, {
  BottomSheetFlatList,
  BottomSheetFooter,
  BottomSheetScrollView,
  type BottomSheetFooterProps,
} from "@gorhom/bottom-sheet";
import { Portal } from "@gorhom/portal";
import X from "lucide-react-native/icons/x";
import {
  createContext,
  use,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from "react";
import { useTranslation } from "react-i18next";
import { Dimensions, Pressable, StyleSheet, useWindowDimensions, View, type FlatListProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { create, createStore, useStore } from "zustand";
import { confirmDiscard } from "./confirm";
import { FontScaleLimit } from "./font-scale";
import { HeaderTitle } from "./HeaderTitle";
import { IconButton } from "./IconButton";
import { columnStyles } from "./metrics";
import { SheetContext } from "./sheet-context";
import { colors, radii, sizes, spacing } from "./theme";
import { useBackAction } from "./use-back-action";

const FULL_HEIGHT = ["100%"];
const contentStyle = { ...columnStyles.readable, gap: spacing.md };
const SLIDE_ANIMATION = { duration: 220 };
const RESIZE_DEBOUNCE_MS = 300;

interface SheetProps<Item> {
  title: string;
  subtitle?: string;
  /** The user closed the sheet: stop rendering it. */
  onClose: () => void;
  /** Virtualised rows under `children`. */
  list?: Pick<FlatListProps<Item>, "data" | "renderItem" | "keyExtractor">;
  /** Stays in view under the content. */
  footer?: ReactNode;
  /** Keeps the height steady while the content changes, as during a search. */
  isFullHeight?: boolean;
  children?: ReactNode;
}

const FooterContext = createContext<ReactNode>(null);

const useSheetCount = create<number>(() => 0);

export function useIsSheetOpen(): boolean {
  return useSheetCount((count) => count > 0);
}

/** A bottom sheet over the whole app, open for as long as it is rendered. It fits its content, which scrolls. */
export function Sheet<Item>(props: SheetProps<Item>): ReactElement {
  useEffect(() => {
    useSheetCount.setState((count) => count + 1);
    return () => useSheetCount.setState((count) => count - 1);
  }, []);
  return (
    <Portal>
      <SheetOverlay {...props} />
    </Portal>
  );
}

function SheetOverlay<Item>({
  title,
  subtitle,
  onClose,
  list,
  footer,
  isFullHeight,
  children,
}: SheetProps<Item>): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const windowWidth = useWindowDimensions().width;
  const sheetRef = useRef<BottomSheet>(null);
  useSnapAfterResize(sheetRef);
  // A store, so that a close request sees a keystroke that has not rendered yet.
  const [unsavedChanges] = useState(() => createStore<boolean>(() => false));
  const hasUnsavedChanges = useStore(unsavedChanges);
  const [footerHeight, setFooterHeight] = useState(0);
  const controls = useMemo(() => ({ setHasUnsavedChanges: unsavedChanges.setState }), [unsavedChanges]);

  async function requestClose(): Promise<void> {
    if (!unsavedChanges.getState() || (await confirmDiscard())) onClose();
  }

  useBackAction(requestClose);

  const marginHorizontal = Math.max(0, (windowWidth - sizes.readableWidth) / 2);
  const paddingBottom = insets.bottom + spacing.lg;
  // A view, not padding: a browser does not report a change of padding, and the sheet would keep its height.
  const bottomSpacer = <View style={{ height: Math.max(footer ? footerHeight : 0, paddingBottom) - spacing.md }} />;
  const content = (
    <View style={styles.content}>
      <View style={styles.header}>
        <HeaderTitle title={title} subtitle={subtitle} />
        <IconButton label={t("common.close")} icon={X} color={colors.textSecondary} onPress={requestClose} />
      </View>
      {children}
    </View>
  );
  const footerContent = footer && (
    <View
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      style={[columnStyles.readable, styles.footer, { paddingBottom }]}
    >
      <FontScaleLimit>{footer}</FontScaleLimit>
    </View>
  );

  return (
    <View role="dialog" aria-modal aria-label={title} onAccessibilityEscape={requestClose} style={styles.overlay}>
      <Pressable aria-hidden tabIndex={-1} onPress={requestClose} style={styles.backdrop} testID="sheet-backdrop" />
      <FooterContext value={footerContent}>
        <BottomSheet
          ref={sheetRef}
          // The library's defaults expose the sheet, its handle and its background as sliders with English names.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          handleComponent={SheetHandle}
          backgroundComponent={null}
          footerComponent={SheetFooter}
          style={[styles.sheet, { marginHorizontal }]}
          enableDynamicSizing={!isFullHeight}
          snapPoints={isFullHeight ? FULL_HEIGHT : undefined}
          topInset={insets.top + spacing.xl}
          animationConfigs={SLIDE_ANIMATION}
          enablePanDownToClose={!hasUnsavedChanges}
          // The padding that over-drag needs lets a browser scroll the sheet's frame to reveal a focused control.
          enableOverDrag={false}
          overDragResistanceFactor={0}
          keyboardBlurBehavior="restore"
          onClose={onClose}
        >
          <SheetContext value={controls}>
            {list ? (
              <BottomSheetFlatList
                {...list}
                maxToRenderPerBatch={5}
                windowSize={5}
                keyboardShouldPersistTaps="handled"
                ListHeaderComponent={content}
                ListFooterComponent={bottomSpacer}
                contentContainerStyle={contentStyle}
              />
            ) : (
              <BottomSheetScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={contentStyle}>
                {content}
                {bottomSpacer}
              </BottomSheetScrollView>
            )}
          </SheetContext>
        </BottomSheet>
      </FooterContext>
    </View>
  );
}

/** After a rotation or resize, the library leaves a sheet at its old offset if it must now fill the window. */
function useSnapAfterResize(sheetRef: RefObject<BottomSheet | null>): void {
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const subscription = Dimensions.addEventListener("change", () => {
      clearTimeout(timer);
      timer = setTimeout(() => sheetRef.current?.expand(), RESIZE_DEBOUNCE_MS);
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [sheetRef]);
}

function SheetFooter(props: BottomSheetFooterProps): ReactElement {
  return <BottomSheetFooter {...props}>{use(FooterContext)}</BottomSheetFooter>;
}

function SheetHandle(): ReactElement {
  return <View style={styles.handle} />;
}

const styles = StyleSheet.create({
  overlay: { position: "absolute", inset: 0 },
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  sheet: { borderTopLeftRadius: radii.lg, borderTopRightRadius: radii.lg, backgroundColor: colors.page },
  handle: {
    alignSelf: "center",
    width: 40,
    height: 4,
    marginVertical: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  content: { gap: spacing.md },
  header: { flexDirection: "row", alignItems: "center", marginEnd: -spacing.md },
  footer: { gap: spacing.md, paddingTop: spacing.md, backgroundColor: colors.page },
});
