import { createTransport } from "nodemailer";
import type { Settings } from "../settings.ts";

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  sendMail(mail: Mail): Promise<unknown>;
}

export function createSmtpMailer({ smtpUrl, from }: NonNullable<Settings["mail"]>): Mailer {
  return createTransport(smtpUrl, { from });
}
