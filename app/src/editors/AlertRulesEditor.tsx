import { isolateName } from "@qabas/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useRouteParams } from "../navigation/routes";
import { MissingStripScreen } from "../screens/strip/MissingStripScreen";
import { useAlertRules } from "../state/alert-rules-store";
import { useStripList } from "../state/strips-store";
import { Screen } from "../ui/Screen";
import { SyncPlaceholder } from "../ui/SyncPlaceholder";
import { RulesForm } from "./alert-rules/RulesForm";

/** Edits one strip's own rules, or the account's without `stripId`. */
export function AlertRulesEditor(): ReactElement {
  const { t } = useTranslation();
  const { stripId } = useRouteParams<"AlertRules">();
  const { data: rules, error, reload } = useAlertRules();
  const strips = useStripList();
  const strip = strips?.find(({ id }) => id === stripId);
  if (stripId && !strip) return <MissingStripScreen />;

  const subtitle = strip ? isolateName(strip.name) : t("alerts.rules.accountScope");
  const header = { title: t("alerts.rules.title"), subtitle };
  if (rules && strips)
    return <RulesForm rules={rules} stripId={stripId} strips={strip ? [strip] : strips} header={header} />;
  return (
    <Screen {...header}>
      <SyncPlaceholder error={error} onRetry={reload} />
    </Screen>
  );
}
