import type { LucideProps } from "lucide-react-native";
import BellRing from "lucide-react-native/icons/bell-ring";
import KeyRound from "lucide-react-native/icons/key-round";
import LogOut from "lucide-react-native/icons/log-out";
import MapPin from "lucide-react-native/icons/map-pin";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useAppNavigation } from "../navigation/routes";
import { AccountCard } from "../screens/account/AccountCard";
import { NotificationStatus } from "../screens/alerts/NotificationStatus";
import { useAccount } from "../state/account-store";
import { isLive } from "../state/connection-store";
import { signOut } from "../state/session-store";
import { requestConfirmation } from "../ui/confirm";
import { ListRow } from "../ui/ListRow";
import { Screen } from "../ui/Screen";
import { SectionHeading } from "../ui/SectionHeading";
import { colors } from "../ui/theme";

/** Its arrow points in the reading direction. */
function MirroredLogOut(props: LucideProps): ReactElement {
  return (
    <View style={{ transform: [{ scaleX: -1 }] }}>
      <LogOut {...props} />
    </View>
  );
}

export function SettingsTab(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const user = useAccount();
  if (!user) return null;

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("account.signOut.title"),
      message: t(isLive() ? "account.signOut.message" : "account.signOut.offlineMessage"),
      confirmLabel: t("account.signOut.label"),
    });
    if (isConfirmed) signOut();
  }

  return (
    <Screen title={t("common.tabs.Settings")}>
      <AccountCard user={user} onEdit={() => navigation.navigate("DisplayName")} />

      <SectionHeading title={t("account.settings.stripsHeading")} />
      <ListRow
        title={t("locations.title")}
        subtitle={t("account.settings.locationsSummary")}
        icon={MapPin}
        onPress={() => navigation.navigate("Locations")}
      />
      <ListRow
        title={t("alerts.rules.title")}
        subtitle={t("account.settings.alertRulesSummary")}
        icon={BellRing}
        onPress={() => navigation.navigate("AlertRules")}
      />
      <NotificationStatus />

      <SectionHeading title={t("account.settings.accountHeading")} />
      <ListRow
        title={t(user.hasPassword ? "account.changePassword.title" : "account.changePassword.firstTitle")}
        icon={KeyRound}
        onPress={() => navigation.navigate("ChangePassword")}
      />
      <ListRow title={t("account.signOut.label")} icon={MirroredLogOut} onPress={() => void confirmSignOut()} />
      <ListRow
        title={t("account.deletion.title")}
        titleColor={colors.error}
        icon={Trash}
        iconColor={colors.error}
        onPress={() => navigation.navigate("DeleteAccount")}
      />
    </Screen>
  );
}
