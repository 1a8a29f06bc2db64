import type { ModeEntry } from "@qabas/contract";
import SearchX from "lucide-react-native/icons/search-x";
import { useCallback, useDeferredValue, useMemo, useState, type ReactElement, type ReactNode, type Ref } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import { useLocations } from "../../state/locations-store";
import type { StripDetails } from "../../state/strips-store";
import { getSearchTerms } from "../../text/search";
import { EmptyState } from "../../ui/EmptyState";
import { FontScaleLimit } from "../../ui/font-scale";
import { columnStyles, listContentStyles } from "../../ui/metrics";
import { SearchField } from "../../ui/SearchField";
import { Text } from "../../ui/Text";
import { colors, spacing } from "../../ui/theme";
import { useAlertAnnouncement } from "../../ui/use-alert-announcement";
import { useFieldContext } from "../components/form-context";
import { summarizeChoices } from "./choice-summary";
import { applyChoice, getOutletChoice, indexEntries, type OutletChoice } from "./mode-entries";
import { createPickerRows, getInitialExpansions, type PickerRow } from "./picker-rows";
import { PickerRowView } from "./PickerRowView";

const MINIMUM_STRIPS_FOR_SEARCH = 4;

interface OutletPickerProps {
  strips: StripDetails[];
  /** Both scroll with the list. */
  header: ReactNode;
  footer: ReactNode;
  listRef: Ref<FlatList<PickerRow>>;
}

/** The form field that holds a mode's entries. It fills the screen. */
export function OutletPicker({ strips, header, footer, listRef }: OutletPickerProps): ReactElement {
  const { t } = useTranslation();
  const { state, handleChange } = useFieldContext<ModeEntry[]>();
  const locations = useLocations().data;
  const [query, setQuery] = useState("");
  const [expansions, setExpansions] = useState(() => getInitialExpansions(strips, state.value));
  const deferredQuery = useDeferredValue(query);
  const entryIndex = useMemo(() => indexEntries(state.value), [state.value]);

  const rows = useMemo((): PickerRow[] => {
    const searchTerms = getSearchTerms(deferredQuery);
    const matchingRows = createPickerRows({ strips, locations: locations ?? [], searchTerms, expansions });
    if (searchTerms.length === 0 || matchingRows.length === 0) return matchingRows;
    const outlets = matchingRows.flatMap((row) => (row.kind === "location" ? row.outlets : []));
    return [{ key: "matches", kind: "matches", name: t("modes.editor.rowLabels.matches"), outlets }, ...matchingRows];
  }, [strips, locations, deferredQuery, expansions, t]);

  const chooseRow = useCallback(
    (row: PickerRow, choice: OutletChoice) => handleChange((entries) => applyChoice(entries, row.outlets, choice)),
    [handleChange],
  );
  const toggleRow = useCallback(
    (row: PickerRow) => setExpansions((current) => ({ ...current, [row.key]: !row.isExpanded })),
    [],
  );

  function renderRow({ item: row }: { item: PickerRow }): ReactElement {
    const choices = row.outlets.map((outlet) => getOutletChoice(entryIndex, outlet));
    const [firstChoice = null] = choices;
    return (
      <PickerRowView
        row={row}
        choice={choices.every((choice) => choice === firstChoice) ? firstChoice : null}
        summary={summarizeChoices(choices).join("\n")}
        onChoose={chooseRow}
        onToggle={toggleRow}
      />
    );
  }

  const error: string | undefined = state.meta.errors[0];
  useAlertAnnouncement(error);
  const skippedCount = strips
    .flatMap((strip) => strip.outlets)
    .filter((outlet) => outlet.protected && getOutletChoice(entryIndex, outlet) === "off").length;
  return (
    <>
      <FlatList
        ref={listRef}
        data={rows}
        extraData={entryIndex}
        renderItem={renderRow}
        initialNumToRender={16}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[listContentStyles.readable, styles.list]}
        ListHeaderComponent={
          <View style={styles.header}>
            {header}
            {strips.length >= MINIMUM_STRIPS_FOR_SEARCH && (
              <SearchField label={t("common.search.label")} value={query} onChange={setQuery} />
            )}
          </View>
        }
        ListEmptyComponent={
          <EmptyState icon={SearchX} title={t("common.search.emptyTitle")} message={t("common.search.emptyMessage")} />
        }
        ListFooterComponent={<View style={styles.footer}>{footer}</View>}
      />
      {(error !== undefined || skippedCount > 0) && (
        <View style={[columnStyles.readable, styles.notice]}>
          <FontScaleLimit>
            <Text
              role={error ? "alert" : undefined}
              variant="caption"
              color={error ? colors.error : colors.accent}
              isCentered
            >
              {error ?? t("modes.editor.protectedWarning", { count: skippedCount })}
            </Text>
          </FontScaleLimit>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.xs },
  header: { gap: spacing.md, paddingBottom: spacing.xs },
  footer: { paddingTop: spacing.xl },
  notice: { paddingTop: spacing.sm },
});
