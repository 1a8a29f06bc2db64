import { sessionSchema, type Session, type User } from "@qabas/contract";
import AsyncStorage from "@react-native-async-storage/async-storage";
import * as z from "zod";
import { create } from "zustand";
import { accountApi } from "../api/account";
import { hasErrorCode, setCredentials } from "../api/client";
import { clearCache } from "./cache";

const STORAGE_KEY = "qabas.session";
const REVOCATION_RETRY_INTERVAL_MS = 5000;

interface SessionState {
  status: "restoring" | "signedOut" | "signedIn";
  token: string | null;
  user: User | null;
  /** Why the last session ended, unless the user simply signed out. */
  endReason: "expired" | "accountDeleted" | null;
  /** Signed out on this phone, but still valid on the server, together with their push tokens. */
  unrevokedTokens: string[];
}

const storedStateSchema = z.object({ session: sessionSchema.nullable(), unrevokedTokens: z.array(z.string()) });
type StoredState = z.infer<typeof storedStateSchema>;

export const useSessionStore = create<SessionState>(() => ({
  status: "restoring",
  token: null,
  user: null,
  endReason: null,
  unrevokedTokens: [],
}));

/** One record holds both, so a sign-out cannot lose the token before it is listed for revocation. */
function updateState(update: Partial<SessionState>): void {
  useSessionStore.setState(update);
  const { token, user, unrevokedTokens } = useSessionStore.getState();
  const storedState: StoredState = { session: token && user ? { token, user } : null, unrevokedTokens };
  void AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(storedState));
}

async function readStoredState(): Promise<StoredState> {
  try {
    return storedStateSchema.parse(JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? ""));
  } catch {
    // A first launch, or an unreadable record.
    return { session: null, unrevokedTokens: [] };
  }
}

/** Retries until the server has ended the session. `restoreSession` resumes this after a restart. */
async function revokeToken(token: string): Promise<void> {
  try {
    await accountApi.revokeToken(token);
  } catch (error) {
    if (!hasErrorCode(error, "unauthorized")) {
      setTimeout(() => void revokeToken(token), REVOCATION_RETRY_INTERVAL_MS);
      return;
    }
  }
  updateState({ unrevokedTokens: useSessionStore.getState().unrevokedTokens.filter((other) => other !== token) });
}

export function startSession({ token, user }: Session): void {
  setCredentials({ token, onRejected: () => clearSession(token, { endReason: "expired" }) });
  updateState({ status: "signedIn", token, user, endReason: null });
}

/** Removes the session of `token` and its account's data from this phone, without telling the server. */
export function clearSession(
  token: string | null,
  update: Partial<Pick<SessionState, "endReason" | "unrevokedTokens">> = {},
): void {
  if (useSessionStore.getState().token !== token) return;
  setCredentials(null);
  updateState({ status: "signedOut", token: null, user: null, endReason: null, ...update });
  void clearCache();
}

/** Asks nothing of the server, so a start without a network stays signed in. */
export async function restoreSession(): Promise<void> {
  const { session, unrevokedTokens } = await readStoredState();
  useSessionStore.setState({ unrevokedTokens });
  if (session) startSession(session);
  else clearSession(null);
  for (const token of unrevokedTokens) void revokeToken(token);
}

/** Takes effect on this phone at once, with or without a network. */
export function signOut(): void {
  const { token, unrevokedTokens } = useSessionStore.getState();
  if (!token) return;
  clearSession(token, { unrevokedTokens: [...unrevokedTokens, token] });
  void revokeToken(token);
}

/** Ignores a late response that belongs to an account that has since signed out. */
export function storeUser(user: User): void {
  if (useSessionStore.getState().user?.id === user.id) updateState({ user });
}
