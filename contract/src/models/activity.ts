import type { Command } from "./command.ts";
import type { Action } from "./outlet.ts";

interface ActivityBase {
  id: string;
  occurredAt: string;
}

export interface CommandActivity extends ActivityBase {
  kind: "command";
  command: Command;
  /** The name of the mode, location or schedule that issued the command. */
  sourceName: string | null;
}

/** A change that no command asked for. `changedWhileAway` was found when the strip reconnected. */
export interface OutletActivity extends ActivityBase {
  kind: "changedAtStrip" | "changedWhileAway";
  outletIndex: number;
  state: Action;
}

export interface ConnectivityActivity extends ActivityBase {
  kind: "wentOffline" | "cameOnline";
}

export type ActivityItem = CommandActivity | OutletActivity | ConnectivityActivity;
