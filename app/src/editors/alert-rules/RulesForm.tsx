import { supportsAlertRule, type AlertRule } from "@qabas/contract";
import { useStore } from "@tanstack/react-form";
import Shield from "lucide-react-native/icons/shield";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppNavigation } from "../../navigation/routes";
import { ruleIcons } from "../../screens/alerts/rule-icons";
import { saveAlertRules } from "../../state/alert-rules-store";
import type { StripDetails } from "../../state/strips-store";
import { Notice } from "../../ui/Notice";
import { Screen } from "../../ui/Screen";
import { showToast } from "../../ui/toast";
import { useEditorForm } from "../components/use-editor-form";
import { getRuleValues, ruleValuesSchema } from "./rule-values";
import { StripRuleChoice } from "./StripRuleChoice";
import { StripRuleLinks } from "./StripRuleLinks";

interface RulesFormProps {
  rules: AlertRule[];
  /** Without it, the form edits the account's rules. */
  stripId?: string;
  /** The strips that the edited rules apply to. */
  strips: StripDetails[];
  header: { title: string; subtitle: string };
}

export function RulesForm({ rules, stripId, strips, header }: RulesFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const supportsMetering = strips.some((strip) => strip.supportsMetering);
  const supportedRules = rules.filter((rule) => supportsAlertRule({ supportsMetering }, rule.type));
  const accountRules = supportedRules.filter((rule) => rule.stripId === null);
  const form = useEditorForm({
    schema: ruleValuesSchema,
    defaultValues: getRuleValues(supportedRules, stripId ?? null),
    async onSave(input) {
      await saveAlertRules(input, stripId);
      showToast({ kind: "success", message: t("alerts.rules.saved") });
    },
    onSaved: navigation.goBack,
  });
  const hasThreshold = useStore(form.store, (state) => state.values.overConsumption === true);

  return (
    <form.AppForm>
      <form.DiscardGuard />
      <Screen {...header} footer={<form.SaveFooter />}>
        {accountRules.map((rule) => (
          <form.AppField key={rule.type} name={rule.type}>
            {(field) =>
              stripId ? (
                <StripRuleChoice accountRule={rule} value={field.state.value} onChange={field.handleChange} />
              ) : (
                <field.SwitchField
                  label={t(`alerts.rules.${rule.type}.label`)}
                  hint={t(`alerts.rules.${rule.type}.hint`)}
                  icon={ruleIcons[rule.type]}
                />
              )
            }
          </form.AppField>
        ))}
        <form.AppField name="thresholdW">
          {(field) =>
            hasThreshold && (
              <field.TextField
                label={t("alerts.rules.threshold")}
                hint={t("alerts.rules.thresholdHint")}
                inputMode="decimal"
                enterKeyHint="done"
                autoComplete="off"
              />
            )
          }
        </form.AppField>
        <Notice icon={Shield} message={t("alerts.rules.protectedOutlets")} />
        {!stripId && <StripRuleLinks rules={rules} strips={strips} />}
      </Screen>
    </form.AppForm>
  );
}
