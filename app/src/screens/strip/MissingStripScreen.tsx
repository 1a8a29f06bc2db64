import Unplug from "lucide-react-native/icons/unplug";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { openTab, useAppNavigation } from "../../navigation/routes";
import { useIsLive } from "../../state/connection-store";
import { EmptyState } from "../../ui/EmptyState";
import { Screen } from "../../ui/Screen";
import { StripsPlaceholder } from "../home/StripsPlaceholder";

/** Replaces a strip's screen while its strip is absent. Only a live snapshot proves that the strip was deleted. */
export function MissingStripScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isLive = useIsLive();

  function showStrips(): void {
    navigation.popToTop();
    openTab("Home");
  }

  return (
    <Screen title={t("strip.fallbackTitle")}>
      {isLive ? (
        <EmptyState
          icon={Unplug}
          title={t("strip.missing.title")}
          message={t("strip.missing.message")}
          action={{ label: t("strip.showAll"), tone: "primary", onPress: showStrips }}
        />
      ) : (
        <StripsPlaceholder shape="rows" />
      )}
    </Screen>
  );
}
