import { ACCOUNT_LIMITS } from "@qabas/contract";
import type { Mail } from "./mailer.ts";

const SUBJECT = "رمز إعادة تعيين كلمة المرور في قبس";
const INTRODUCTION = "أدخل هذا الرمز في تطبيق قبس لتعيين كلمة مرور جديدة:";
const VALIDITY = `الرمز صالح لمرة واحدة خلال ${ACCOUNT_LIMITS.resetCodeLifetimeMinutes} دقيقة. لا تشاركه مع أحد.`;
const CLOSING = "إن لم تطلب هذا الرمز فتجاهل الرسالة، ولن تتغير كلمة مرورك.";

/** Holds no text that a user typed: anyone can register another person's address and choose the display name. */
export function composeResetMail(to: string, code: string): Mail {
  return {
    to,
    subject: SUBJECT,
    text: [INTRODUCTION, code, VALIDITY, CLOSING].join("\n\n"),
    html: `
      <div lang="ar" dir="rtl" style="max-width:440px;margin:auto;padding:24px;font:16px/1.7 Tahoma,sans-serif">
        <h1 style="margin:0;font-size:28px">قبس</h1>
        <p>${INTRODUCTION}</p>
        <p dir="ltr" style="padding:16px;border-radius:12px;background:#002b36;color:#fdf6e3;text-align:center">
          <strong style="font-size:30px;letter-spacing:6px">${code}</strong>
        </p>
        <p>${VALIDITY}</p>
        <p>${CLOSING}</p>
      </div>`,
  };
}
