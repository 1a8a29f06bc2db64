import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { needsAttention, selectRunNotices } from "../../state/live/run-notices";
import { dismissRunNotice, useRunsStore } from "../../state/runs-store";
import { useServerTimeMs } from "../../state/server-time";
import { IconButton } from "../../ui/IconButton";
import { colors, radii, spacing } from "../../ui/theme";
import { RunSummaryRow } from "./RunSummaryRow";

/** Further notices appear as these are dismissed. */
const MAXIMUM_NOTICE_COUNT = 3;

export function RunNotices(): ReactElement[] {
  const { t } = useTranslation();
  const nowMs = useServerTimeMs();
  const { runs, requests, dismissedIds } = useRunsStore();
  const notices = selectRunNotices([...requests, ...runs], dismissedIds, nowMs).slice(0, MAXIMUM_NOTICE_COUNT);
  return notices.map((run) => (
    <View key={run.id} style={needsAttention(run) && styles.prominent}>
      <RunSummaryRow
        run={run}
        trailing={
          <View style={styles.dismiss}>
            <IconButton
              label={t("runs.notice.dismiss", { name: run.name })}
              icon={X}
              color={colors.textSecondary}
              onPress={() => dismissRunNotice(run.id)}
            />
          </View>
        }
      />
    </View>
  ));
}

const styles = StyleSheet.create({
  prominent: { borderWidth: 2, borderColor: colors.error, borderRadius: radii.md + 2 },
  dismiss: { marginEnd: -spacing.md },
});
