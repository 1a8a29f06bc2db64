import axios, { type AxiosError } from "axios";
import { create } from "zustand";
import type { WorkbenchState } from "../workbench-state.ts";

const POLL_INTERVAL_MS = 500;

interface WorkbenchStore {
  state: WorkbenchState | null;
  isServerReachable: boolean;
  /** Why the latest change was refused. */
  changeError: string | null;
}

export const useWorkbenchStore = create<WorkbenchStore>(() => ({
  state: null,
  isServerReachable: true,
  changeError: null,
}));

async function loadState(): Promise<void> {
  try {
    const { data: state } = await axios.get<WorkbenchState>("api/state");
    useWorkbenchStore.setState({ state, isServerReachable: true });
  } catch {
    useWorkbenchStore.setState({ isServerReachable: false });
  }
}

export function startPolling(): void {
  void loadState().then(() => setTimeout(startPolling, POLL_INTERVAL_MS));
}

/** Calls the workbench API, then shows the new state or the refusal. Never rejects. */
export async function sendChange(method: "POST" | "PUT" | "PATCH", path: string, data?: object): Promise<void> {
  const changeError = await axios.request({ method, url: `api/${path}`, data }).then(
    () => null,
    (error: AxiosError<{ message?: string }>) => error.response?.data.message ?? error.message,
  );
  useWorkbenchStore.setState({ changeError });
  await loadState();
}
