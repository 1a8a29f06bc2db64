import CircleCheck from "lucide-react-native/icons/circle-check";
import Cloud from "lucide-react-native/icons/cloud";
import Smartphone from "lucide-react-native/icons/smartphone";
import Wifi from "lucide-react-native/icons/wifi";
import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { StepNamed } from "../../state/pairing-flow";
import { getClockOffsetMs } from "../../state/server-time";
import { announceMessage } from "../../ui/announce";
import { Button } from "../../ui/Button";
import { ListRow } from "../../ui/ListRow";
import { SectionHeading } from "../../ui/SectionHeading";
import { Spinner } from "../../ui/Spinner";
import { Text } from "../../ui/Text";
import { colors, sizes } from "../../ui/theme";
import { RemainingTime } from "./RemainingTime";

const STAGES = [
  { name: "joiningHotspot", icon: Smartphone },
  { name: "sendingDetails", icon: Wifi },
  { name: "waiting", icon: Cloud },
] as const;

interface ProgressStepProps {
  step: StepNamed<"connecting">;
  onCancel: () => void;
}

export function ProgressStep({ step: { stage, deadline }, onCancel }: ProgressStepProps): ReactElement {
  const { t } = useTranslation();
  const currentIndex = STAGES.findIndex(({ name }) => name === stage);
  useEffect(() => announceMessage(t(`pairing.progress.${stage}`)), [stage, t]);

  const doneMark = (
    <View accessible role="img" aria-label={t("common.done")}>
      <CircleCheck color={colors.success} size={sizes.icon} />
    </View>
  );
  return (
    <>
      <SectionHeading title={t("pairing.progress.title")} />
      <Text color={colors.textSecondary}>{t("pairing.progress.hint")}</Text>
      {STAGES.map(({ name, icon }, index) => (
        <ListRow
          key={name}
          title={t(`pairing.progress.${name}`)}
          titleColor={index > currentIndex ? colors.textSecondary : colors.text}
          icon={icon}
          iconColor={name === stage ? colors.accent : colors.textSecondary}
          trailing={name === stage ? <Spinner /> : index < currentIndex && doneMark}
        >
          {name === stage && deadline !== undefined && (
            <RemainingTime serverDeadlineMs={deadline + getClockOffsetMs()} />
          )}
        </ListRow>
      ))}
      <Button label={t("common.cancel")} tone="off" onPress={onCancel} />
    </>
  );
}
