import { LRUCache } from "lru-cache";
import type { ProcessHints } from "../cluster/process-hints.ts";
import type { JobScheduler } from "../jobs.ts";
import { getRoomName, type LiveServer } from "./live-server.ts";

const ANNOUNCE_INTERVAL_MS = 10_000;

/** Returns a test for whether a user may have a phone connected to any process. */
export function trackWatchers(io: LiveServer, hints: ProcessHints, jobs: JobScheduler): (userId: string) => boolean {
  const announcedUserIds = new LRUCache<string, true>({ ttl: 3 * ANNOUNCE_INTERVAL_MS, ttlAutopurge: true });
  // Until every other process has announced once, any user may be watching there.
  const fullyAnnouncedAt = hints.isCluster ? performance.now() + 2 * ANNOUNCE_INTERVAL_MS : 0;

  hints.addListener("usersWatching", (userIds) => {
    for (const userId of userIds) announcedUserIds.set(userId, true);
  });
  io.on("connection", (socket) => hints.broadcast("usersWatching", [socket.data.userId]));
  jobs.scheduleJob("announce watchers", ANNOUNCE_INTERVAL_MS, () => {
    const userIds = new Set([...io.sockets.sockets.values()].map((socket) => socket.data.userId));
    if (userIds.size > 0) hints.broadcast("usersWatching", [...userIds]);
  });

  return (userId) =>
    io.sockets.adapter.rooms.has(getRoomName("user", userId)) ||
    announcedUserIds.has(userId) ||
    performance.now() < fullyAnnouncedAt;
}
