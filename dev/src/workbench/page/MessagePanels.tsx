import type { ReactElement } from "react";
import type { WorkbenchState } from "../workbench-state.ts";
import { sendChange } from "./workbench-store.ts";

const SHOWN_MESSAGE_COUNT = 5;

export function MailPanel({ mails }: Pick<WorkbenchState, "mails">): ReactElement {
  return (
    <section className="card" aria-label="Mail">
      <h2>Mail</h2>
      {mails.length === 0 && <p className="quiet">No mail yet. Password reset codes appear here.</p>}
      {mails.slice(0, SHOWN_MESSAGE_COUNT).map((mail, index) => (
        <div key={mails.length - index} className="entry">
          <p className="quiet">
            {new Date(mail.receivedAt).toLocaleTimeString("en-GB")} to {mail.to}
          </p>
          <strong dir="auto">{mail.subject}</strong>
          <p dir="auto">{mail.text.trim()}</p>
        </div>
      ))}
    </section>
  );
}

export function PushPanel({ pushes }: Pick<WorkbenchState, "pushes">): ReactElement {
  return (
    <section className="card" aria-label="Push">
      <div className="row spread">
        <h2>Push</h2>
        <button onClick={() => sendChange("POST", "test-push")}>Send a test push</button>
      </div>
      {pushes.length === 0 && <p className="quiet">No push yet. Alerts sent to the push relay appear here.</p>}
      {pushes.slice(0, SHOWN_MESSAGE_COUNT).map((push, index) => (
        <div key={index} className="entry">
          <p className="quiet">to device {push.token}</p>
          <strong dir="auto">{push.message.title}</strong>
          <p dir="auto">{push.message.body}</p>
        </div>
      ))}
    </section>
  );
}
