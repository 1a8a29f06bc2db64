import NetInfo, { type NetInfoState } from "@react-native-community/netinfo";
import { AppState } from "react-native";
import { getCredentials } from "../api/client";
import { getServices } from "../services/services";
import { isLive, useConnectionStore } from "./connection-store";
import { createConnectionSupervisor, type ConnectionSupervisor } from "./live/connection-supervisor";
import type { LiveStrip } from "./live/live-strip";
import { setServerTime } from "./server-time";
import { getStrip, resetRevisions, storeStrips, useStripsStore } from "./strips-store";

let supervisor: ConnectionSupervisor | null = null;

export function reconnect(): void {
  supervisor?.reconnect();
}

/** Reads one strip again, or all of them. The answer also corrects the offset to server time. */
export function refreshStrips(stripId?: string): void {
  supervisor?.refreshStrips(stripId);
}

function watchNetwork(apiUrl: string): () => void {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: (response) => Promise.resolve(response.ok),
  });
  let previous: NetInfoState | undefined;
  return NetInfo.addEventListener((network) => {
    useConnectionStore.setState({ hasNetwork: network.isConnected !== false });
    // A socket does not survive its network interface, and would take a ping timeout to notice.
    const hasInterfaceChanged = network.isConnected !== previous?.isConnected || network.type !== previous.type;
    // Reachability is a guess: it may cut a backoff short, but never ends a working connection.
    const hasBecomeReachable = network.isInternetReachable === true && previous?.isInternetReachable === false;
    if (previous && (hasInterfaceChanged || (hasBecomeReachable && !isLive()))) reconnect();
    previous = network;
  });
}

// A suspended app misses events while its socket still looks connected.
function watchForeground(): () => void {
  let wasInBackground = AppState.currentState === "background";
  const subscription = AppState.addEventListener("change", (appState) => {
    if (appState === "background") wasInBackground = true;
    if (appState !== "active" || !wasInBackground) return;
    wasInBackground = false;
    reconnect();
  });
  return () => subscription.remove();
}

/**
 * Connects to the gateway and stays connected until the returned function is called. `onUnlistedCommand` receives
 * each command that was pending when a connection opened and that its snapshot does not list.
 */
export function startConnection(onUnlistedCommand: (stripId: string, cmdId: string) => void): () => void {
  const { apiUrl, gateway } = getServices();
  let stripsAtOpen: ReadonlyMap<string, LiveStrip> | undefined;
  supervisor = createConnectionSupervisor({
    gateway,
    getToken: () => getCredentials()?.token ?? "",
    findSerial: (stripId) => getStrip(stripId)?.serial,
    onOpen() {
      resetRevisions();
      stripsAtOpen = useStripsStore.getState().liveById;
    },
    onSnapshot(snapshot, requestedIds) {
      setServerTime(snapshot.serverTime);
      storeStrips(snapshot.strips, requestedIds);
      for (const { id, pendingCommands } of snapshot.strips) {
        for (const { cmdId } of stripsAtOpen?.get(id)?.pendingCommands ?? []) {
          if (!pendingCommands.some((listed) => listed.cmdId === cmdId)) onUnlistedCommand(id, cmdId);
        }
      }
      stripsAtOpen = undefined;
    },
    onPhase: (phase) => useConnectionStore.setState({ phase }),
    onUnauthorized: () => getCredentials()?.onRejected(),
  });
  reconnect();
  const stopWatchingNetwork = watchNetwork(apiUrl);
  const stopWatchingForeground = watchForeground();

  return () => {
    stopWatchingNetwork();
    stopWatchingForeground();
    supervisor?.stop();
    supervisor = null;
    useConnectionStore.setState(useConnectionStore.getInitialState());
  };
}

/** False on a development server, where no connection is encrypted and a warning per strip would say nothing. */
export function isServerEncrypted(): boolean {
  return getServices().apiUrl.startsWith("https:");
}
