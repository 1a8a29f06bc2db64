import { isolateLeftToRight, normalizeTypedInput } from "@qabas/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import * as z from "zod";
import { useEditorForm } from "../../editors/components/use-editor-form";
import type { PairingTarget } from "../../services/pairing-service";
import { getHotspotQuery } from "../../services/pairing/hotspot-connector";
import { ssidSchema } from "../../services/pairing/wifi-details";
import type { PairingFlow } from "../../state/pairing-flow";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { Notice } from "../../ui/Notice";
import { SectionHeading } from "../../ui/SectionHeading";
import { Text } from "../../ui/Text";
import { TextButton } from "../../ui/TextButton";
import { colors, spacing } from "../../ui/theme";
import { LITERAL_INPUT } from "./literal-input";

const guideFormSchema = z.object({ hotspotName: z.string().overwrite(normalizeTypedInput).pipe(ssidSchema) });

/** Explains how to put the strip in set-up mode. */
export function GuideStep({ flow, target }: { flow: PairingFlow; target: PairingTarget }): ReactElement {
  const { t } = useTranslation();
  const form = useEditorForm({
    schema: guideFormSchema,
    defaultValues: { hotspotName: target.hotspotName ?? "" },
    onSave: ({ hotspotName }) => flow.showStep({ name: "wifi", target: { ...target, hotspotName } }),
  });

  if (!flow.canJoinHotspot) {
    return (
      <>
        <Notice message={t("pairing.guide.withoutHotspot")} />
        <Button label={t("pairing.actions.enterManually")} onPress={() => flow.pairManually(target)} />
      </>
    );
  }

  const query = getHotspotQuery({ ...target, hotspotName: undefined });
  const instructions = [
    t("pairing.guide.plugIn"),
    t(`pairing.guide.openHotspot.${target.protocol}`),
    t("pairing.guide.allowJoin", { prefix: isolateLeftToRight("name" in query ? query.name : query.prefix) }),
  ];
  return (
    <>
      <SectionHeading title={t("pairing.guide.title")} />
      <Card role="list" style={styles.instructions}>
        {instructions.map((instruction, index) => (
          <View key={instruction} role="listitem" style={styles.instruction}>
            <Text variant="label" color={colors.accent}>
              {index + 1}
            </Text>
            <Text style={styles.instructionText}>{instruction}</Text>
          </View>
        ))}
      </Card>
      <form.AppField name="hotspotName">
        {(field) => (
          <field.TextField
            {...LITERAL_INPUT}
            label={t("pairing.guide.hotspotName")}
            hint={t("pairing.guide.hotspotNameHint")}
            isLeftToRight
            enterKeyHint="next"
          />
        )}
      </form.AppField>
      <form.AppForm>
        <form.SaveButton label={t("common.next")} />
      </form.AppForm>
      <TextButton label={t("pairing.guide.alreadyOnWifi")} onPress={() => flow.pairManually(target)} />
    </>
  );
}

const styles = StyleSheet.create({
  instructions: { gap: spacing.md },
  instruction: { flexDirection: "row", gap: spacing.md },
  instructionText: { flex: 1 },
});
