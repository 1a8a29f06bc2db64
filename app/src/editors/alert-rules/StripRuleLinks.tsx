import { isolateName, type AlertRule } from "@qabas/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppNavigation } from "../../navigation/routes";
import type { StripDetails } from "../../state/strips-store";
import { joinDetails } from "../../text/format";
import { ListRow } from "../../ui/ListRow";
import { SectionHeading } from "../../ui/SectionHeading";

/** The strips that override the account's rules, which a change to those rules does not reach. */
export function StripRuleLinks({ rules, strips }: { rules: AlertRule[]; strips: StripDetails[] }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const overrides = strips
    .map((strip) => ({ strip, ownRules: rules.filter((rule) => rule.stripId === strip.id) }))
    .filter(({ ownRules }) => ownRules.length > 0);
  if (overrides.length === 0) return null;
  return (
    <>
      <SectionHeading title={t("alerts.rules.stripRules")} />
      {overrides.map(({ strip, ownRules }) => (
        <ListRow
          key={strip.id}
          title={isolateName(strip.name)}
          subtitle={joinDetails(...ownRules.map(({ type }) => t(`alerts.rules.${type}.label`)))}
          onPress={() => navigation.push("AlertRules", { stripId: strip.id })}
        />
      ))}
    </>
  );
}
