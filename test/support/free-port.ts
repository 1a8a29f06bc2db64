import { randomInt } from "node:crypto";
import { isPortFree } from "@qabas/dev/ports.ts";

/**
 * Returns a free loopback port from below the ephemeral range. A port from that range (port 0) could be given to
 * another socket, such as a reconnecting strip's, while the server that uses it restarts.
 */
export async function findFreePort(): Promise<number> {
  for (;;) {
    const port = randomInt(20_000, 32_768);
    if (await isPortFree(port, "127.0.0.1")) return port;
  }
}
