import { DAY_MS, MINUTE_MS, SECOND_MS } from "./durations.ts";

export const TIMINGS = {
  commandTimeoutMs: 10 * SECOND_MS,
  /** A request whose `Command-Deadline` is closer than this is refused as `expired`. */
  commandMinimumLifetimeMs: SECOND_MS,
  commandResendIntervalMs: SECOND_MS,
  /** No write starts this close to the deadline, since it would reach the strip too late to be confirmed. */
  commandSendMarginMs: 200,
  /** A connection that received nothing for this long before a command's deadline is reset. */
  connectionSilenceMs: 5 * SECOND_MS,
  /** A retry counts the earlier acks as applied, which is true only for a short time. */
  runRetryWindowMs: 10 * MINUTE_MS,
  offlineAfterMs: 120 * SECOND_MS,
  pairingLifetimeMs: 15 * MINUTE_MS,
  /** Counted from when the Wi-Fi details were sent to the strip. */
  pairingSearchTimeoutMs: 90 * SECOND_MS,
  sessionIdleTimeoutMs: 90 * DAY_MS,
  historyRetentionMs: 90 * DAY_MS,
} as const;

export const LIMITS = {
  requestBytes: 256 * 1024,
  mqttPacketBytes: 16 * 1024,
  stripsPerAccount: 500,
  locationsPerAccount: 500,
  modesPerAccount: 100,
  outletsPerStrip: 8,
  entriesPerMode: 1000,
  pendingCommandsPerStrip: 64,
  requestsPerSecond: 100,
  stripMessagesPerSecond: 50,
  rateBurst: 200,
  pairingsPerHour: 100,
  maximumWatts: 10_000,
  pageSize: 30,
  stripNameLength: 40,
  locationNameLength: 40,
  outletNameLength: 30,
  modeNameLength: 30,
} as const;
