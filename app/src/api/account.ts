import type {
  AccountDeletion,
  AccountUpdate,
  Capabilities,
  PasswordChange,
  PasswordReset,
  PlatformSignIn,
  RegisterInput,
  ResetCodeRequest,
  Session,
  SignInInput,
  User,
} from "@qabas/contract";
import { api, sendWithToken } from "./client";

export const accountApi = {
  getCapabilities: (): Promise<Capabilities> => api.get("/capabilities"),
  register: (input: RegisterInput): Promise<Session> => api.post("/auth/register", input),
  signIn: (input: SignInInput): Promise<Session> => api.post("/auth/login", input),
  createNonce: (): Promise<{ nonce: string }> => api.post("/auth/nonce"),
  signInWithPlatform: (input: PlatformSignIn): Promise<Session> => api.post("/auth/platform", input),
  requestResetCode: (input: ResetCodeRequest): Promise<void> => api.post("/auth/reset-code", input),
  resetPassword: (input: PasswordReset): Promise<Session> => api.post("/auth/reset-password", input),
  revokeToken: (token: string): Promise<void> => sendWithToken(token, { method: "POST", url: "/auth/logout" }),
  getUser: (): Promise<User> => api.get("/account"),
  updateUser: (update: AccountUpdate): Promise<User> => api.patch("/account", update),
  changePassword: (input: PasswordChange): Promise<User> => api.put("/account/password", input),
  // The socket can report the end of the session before this response arrives, and `api` would then discard it.
  deleteAccount: (token: string, data: AccountDeletion): Promise<void> =>
    sendWithToken(token, { method: "DELETE", url: "/account", data }),
};
