import { randomInt } from "node:crypto";
import { createSocket } from "node:dgram";
import { isPortFree } from "@qabas/dev/ports.ts";

const HOST = "127.0.0.1";

/** Holds the UDP port of the same number until this process ends, as a lock that other test workers can see. */
function tryReservePort(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const socket = createSocket("udp4");
    socket.once("error", () => socket.close(() => resolve(false)));
    socket.bind(port, HOST, () => {
      socket.unref();
      resolve(true);
    });
  });
}

/**
 * Returns a free TCP port that stays free while its server is stopped. Port 0 would not: it comes from the ephemeral
 * range, where any other socket, such as a reconnecting strip's, may be given it.
 */
export async function findFreePort(): Promise<number> {
  for (;;) {
    const port = randomInt(20_000, 32_768);
    if ((await tryReservePort(port)) && (await isPortFree(port, HOST))) return port;
  }
}
