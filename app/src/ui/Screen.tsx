import { useNavigation, useNavigationState, useRoute } from "@react-navigation/native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { FontScaleLimit } from "./font-scale";
import { HeaderTitle } from "./HeaderTitle";
import { IconButton } from "./IconButton";
import { columnStyles, listContentStyles, type ContentWidth } from "./metrics";
import { colors, spacing } from "./theme";

interface ScreenProps {
  /** Without it, the screen has no header. */
  title?: string;
  subtitle?: ReactNode;
  /** Keys at the end of the header. */
  actions?: ReactNode;
  /** Stays in view under the content. */
  footer?: ReactNode;
  width?: ContentWidth;
  /** Pass `false` when the child is a list, and give that list one of `listContentStyles`. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function Screen({
  title,
  subtitle,
  actions,
  footer,
  width = "readable",
  isScrollable = true,
  children,
}: ScreenProps): ReactElement {
  return (
    <View style={styles.screen} testID="screen">
      {title !== undefined && (
        <View style={[columnStyles[width], styles.header]}>
          <BackButton />
          <HeaderTitle title={title} subtitle={subtitle} />
          {actions}
        </View>
      )}
      {isScrollable ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={listContentStyles[width]}>
          {children}
        </ScrollView>
      ) : (
        <View style={styles.screen}>{children}</View>
      )}
      {footer ? (
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          style={styles.footer}
          contentContainerStyle={[columnStyles[width], styles.footerContent]}
        >
          <FontScaleLimit>{footer}</FontScaleLimit>
        </ScrollView>
      ) : null}
    </View>
  );
}

function BackButton(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const isStackRoot = useNavigationState((state) => state.routes[0]?.key === route.key);
  if (isStackRoot) return null;
  return (
    <View style={styles.back}>
      <IconButton label={t("common.back")} icon={ChevronRight} onPress={navigation.goBack} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
  },
  back: { marginStart: -spacing.lg, marginEnd: -spacing.sm },
  // A long failure message scrolls, so that the form stays in reach.
  footer: { flexGrow: 0, flexShrink: 0, maxHeight: "50%" },
  footerContent: { gap: spacing.md, paddingVertical: spacing.md },
});
