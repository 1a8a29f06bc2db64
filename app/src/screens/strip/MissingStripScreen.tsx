import Unplug from "lucide-react-native/icons/unplug";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppNavigation } from "../../navigation/routes";
import { EmptyState } from "../../ui/EmptyState";
import { Screen } from "../../ui/Screen";

/** Replaces a strip's screen once the strip has been deleted, as from another phone. */
export function MissingStripScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen title={t("strip.fallbackTitle")}>
      <EmptyState
        icon={Unplug}
        title={t("strip.missing.title")}
        message={t("strip.missing.message")}
        action={{ label: t("strip.showAll"), tone: "primary", onPress: navigation.popToTop }}
      />
    </Screen>
  );
}
