import { displayNameSchema, platformSignInSchema, type PlatformSignIn } from "@qabas/contract";
import type { Request, Router } from "express";
import { Op } from "sequelize";
import { ApiError } from "../http/api-error.ts";
import { parseInput } from "../http/request-input.ts";
import { generateSecret, hashSecret } from "../secrets.ts";
import type { AccountContext } from "./account-context.ts";
import type { UserRow } from "./models.ts";
import { verifyIdToken, type IdentityClaims, type PlatformIssuers } from "./platform-issuers.ts";
import { startSession } from "./sessions.ts";
import { createUser } from "./users.ts";

const NONCE_BYTE_COUNT = 16;
const NONCE_LIFETIME_MS = 15 * 60 * 1000;

export function addPlatformSignInRoutes(context: AccountContext, router: Router, issuers: PlatformIssuers): void {
  const { models, clock, limits } = context;

  async function consumeNonce(nonce: string): Promise<void> {
    const deletedCount = await models.SignInNonce.destroy({
      where: { nonceHash: hashSecret(nonce), expiresAt: { [Op.gt]: new Date(clock.now()) } },
    });
    if (deletedCount === 0) throw new ApiError("platform_token_rejected", "nonce is unknown, expired or already used");
  }

  /** An account is found by provider and subject only: a matching e-mail address proves no right to it. */
  async function findOrCreateUser(request: Request, input: PlatformSignIn, claims: IdentityClaims): Promise<UserRow> {
    const identity = { platformProvider: input.provider, platformSubject: claims.sub };
    const existingUser = await models.User.findOne({ where: identity });
    if (existingUser) return existingUser;

    const { email } = claims;
    if (!email || !claims.email_verified) {
      throw new ApiError("platform_token_rejected", "idToken has no verified email claim");
    }
    await limits.registrations.consume(String(request.ip));
    const displayName = displayNameSchema.safeParse(input.displayName ?? claims.name).data;
    const user =
      (await createUser(context, { email, displayName, ...identity })) ??
      // A concurrent first sign-in with the same identity may have created it.
      (await models.User.findOne({ where: identity }));
    if (!user) throw new ApiError("email_taken", "the token's email belongs to an account with another sign-in method");
    return user;
  }

  router.post("/auth/nonce", async (request, response) => {
    await limits.nonces.consume(String(request.ip));
    const nonce = generateSecret(NONCE_BYTE_COUNT);
    const expiresAt = new Date(clock.now() + NONCE_LIFETIME_MS);
    await models.SignInNonce.create({ nonceHash: hashSecret(nonce), expiresAt });
    response.status(201).json({ nonce });
  });

  router.post("/auth/platform", async (request, response) => {
    const input = parseInput(platformSignInSchema, request.body);
    const issuer = issuers[input.provider];
    if (!issuer) throw new ApiError("not_configured", `provider ${input.provider} has no client ids on this server`);
    const claims = await verifyIdToken(issuer, input.idToken, clock.now());
    await consumeNonce(claims.nonce);
    response.json(await startSession(context, await findOrCreateUser(request, input, claims)));
  });
}
