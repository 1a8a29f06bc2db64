import type { PasswordReset, PlatformProvider, RegisterInput, SignInInput } from "@qabas/contract";
import { useEffect, useState } from "react";
import { accountApi } from "../api/account";
import { getServices } from "../services/services";
import { useCapabilities } from "./capabilities-store";
import { startSession } from "./session-store";

export async function signIn(input: SignInInput): Promise<void> {
  startSession(await accountApi.signIn(input));
}

export async function registerAccount(input: RegisterInput): Promise<void> {
  startSession(await accountApi.register(input));
}

export function requestResetCode(email: string): Promise<void> {
  return accountApi.requestResetCode({ email });
}

export async function resetPassword(input: PasswordReset): Promise<void> {
  startSession(await accountApi.resetPassword(input));
}

/** Resolves without signing in if the user cancels the provider's prompt. */
export async function signInWithPlatform(provider: PlatformProvider): Promise<void> {
  const { nonce } = await accountApi.createNonce();
  const credential = await getServices().platformSignIn.requestCredential(provider, nonce);
  if (credential) startSession(await accountApi.signInWithPlatform({ provider, ...credential }));
}

/** The providers that both the server and this device have. */
export function usePlatformProviders(): PlatformProvider[] {
  const capabilities = useCapabilities();
  const [deviceProviders, setDeviceProviders] = useState<PlatformProvider[]>([]);
  useEffect(() => void getServices().platformSignIn.listProviders().then(setDeviceProviders), []);
  return deviceProviders.filter((provider) => capabilities?.[`${provider}SignIn`]);
}
