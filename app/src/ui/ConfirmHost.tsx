import { createAlertDialog } from "@gluestack-ui/alert-dialog";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { Button } from "./Button";
import { ButtonRow } from "./ButtonRow";
import { answerConfirmation, useConfirmStore } from "./confirm";
import { FontScaleLimit } from "./font-scale";
import { Text } from "./Text";
import { colors, radii, spacing } from "./theme";

/** Keeps the consequence in view above the buttons on a small phone. */
const MAXIMUM_DIALOG_FONT_SCALE = 1.5;

// The themed dialog adds an animation library, and always asks for the native driver, which a browser warns about.
const AlertDialog = createAlertDialog({
  Root: View,
  Content: View,
  CloseButton: View,
  Header: View,
  Footer: View,
  Body: View,
  Backdrop: View,
});

function cancelConfirmation(): void {
  answerConfirmation(false);
}

export function ConfirmHost(): ReactElement | null {
  const { t } = useTranslation();
  const confirmation = useConfirmStore((state) => state.confirmation);
  if (!confirmation) return null;
  const { title, message, confirmLabel, cancelLabel = t("common.cancel"), tone = "danger" } = confirmation;
  return (
    <AlertDialog isOpen onClose={cancelConfirmation} style={styles.backdrop}>
      <AlertDialog.Content role="alertdialog" aria-label={title} style={styles.dialog}>
        <ScrollView persistentScrollbar contentContainerStyle={styles.texts}>
          <FontScaleLimit maximum={MAXIMUM_DIALOG_FONT_SCALE}>
            <Text variant="heading" role="heading">
              {title}
            </Text>
            {message ? <Text>{message}</Text> : null}
          </FontScaleLimit>
        </ScrollView>
        <FontScaleLimit>
          <ButtonRow>
            <Button label={cancelLabel} tone="off" onPress={cancelConfirmation} />
            <Button label={confirmLabel} tone={tone} onPress={() => answerConfirmation(true)} />
          </ButtonRow>
        </FontScaleLimit>
      </AlertDialog.Content>
    </AlertDialog>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: spacing.lg,
    backgroundColor: colors.backdrop,
  },
  dialog: {
    width: "100%",
    maxWidth: 420,
    maxHeight: "90%",
    gap: spacing.xl,
    padding: 20,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  texts: { gap: spacing.sm },
});
