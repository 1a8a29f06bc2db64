import type { ServerContext } from "../context.ts";
import { WindowLimit } from "../http/window-limit.ts";
import { defineAccountModels, type AccountModels } from "./models.ts";
import { createTokenAuthenticator, type TokenAuthenticator } from "./token-authenticator.ts";

const HOUR_SECONDS = 60 * 60;

/** Generous, because mobile carriers put many customers behind one IP address. */
const HOURLY_COUNT_PER_IP_ADDRESS = 300;

export interface AccountContext extends Omit<ServerContext, "models"> {
  models: AccountModels;
  authenticator: TokenAuthenticator;
  limits: Record<"registrations" | "wrongPasswords" | "resetRequests" | "resetMails" | "nonces", WindowLimit>;
}

export function createAccountContext(context: ServerContext): AccountContext {
  return {
    ...context,
    models: defineAccountModels(context.database),
    authenticator: createTokenAuthenticator(context),
    limits: {
      registrations: new WindowLimit("registrations", HOURLY_COUNT_PER_IP_ADDRESS, HOUR_SECONDS),
      wrongPasswords: new WindowLimit("wrong passwords", 10, 15 * 60),
      resetRequests: new WindowLimit("reset requests", HOURLY_COUNT_PER_IP_ADDRESS, HOUR_SECONDS),
      resetMails: new WindowLimit("reset mails to one mailbox", 5, HOUR_SECONDS),
      nonces: new WindowLimit("sign-in nonces", 10 * HOURLY_COUNT_PER_IP_ADDRESS, HOUR_SECONDS),
    },
  };
}
