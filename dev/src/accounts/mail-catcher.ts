import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

export interface CaughtMail {
  /** The envelope's recipients, separated by commas. */
  to: string;
  subject: string;
  text: string;
  html: string;
  receivedAt: string;
}

export interface MailCatcher {
  smtpUrl: string;
  /** Oldest first. */
  messages: CaughtMail[];
  close(): Promise<void>;
}

/** An SMTP server on a free loopback port that keeps every mail in memory and delivers none. */
export async function startMailCatcher(): Promise<MailCatcher> {
  const messages: CaughtMail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      const to = session.envelope.rcptTo.map((recipient) => recipient.address).join(", ");
      simpleParser(stream).then(({ subject = "", text = "", html }) => {
        messages.push({ to, subject, text, html: html || "", receivedAt: new Date().toISOString() });
        callback();
      }, callback);
    },
  });
  const listener = smtpServer.listen(0, "127.0.0.1");
  await once(listener, "listening");

  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    messages,
    close: () => new Promise((resolve) => smtpServer.close(() => resolve())),
  };
}
