import type { CommandOutcome, ResourceChange } from "@qabas/contract";
import { getServices } from "../services/services";
import { readCache, startCacheWrites } from "./cache";
import { endUnlistedCommand, readUnknownOutcomes, reportResult, startCommandExpiry } from "./commands";
import { refreshStrips, startConnection } from "./connection";
import { useConnectionStore } from "./connection-store";
import { useHomeStore } from "./home-store";
import { applyState, endCommand, startCommand } from "./live/live-strip";
import { closeOutletEditor } from "./outlet-editor-store";
import { clearResources, reloadResources } from "./resource-store";
import { recordRunOutcome, refreshRuns, startRunPolling } from "./run-sync";
import { useRunsStore } from "./runs-store";
import { advanceServerTime } from "./server-time";
import { useSessionStore } from "./session-store";
import { updateLiveStrip, useStripsStore } from "./strips-store";

function publishOutcome(cmdId: string, outcome: CommandOutcome): void {
  reportResult(cmdId, outcome);
  recordRunOutcome(cmdId, outcome);
}

function reloadChanged({ resource, id }: ResourceChange): void {
  if (resource === "strips") refreshStrips(id);
  if (resource === "runs") void refreshRuns(id);
  reloadResources(resource);
}

function listenToGateway(): (() => void)[] {
  const { gateway } = getServices();
  return [
    gateway.on("report", (report, state) => {
      advanceServerTime(report.ts);
      updateLiveStrip(state.stripId, (strip) => applyState(strip, state));
    }),
    gateway.on("command", ({ cmdId, outlet, on }, { stripId, deadline }) => {
      updateLiveStrip(stripId, (strip) => startCommand(strip, { cmdId, outlet, on, deadline }));
    }),
    gateway.on("ack", ({ cmdId, ok }, state) => {
      updateLiveStrip(state.stripId, (strip) => endCommand(applyState(strip, state), cmdId));
      publishOutcome(cmdId, ok ? "acked" : "failed");
    }),
    gateway.on("timeout", ({ cmdId }, { stripId }) => {
      updateLiveStrip(stripId, (strip) => endCommand(strip, cmdId));
      publishOutcome(cmdId, "timeout");
    }),
    gateway.on("changed", reloadChanged),
  ];
}

// Events sent while the socket was down are lost, so everything in use is read again.
function reloadOnReconnect(): () => void {
  return useConnectionStore.subscribe(({ phase }, previous) => {
    if (phase !== "live" || previous.phase === "live") return;
    reloadResources();
    readUnknownOutcomes();
  });
}

function clearStores(): void {
  clearResources();
  closeOutletEditor();
  useStripsStore.setState(useStripsStore.getInitialState());
  useRunsStore.setState(useRunsStore.getInitialState());
  useHomeStore.setState(useHomeStore.getInitialState());
}

/** Shows the signed-in user's cache, then keeps the stores current. The returned function stops and empties them. */
export function startSync(): () => void {
  const userId = useSessionStore.getState().user?.id;
  if (userId === undefined) throw new Error("startSync requires a signed-in user");
  let stopFunctions: (() => void)[] = [];
  let isStopped = false;

  void readCache(userId).then((restoreCache) => {
    if (isStopped) return;
    restoreCache();
    stopFunctions = [
      startCacheWrites(userId),
      startCommandExpiry(),
      startRunPolling(),
      reloadOnReconnect(),
      ...listenToGateway(),
      startConnection(endUnlistedCommand),
    ];
  });

  return () => {
    isStopped = true;
    for (const stop of stopFunctions) stop();
    clearStores();
  };
}
