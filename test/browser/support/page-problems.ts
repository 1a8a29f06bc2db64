import type { BrowserContext } from "@playwright/test";

/** The lines that Chromium itself logs for an error status or a lost connection, which tests cause on purpose. */
const FAILED_REQUEST_LINE = /^(Failed to load resource: |WebSocket connection to '.*' failed)/;

/** Appends to `problems` every console error or warning, uncaught exception and request to another host. */
export function recordPageProblems(context: BrowserContext, serverUrl: string, problems: string[]): void {
  function checkHost(url: string): void {
    const { hostname } = new URL(url);
    // A data: or blob: URL has no host.
    if (hostname !== "" && hostname !== new URL(serverUrl).hostname) problems.push(`request to another host: ${url}`);
  }

  context.on("console", (message) => {
    const text = message.text();
    const isProblem = ["error", "warning"].includes(message.type()) && !FAILED_REQUEST_LINE.test(text);
    if (isProblem) problems.push(`console ${message.type()}: ${text}`);
  });
  context.on("weberror", (webError) => problems.push(`page error: ${webError.error().stack || webError.error()}`));
  context.on("request", (request) => checkHost(request.url()));
  context.on("page", (page) => page.on("websocket", (socket) => checkHost(socket.url())));
}
