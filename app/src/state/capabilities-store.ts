import type { Capabilities } from "@qabas/contract";
import { useEffect } from "react";
import { create } from "zustand";
import { accountApi } from "../api/account";

const RETRY_INTERVAL_MS = 3000;

// Not a resource store: Sign in needs the capabilities before there is a session or a socket to reload on.
const useCapabilitiesStore = create<{ capabilities?: Capabilities }>(() => ({}));

/** `undefined` until the server has answered. Reads again on each mount, and retries while mounted. */
export function useCapabilities(): Capabilities | undefined {
  useEffect(() => {
    let isMounted = true;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    async function loadCapabilities(): Promise<void> {
      try {
        useCapabilitiesStore.setState({ capabilities: await accountApi.getCapabilities() });
      } catch {
        if (isMounted) retryTimer = setTimeout(() => void loadCapabilities(), RETRY_INTERVAL_MS);
      }
    }
    void loadCapabilities();
    return () => {
      isMounted = false;
      clearTimeout(retryTimer);
    };
  }, []);
  return useCapabilitiesStore((state) => state.capabilities);
}
