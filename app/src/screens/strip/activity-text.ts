import { isolateName, type ActivityItem, type CommandActivity } from "@qabas/contract";
import type { StripDetails } from "../../state/strips-store";
import { t } from "../../text/i18n";
import { describeCommand } from "./strip-text";

const MINIMUM_SHOWN_SECONDS = 0.1;

interface ActivityText {
  title: string;
  /** Why it happened. */
  cause?: string;
  outcome?: string;
}

function describeSource({ command, sourceName }: CommandActivity): string {
  const source = command.source === "manual" && sourceName !== null ? "allOff" : command.source;
  return t(`activity.sources.${source}`, { name: isolateName(sourceName ?? "") });
}

function describeOutcome({ command }: CommandActivity): string {
  const durationMs = command.ackedAt === null ? 0 : Date.parse(command.ackedAt) - Date.parse(command.createdAt);
  const seconds = Math.max(durationMs / 1000, MINIMUM_SHOWN_SECONDS).toFixed(1);
  return t(`activity.statuses.${command.status}`, { seconds });
}

export function describeActivity(item: ActivityItem, strip: StripDetails): ActivityText {
  const getOutletName = (index: number): string => strip.outlets[index]?.name ?? String(index + 1);
  switch (item.kind) {
    case "command": {
      const { action, outletIndex } = item.command;
      const title =
        outletIndex === null
          ? t("strip.command.allOutlets", { action: t(`common.action.${action}`) })
          : describeCommand(action, getOutletName(outletIndex));
      return { title, cause: describeSource(item), outcome: describeOutcome(item) };
    }
    case "changedAtStrip":
      return {
        title: describeCommand(item.state, getOutletName(item.outletIndex)),
        cause: t("activity.changedAtStrip"),
      };
    case "changedWhileAway":
      return {
        title: t(`activity.changedWhileAway.${item.state}`, { name: isolateName(getOutletName(item.outletIndex)) }),
        cause: t("activity.changedWhileAway.detail"),
      };
    case "wentOffline":
    case "cameOnline":
      return { title: t(`activity.${item.kind}`) };
  }
}
