import { createSmtpMailer, type Clock, type Mailer, type PlatformIssuers, type PushSender } from "@qabas/server";
import { createLocalIssuer, type LocalIssuer } from "./accounts/local-issuer.ts";
import { startMailCatcher, type MailCatcher } from "./accounts/mail-catcher.ts";
import { createLocalPush, type LocalPush } from "./push/local-push.ts";
import { StripRegistry } from "./strips/strip-registry.ts";

/** Everything outside the server, simulated: the mail server, Apple and Google, the push relay and the strips. */
export interface StandIns {
  mailCatcher: MailCatcher;
  localIssuer: LocalIssuer;
  localPush: LocalPush;
  stripRegistry: StripRegistry;
  /** The stand-ins in the form that `createServer` takes. */
  serverServices: { mailer: Mailer; platformIssuers: PlatformIssuers; pushSender: PushSender };
  close(): Promise<void>;
}

export async function startStandIns(clock: Clock): Promise<StandIns> {
  const [mailCatcher, localIssuer] = await Promise.all([startMailCatcher(), createLocalIssuer(clock)]);
  const localPush = createLocalPush();
  const stripRegistry = new StripRegistry();
  return {
    mailCatcher,
    localIssuer,
    localPush,
    stripRegistry,
    serverServices: {
      mailer: createSmtpMailer({ smtpUrl: mailCatcher.smtpUrl, from: "Qabas <no-reply@qabas.test>" }),
      platformIssuers: localIssuer.platformIssuers,
      pushSender: localPush.sender,
    },
    async close() {
      stripRegistry.removeAllStrips();
      await mailCatcher.close();
    },
  };
}
