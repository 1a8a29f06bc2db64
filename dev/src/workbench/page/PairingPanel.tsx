import type { FormEvent, ReactElement } from "react";
import { PAIRING_OUTCOMES, type PairingOutcome, type WorkbenchStrip } from "../workbench-state.ts";
import { PROTOCOL_NAMES } from "./protocol-names.ts";
import { sendChange } from "./workbench-store.ts";

const OUTCOME_TEXTS: Record<PairingOutcome, { label: string; description: string }> = {
  succeed: { label: "Succeed", description: "An unpaired strip connects as soon as it has the Wi-Fi details." },
  timeout: { label: "Time out", description: "An unpaired strip takes the details but never reaches the gateway." },
  claimed: { label: "Claimed", description: "Another account holds the unpaired strips until you switch back." },
};

function submitNewStrip(event: FormEvent<HTMLFormElement>): void {
  event.preventDefault();
  const fields = new FormData(event.currentTarget);
  void sendChange("POST", "strips", {
    protocol: fields.get("protocol"),
    outletCount: Number(fields.get("outletCount")),
    supportsMetering: fields.has("supportsMetering"),
  });
}

export function PairingPanel({ outcome, strips }: { outcome: PairingOutcome; strips: WorkbenchStrip[] }): ReactElement {
  const stripsInSetupMode = strips.filter((strip) => strip.isPowered && strip.hotspotSsid !== null);
  return (
    <section className="card" aria-label="Pairing">
      <h2>Pairing</h2>
      <div className="row" role="group" aria-label="Outcome">
        {PAIRING_OUTCOMES.map((choice) => (
          <button
            key={choice}
            aria-pressed={choice === outcome}
            onClick={() => sendChange("PUT", "pairing-outcome", { outcome: choice })}
          >
            {OUTCOME_TEXTS[choice].label}
          </button>
        ))}
      </div>
      <p className="quiet">{OUTCOME_TEXTS[outcome].description}</p>
      {stripsInSetupMode.map(({ serial, protocol, hotspotSsid }) => (
        <figure key={serial}>
          <img src={`api/strips/${serial}/qr.svg`} alt={`QR code of ${serial}`} />
          <figcaption>
            <strong>{PROTOCOL_NAMES[protocol]}</strong>
            <code>{serial}</code>
            <span className="quiet">{hotspotSsid}</span>
          </figcaption>
        </figure>
      ))}
      <form className="entry" onSubmit={submitNewStrip}>
        <div className="row spread">
          <select name="protocol" aria-label="Firmware">
            {Object.entries(PROTOCOL_NAMES).map(([protocol, name]) => (
              <option key={protocol} value={protocol}>
                {name}
              </option>
            ))}
          </select>
          <label>
            <input name="outletCount" type="number" min={1} max={8} defaultValue={4} required />
            outlets
          </label>
          <label>
            <input name="supportsMetering" type="checkbox" defaultChecked />
            metering
          </label>
        </div>
        <button>Add an unpaired strip</button>
      </form>
    </section>
  );
}
