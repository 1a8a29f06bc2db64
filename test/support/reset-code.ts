import { waitUntil } from "@qabas/dev/wait-until.ts";
import type { TestServer } from "./test-server.ts";

/** Resolves to the code in the mail at `mailIndex`, oldest first, among those caught for `email`. */
export function waitForResetCode(server: TestServer, email: string, mailIndex = 0): Promise<string> {
  return waitUntil(`reset mail ${mailIndex} to ${email} arrives`, () => {
    const mail = server.mailCatcher.messages.filter((message) => message.to === email)[mailIndex];
    return mail?.text.match(/^\d+$/m)?.[0];
  });
}
