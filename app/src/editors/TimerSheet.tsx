import type { Timer } from "@qabas/contract";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StripOfflineNotice } from "../screens/schedules/StripOfflineNotice";
import type { StripDetails } from "../state/strips-store";
import { Sheet } from "../ui/Sheet";
import { ChoiceTiles } from "./components/ChoiceTiles";
import { getOutletChoices } from "./schedule/choices";
import { TimerForm } from "./schedule/TimerForm";

interface TimerSheetProps {
  strip: StripDetails;
  timers: Timer[];
  onClose: () => void;
}

export function TimerSheet({ strip, timers, onClose }: TimerSheetProps): ReactElement {
  const { t } = useTranslation();
  const [outletIndex, setOutletIndex] = useState(0);
  const hasActiveTimer = timers.some((timer) => timer.outletIndex === outletIndex && timer.status === "active");
  return (
    <Sheet title={t("schedules.timer.title")} onClose={onClose}>
      <StripOfflineNotice stripId={strip.id} />
      <ChoiceTiles
        label={t("schedules.timer.outlet")}
        options={getOutletChoices(strip)}
        columnCount={2}
        selectedValues={[outletIndex]}
        onPress={setOutletIndex}
      />
      <TimerForm strip={strip} outletIndex={outletIndex} hasActiveTimer={hasActiveTimer} onStarted={onClose} />
    </Sheet>
  );
}
