import type { Page, WebSocketRoute } from "@playwright/test";

/** The socket.io packet that answers `subscribe`. */
export const SNAPSHOT_PACKET = /^43/;

/** Passes the page's socket through the test, which can delay the server's packets or cut the connection. */
export async function proxySocket(page: Page) {
  const routes: WebSocketRoute[] = [];
  const heldDeliveries: (() => void)[] = [];
  let heldPattern: RegExp | null = null;
  let isCut = false;

  await page.routeWebSocket(/socket\.io/, (route) => {
    if (isCut) return route.close();
    routes.push(route);
    route.connectToServer().onMessage((packet) => {
      if (heldPattern?.test(String(packet))) heldDeliveries.push(() => route.send(packet));
      else route.send(packet);
    });
  });

  return {
    getHeldCount: () => heldDeliveries.length,
    holdPackets(pattern: RegExp) {
      heldPattern = pattern;
    },
    releasePackets() {
      heldPattern = null;
      for (const deliver of heldDeliveries.splice(0)) deliver();
    },
    async cutConnection() {
      isCut = true;
      await Promise.all(routes.splice(0).map((route) => route.close()));
    },
    restoreConnection() {
      isCut = false;
    },
  };
}
