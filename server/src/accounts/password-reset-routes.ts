import { randomInt } from "node:crypto";
import { ACCOUNT_LIMITS, passwordResetSchema, resetCodeRequestSchema } from "@qabas/contract";
import type { Router } from "express";
import { queryRows } from "../db/query.ts";
import { ApiError } from "../http/api-error.ts";
import { parseInput } from "../http/request-input.ts";
import { hashSecret } from "../secrets.ts";
import type { AccountContext } from "./account-context.ts";
import type { Mailer } from "./mailer.ts";
import { replacePassword } from "./passwords.ts";
import { composeResetMail } from "./reset-mail.ts";
import { startSession } from "./sessions.ts";

const CODE_LIFETIME_MS = ACCOUNT_LIMITS.resetCodeLifetimeMinutes * 60 * 1000;
const ATTEMPTS_PER_CODE = 5;

// Each step is one statement whether or not the address has an account.
const STORE_CODE_SQL = `
  INSERT INTO reset_codes (user_id, code_hash, attempt_count, expires_at)
  SELECT id, $2, 0, $3 FROM users WHERE email = $1 FOR KEY SHARE
  ON CONFLICT (user_id) DO UPDATE SET code_hash = $2, attempt_count = 0, expires_at = $3
  RETURNING user_id`;

// The row lock serializes concurrent attempts, so that each is counted before its code is compared.
const COUNT_ATTEMPT_SQL = `
  UPDATE reset_codes SET attempt_count = attempt_count + 1
  WHERE user_id = (SELECT id FROM users WHERE email = $1) AND expires_at > $2 AND attempt_count < $3
  RETURNING user_id AS "userId", code_hash AS "codeHash"`;

interface StoredCode {
  userId: string;
  codeHash: string;
}

function generateCode(): string {
  const { resetCodeLength } = ACCOUNT_LIMITS;
  return String(randomInt(10 ** resetCodeLength)).padStart(resetCodeLength, "0");
}

function createWrongCodeError(): ApiError {
  return new ApiError("wrong_code", "code is wrong, expired or already used", { field: "code" });
}

export function addPasswordResetRoutes(context: AccountContext, router: Router, mailer: Mailer | null): void {
  const { database, models, clock, logger, limits } = context;

  router.post("/auth/reset-code", async (request, response) => {
    const { email } = parseInput(resetCodeRequestSchema, request.body);
    if (!mailer) throw new ApiError("not_configured", "password reset requires SMTP_URL");
    await limits.resetRequests.consume(String(request.ip));
    await limits.resetMails.consume(email);

    const code = generateCode();
    const expiresAt = new Date(clock.now() + CODE_LIFETIME_MS);
    const [storedCode] = await queryRows(database, STORE_CODE_SQL, [email, hashSecret(code), expiresAt]);
    // Sent first: the duration or failure of the SMTP exchange would tell that the address has an account.
    response.status(204).end();
    if (!storedCode) return;
    await mailer
      .sendMail(composeResetMail(email, code))
      .catch((error: unknown) => logger.error({ err: error }, "reset mail was not sent"));
  });

  router.post("/auth/reset-password", async (request, response) => {
    const { email, code, password } = parseInput(passwordResetSchema, request.body);
    const parameters = [email, new Date(clock.now()), ATTEMPTS_PER_CODE];
    const [storedCode] = await queryRows<StoredCode>(database, COUNT_ATTEMPT_SQL, parameters);
    if (storedCode?.codeHash !== hashSecret(code)) throw createWrongCodeError();

    const { userId, codeHash } = storedCode;
    const user = await replacePassword(context, {
      userId,
      newPassword: password,
      keptSessionId: null,
      async authorize(transaction) {
        const unusedCode = await models.ResetCode.findOne({ where: { userId, codeHash }, transaction });
        if (!unusedCode) throw createWrongCodeError();
      },
    });
    response.json(await startSession(context, user));
  });
}
