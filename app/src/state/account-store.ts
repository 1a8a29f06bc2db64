import type { AccountDeletion, AccountUpdate, PasswordChange, User } from "@qabas/contract";
import { accountApi } from "../api/account";
import { hasErrorCode } from "../api/api-error";
import { createResourceStore } from "./resource-store";
import { clearSession, storeUser, useSessionStore } from "./session-store";

// The user is kept with the session, so that it is known without a network.
const accountResource = createResourceStore({
  load: async () => storeUser(await accountApi.getUser()),
  reloadOn: ["account"],
});

/** The signed-in user, kept current while the calling component is mounted. */
export function useAccount(): User | null {
  accountResource.useResource();
  return useSessionStore((session) => session.user);
}

export async function updateAccount(update: AccountUpdate): Promise<void> {
  storeUser(await accountApi.updateUser(update));
}

export async function changePassword(input: PasswordChange): Promise<void> {
  storeUser(await accountApi.changePassword(input));
}

export async function deleteAccount(input: AccountDeletion): Promise<void> {
  const { token } = useSessionStore.getState();
  if (!token) throw new Error("deleteAccount requires a signed-in user");
  try {
    await accountApi.deleteAccount(token, input);
  } catch (error) {
    if (hasErrorCode(error, "unauthorized")) clearSession(token, { endReason: "expired" });
    throw error;
  }
  clearSession(token);
  // Set separately, because the socket may already have cleared the session as expired.
  useSessionStore.setState({ endReason: "accountDeleted" });
}
