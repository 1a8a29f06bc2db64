import { isolateName, toAction, type Outlet } from "@qabas/contract";
import { impactAsync, notificationAsync, NotificationFeedbackType } from "expo-haptics";
import ClockAlert from "lucide-react-native/icons/clock-alert";
import { sendCommand, type SwitchResult } from "../../state/commands";
import { isLive } from "../../state/connection-store";
import { getStrip } from "../../state/strips-store";
import { t } from "../../text/i18n";
import { announceMessage } from "../../ui/announce";
import { requestConfirmation } from "../../ui/confirm";
import { dismissToast, showToast } from "../../ui/toast";
import { describeCommand } from "./strip-text";

const UNRETRIABLE_RESULTS: SwitchResult[] = ["unknown", "strip_offline", "not_found", "unauthorized", "invalid"];

/** The latest toast of each outlet. A newer command removes it, so that an old Retry cannot undo that command. */
const toastIdsByOutletId = new Map<string, number>();

function dismissOutletToast(outlet: Outlet): void {
  const toastId = toastIdsByOutletId.get(outlet.id);
  if (toastId !== undefined) dismissToast(toastId);
  toastIdsByOutletId.delete(outlet.id);
}

function describeResult(result: SwitchResult, command: string): string {
  switch (result) {
    case "acked":
    case "failed":
    case "timeout":
    case "undelivered":
    case "unknown":
      return t(`strip.command.${result}`, { command });
    // The server may have stored the command before it failed.
    case "internal":
    case "unavailable":
      return t("strip.command.serverFault", { command, reason: t(`errors.${result}`) });
    default:
      return t("strip.command.refused", { command, reason: t(`errors.${result}`) });
  }
}

function createResultHandler(outlet: Outlet, on: boolean): (result: SwitchResult) => void {
  let wasUnknown = false;
  return (result) => {
    const message = describeResult(result, describeCommand(toAction(on), outlet.name));
    dismissOutletToast(outlet);
    void notificationAsync(result === "acked" ? NotificationFeedbackType.Success : NotificationFeedbackType.Error);
    if (result === "acked") {
      if (wasUnknown) showToast({ kind: "success", message });
      else announceMessage(message);
      return;
    }
    wasUnknown = result === "unknown";
    const retry = { label: t("common.retry"), onPress: () => switchOutlet(outlet, on) };
    const toastId = showToast({
      kind: "error",
      message,
      icon: result === "timeout" ? ClockAlert : undefined,
      action: UNRETRIABLE_RESULTS.includes(result) ? undefined : retry,
    });
    toastIdsByOutletId.set(outlet.id, toastId);
  };
}

/** Whether a command may be sent now; says so if not. A dialog or a toast can outlive the connection. */
export function checkConnection(): boolean {
  if (!isLive()) showToast({ kind: "error", message: t("strip.command.notSent") });
  return isLive();
}

async function confirmProtectedOff(outlet: Outlet): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title: t("strip.confirmProtected.title", { name: isolateName(outlet.name) }),
    message: t(outlet.icon === "router" ? "strip.confirmProtected.routerMessage" : "strip.confirmProtected.message"),
    confirmLabel: t("strip.confirmProtected.confirm"),
  });
  if (isConfirmed) switchOutlet(outlet, false, { isConfirmed });
}

function switchOutlet({ stripId, index }: Outlet, on: boolean, { isConfirmed = false } = {}): void {
  const strip = getStrip(stripId);
  const outlet = strip?.outlets[index];
  if (!strip || !outlet) return void showToast({ kind: "error", message: t("errors.not_found") });
  if (!checkConnection()) return;
  if (outlet.protected && !on && !isConfirmed) return void confirmProtectedOff(outlet);

  sendCommand({ strip, outletIndex: index, on, isConfirmed, onResult: createResultHandler(outlet, on) });
  dismissOutletToast(outlet);
  void impactAsync();
}

/** Requests the opposite of the state that the owner sees, and tells them the result. */
export function toggleOutlet(outlet: Outlet): void {
  switchOutlet(outlet, outlet.state !== "on");
}
