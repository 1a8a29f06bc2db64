import { formatWatts, isolateName, toAction, type Action, type Outlet, type Strip } from "@qabas/contract";
import { useIsLive } from "../../state/connection-store";
import { useServerTimeMs } from "../../state/server-time";
import { formatAge, formatTime } from "../../text/format";
import { t } from "../../text/i18n";

/** `stale`: the phone has no connection, and shows the last known state with its age. */
export type StripStatus = { text: string } & ({ kind: "online" | "offline" } | { kind: "stale"; age: string });

export function useStripStatus({ online, lastSeenAt }: Strip): StripStatus {
  const isLive = useIsLive();
  const nowMs = useServerTimeMs();
  if (!online) return { kind: "offline", text: t("strip.offlineSince", { time: formatTime(lastSeenAt, nowMs) }) };
  if (isLive) return { kind: "online", text: t("strip.online") };
  const age = formatAge(nowMs - Date.parse(lastSeenAt));
  return { kind: "stale", text: t("strip.updated", { age }), age };
}

/** «تشغيل المنفذ …», to be placed in a sentence. */
export function describeCommand(action: Action, outletName: string): string {
  return t("strip.command.outlet", { action: t(`common.action.${action}`), name: isolateName(outletName) });
}

export function describePendingCommand(strip: Strip, outlet: Outlet): string | undefined {
  const command = strip.pendingCommands.find(({ cmdId }) => cmdId === outlet.pendingCommandId);
  return command && t(`strip.outlet.pending.${toAction(command.on)}`);
}

/** No text where nothing is metered. 0 W is a reading. */
export function formatReading(watts: number | null): string | undefined {
  return watts === null ? undefined : formatWatts(watts);
}
