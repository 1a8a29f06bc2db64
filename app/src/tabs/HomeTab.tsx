import PlugZap from "lucide-react-native/icons/plug-zap";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppNavigation } from "../navigation/routes";
import { HomeList } from "../screens/home/HomeList";
import { StripsPlaceholder } from "../screens/home/StripsPlaceholder";
import { TotalsText } from "../screens/home/TotalsText";
import { useLocations } from "../state/locations-store";
import { useStripList } from "../state/strips-store";
import { EmptyState } from "../ui/EmptyState";
import { IconKey } from "../ui/IconKey";
import { Screen } from "../ui/Screen";

export function HomeTab(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const strips = useStripList();
  const locations = useLocations().data;
  const addStrip = { label: t("pairing.title"), icon: Plus, onPress: (): void => navigation.navigate("AddStrip") };

  if (!strips?.length || !locations) {
    return (
      <Screen title={t("common.tabs.Home")} width="wide">
        {strips?.length === 0 ? (
          <EmptyState
            icon={PlugZap}
            title={t("home.empty.title")}
            message={t("home.empty.message")}
            action={addStrip}
          />
        ) : (
          <StripsPlaceholder />
        )}
      </Screen>
    );
  }
  return (
    <Screen
      title={t("common.tabs.Home")}
      subtitle={<TotalsText strips={strips} />}
      actions={<IconKey tone="success" {...addStrip} />}
      width="wide"
      isScrollable={false}
    >
      <HomeList strips={strips} locations={locations} />
    </Screen>
  );
}
