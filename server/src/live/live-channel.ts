import type {
  AckMessage,
  CommandMessage,
  PushMessage,
  ReportMessage,
  ResourceChange,
  StripState,
} from "@qabas/contract";
import type { Clock } from "../clock.ts";
import { formatTimestamp } from "../format-timestamp.ts";
import { getRoomName, type LiveServer } from "./live-server.ts";

function toReportOutlets(state: StripState): ReportMessage["outlets"] {
  return state.outlets.flatMap((outlet, index) =>
    outlet.state === "unknown" ? [] : [{ i: index, on: outlet.state === "on", w: outlet.watts ?? undefined }],
  );
}

/** Everything that the server tells phones, on whichever process they are connected to. */
export class LiveChannel {
  constructor(
    private readonly io: LiveServer,
    private readonly clock: Clock,
    readonly isWatching: (userId: string) => boolean,
  ) {}

  sendReport(serial: string, state: StripState): void {
    const ts = formatTimestamp(this.clock.now());
    const report = { serial, ts, online: state.online, outlets: toReportOutlets(state) };
    this.io.to(getRoomName("strip", state.stripId)).emit("report", report, state);
  }

  sendCommand(command: CommandMessage, { stripId, deadline }: { stripId: string; deadline: number }): void {
    const details = { stripId, deadline: formatTimestamp(deadline) };
    this.io.to(getRoomName("strip", stripId)).emit("command", command, details);
  }

  sendAck(ack: AckMessage, state: StripState): void {
    this.io.to(getRoomName("strip", state.stripId)).emit("ack", ack, state);
  }

  sendTimeout(cmdId: string, stripId: string): void {
    this.io.to(getRoomName("strip", stripId)).emit("timeout", { cmdId }, { stripId });
  }

  notifyChange(userId: string, change: ResourceChange): void {
    this.io.to(getRoomName("user", userId)).emit("changed", change);
  }

  sendPush(userId: string, message: PushMessage): void {
    this.io.to(getRoomName("user", userId)).emit("push", message);
  }

  disconnectSession(sessionId: string): void {
    this.io.in(getRoomName("session", sessionId)).disconnectSockets(true);
  }

  disconnectUser(userId: string): void {
    this.io.in(getRoomName("user", userId)).disconnectSockets(true);
  }
}
