import { createSmtpMailer, type Clock, type Mailer, type PlatformIssuers, type PushSender } from "@qabas/server";
import { createLocalTokenIssuer, type LocalTokenIssuer } from "./accounts/local-token-issuer.ts";
import { startMailCatcher, type MailCatcher } from "./accounts/mail-catcher.ts";
import { createLocalPush, type LocalPush } from "./push/local-push.ts";
import { StripRegistry } from "./strips/strip-registry.ts";

/** Everything outside the server, simulated: the mail server, Apple and Google, the push relay and the strips. */
export interface StandIns {
  mailCatcher: MailCatcher;
  localTokenIssuer: LocalTokenIssuer;
  localPush: LocalPush;
  stripRegistry: StripRegistry;
  /** The stand-ins in the form that `createServer` takes. */
  serverServices: { mailer: Mailer; platformIssuers: PlatformIssuers; pushSender: PushSender };
  close(): Promise<void>;
}

export async function startStandIns(clock: Clock): Promise<StandIns> {
  const [mailCatcher, localTokenIssuer] = await Promise.all([startMailCatcher(), createLocalTokenIssuer(clock)]);
  const localPush = createLocalPush();
  const stripRegistry = new StripRegistry();
  return {
    mailCatcher,
    localTokenIssuer,
    localPush,
    stripRegistry,
    serverServices: {
      mailer: createSmtpMailer({ smtpUrl: mailCatcher.smtpUrl, from: "Qabas <no-reply@qabas.test>" }),
      platformIssuers: localTokenIssuer.platformIssuers,
      pushSender: localPush.sender,
    },
    async close() {
      stripRegistry.removeAllStrips();
      await mailCatcher.close();
    },
  };
}
