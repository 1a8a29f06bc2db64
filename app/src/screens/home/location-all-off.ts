import { isolateName } from "@qabas/contract";
import { runLocationAllOff, type RunSubject } from "../../state/run-actions";
import { getStrip, type StripDetails } from "../../state/strips-store";
import { t } from "../../text/i18n";
import { requestConfirmation } from "../../ui/confirm";
import { checkConnection } from "../strip/outlet-switching";

function describeEffect(strips: StripDetails[]): string {
  const onlineStrips = strips.filter(({ id }) => getStrip(id)?.online);
  const offlineCount = strips.length - onlineStrips.length;
  const outlets = onlineStrips.flatMap((strip) => strip.outlets);
  const protectedCount = outlets.filter((outlet) => outlet.protected).length;
  const sentences = [
    t("home.allOff.outlets", { count: outlets.length - protectedCount }),
    protectedCount > 0 && t("home.allOff.protected", { count: protectedCount }),
    offlineCount > 0 && t("home.allOff.offline", { count: offlineCount }),
  ];
  return sentences.filter(Boolean).join(" ");
}

/** Asks first, saying how many outlets go off and how many do not. */
export async function confirmLocationAllOff(location: RunSubject, strips: StripDetails[]): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title: t("home.allOff.title", { name: isolateName(location.name) }),
    message: describeEffect(strips),
    confirmLabel: t("strip.allOff"),
  });
  if (isConfirmed && checkConnection()) runLocationAllOff(location);
}
