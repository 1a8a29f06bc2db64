import { TIMINGS, type CommandOutcome } from "@qabas/contract";
import type { Lifetime } from "./command-deadline.ts";

/** The life of a stored command on one connection. */
export type CommandPhase =
  | { kind: "queued" }
  | { kind: "sent"; sentAt: number }
  /** A later command touches its outlet: it is never written again, and waits for its own ack or deadline. */
  | { kind: "superseded"; wasSent: boolean }
  | { kind: "ended"; outcome: CommandOutcome };

export type CommandEvent =
  | { kind: "tick"; now: number; canSend: boolean; lastReceivedAt: number }
  | { kind: "supersede" }
  | { kind: "ack"; now: number; ok: boolean };

export interface Transition {
  phase: CommandPhase;
  effect?: "send" | "resetConnection";
}

type OpenPhase = Exclude<CommandPhase, { kind: "ended" }>;
type Tick = Extract<CommandEvent, { kind: "tick" }>;

function expireCommand(phase: OpenPhase, { createdAt, deadline }: Lifetime, tick: Tick): Transition {
  const wasSent = phase.kind === "sent" || (phase.kind === "superseded" && phase.wasSent);
  const wasSilent = tick.lastReceivedAt <= Math.max(createdAt, deadline - TIMINGS.connectionSilenceMs);
  const ended: CommandPhase = { kind: "ended", outcome: "timeout" };
  // On a silent connection the kernel may still be retransmitting the command, and could deliver it minutes late.
  return wasSent && wasSilent ? { phase: ended, effect: "resetConnection" } : { phase: ended };
}

function isSendDue(phase: OpenPhase, { deadline }: Lifetime, tick: Tick): boolean {
  if (!tick.canSend || tick.now > deadline - TIMINGS.commandSendMarginMs) return false;
  return (
    phase.kind === "queued" || (phase.kind === "sent" && tick.now - phase.sentAt >= TIMINGS.commandResendIntervalMs)
  );
}

export function transitionCommand(phase: CommandPhase, lifetime: Lifetime, event: CommandEvent): Transition {
  if (phase.kind === "ended") return { phase };
  switch (event.kind) {
    case "tick":
      if (event.now >= lifetime.deadline) return expireCommand(phase, lifetime, event);
      if (isSendDue(phase, lifetime, event)) return { phase: { kind: "sent", sentAt: event.now }, effect: "send" };
      return { phase };
    case "supersede":
      if (phase.kind === "superseded") return { phase };
      return { phase: { kind: "superseded", wasSent: phase.kind === "sent" } };
    case "ack":
      if (event.now >= lifetime.deadline) return { phase: { kind: "ended", outcome: "timeout" } };
      return { phase: { kind: "ended", outcome: event.ok ? "acked" : "failed" } };
  }
}
