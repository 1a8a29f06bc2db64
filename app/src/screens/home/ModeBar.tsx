import { isolateName } from "@qabas/contract";
import Play from "lucide-react-native/icons/play";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { useIsLive } from "../../state/connection-store";
import { useModes } from "../../state/modes-store";
import { runMode } from "../../state/run-actions";
import { Button } from "../../ui/Button";
import { spacing } from "../../ui/theme";

export function ModeBar(): ReactElement | null {
  const { t } = useTranslation();
  const isLive = useIsLive();
  // Deleting strips can leave a mode with nothing to switch.
  const modes = useModes().data?.filter((mode) => mode.entries.length > 0);
  if (!modes?.length) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.keys}
    >
      {modes.map((mode) => (
        <Button
          key={mode.id}
          label={isolateName(mode.name)}
          accessibilityLabel={t("home.runMode", { name: mode.name })}
          icon={Play}
          isCompact
          isDisabled={!isLive}
          onPress={() => runMode(mode)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { marginHorizontal: -spacing.lg },
  keys: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
