import type { ReactElement } from "react";
import { MailPanel, PushPanel } from "./MessagePanels.tsx";
import { PairingPanel } from "./PairingPanel.tsx";
import { StripCard } from "./StripCard.tsx";
import { useWorkbenchStore } from "./workbench-store.ts";

export function WorkbenchPage(): ReactElement {
  const { state, isServerReachable, changeError } = useWorkbenchStore();
  const errorText = isServerReachable ? changeError : "The dev server is not answering. Is npm run dev still running?";
  return (
    <>
      <header>
        <h1>Qabas workbench</h1>
        <p className="quiet">Simulated strips, connected to the real gateway over MQTT.</p>
      </header>
      {errorText && <p role="alert">{errorText}</p>}
      {state && (
        <main>
          <section className="strips" aria-label="Strips">
            {state.strips.map((strip) => (
              <StripCard key={strip.serial} strip={strip} />
            ))}
          </section>
          <aside>
            <PairingPanel outcome={state.pairingOutcome} strips={state.strips} />
            <MailPanel mails={state.mails} />
            <PushPanel pushes={state.pushes} />
          </aside>
        </main>
      )}
    </>
  );
}
