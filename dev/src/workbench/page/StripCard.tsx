import type { ReactElement } from "react";
import type { CommandLogEntry } from "../../strips/simulated-strip.ts";
import type { StripAction, WorkbenchStrip } from "../workbench-state.ts";
import { NumberField } from "./NumberField.tsx";
import { PROTOCOL_NAMES } from "./protocol-names.ts";
import { sendChange } from "./workbench-store.ts";

const FAULT_SWITCHES = [
  ["dropAcks", "Drop acknowledgements"],
  ["loseAcks", "Switch, lose the ack"],
  ["refuseCommands", "Refuse commands"],
  ["stopReports", "Stop reports"],
  ["loseWifi", "Lose Wi-Fi"],
] as const;

const ACTION_LABELS: Record<StripAction, string> = {
  cutPower: "Cut power",
  dropLink: "Drop link",
  toggleHotspot: "Set-up hotspot",
  restoreLastState: "Power on, last state",
  restoreAllOff: "Power on, all off",
};

function getStatus(strip: WorkbenchStrip): { text: string; tone: string } {
  if (!strip.isPowered) return { text: "No power", tone: "danger" };
  if (strip.isConnected) return { text: "Connected", tone: "success" };
  return strip.hotspotSsid ? { text: "Set-up mode", tone: "primary" } : { text: "Disconnected", tone: "danger" };
}

function describeCommand(command: CommandLogEntry | null): string {
  if (!command) return "No command received yet.";
  const time = new Date(command.time).toLocaleTimeString("en-GB");
  const target = command.outlet === null ? "all outlets" : `outlet ${command.outlet + 1}`;
  return `Last command at ${time}: ${target} ${command.on ? "on" : "off"}${command.isApplied ? "" : ", not applied"}.`;
}

export function StripCard({ strip }: { strip: WorkbenchStrip }): ReactElement {
  const { serial, labels } = strip;
  const status = getStatus(strip);
  const actions: StripAction[] = strip.isPowered
    ? ["cutPower", "dropLink", "toggleHotspot"]
    : ["restoreLastState", "restoreAllOff"];
  return (
    <article className="card" aria-label={serial}>
      <header>
        <div className="row spread">
          <h2 dir="auto">{labels ? [labels.locationName, labels.name].filter(Boolean).join(" · ") : "Unpaired"}</h2>
          <span className={`badge ${status.tone}`}>{status.text}</span>
        </div>
        <p className="quiet">
          {[PROTOCOL_NAMES[strip.protocol], serial, labels?.ownerEmail].filter(Boolean).join(" · ")}
        </p>
      </header>
      <Outlets strip={strip} />
      <FaultSwitches strip={strip} />
      <div className="row">
        {actions.map((action) => (
          <button
            key={action}
            aria-pressed={action === "toggleHotspot" ? strip.hotspotSsid !== null : undefined}
            onClick={() => sendChange("POST", `strips/${serial}/actions/${action}`)}
          >
            {ACTION_LABELS[action]}
          </button>
        ))}
      </div>
      <p className="quiet">{describeCommand(strip.lastCommand)}</p>
    </article>
  );
}

function Outlets({ strip }: { strip: WorkbenchStrip }): ReactElement {
  return (
    <div className="outlets">
      {strip.outlets.map(({ on, loadWatts }, index) => (
        <div key={index} className="outlet">
          <button
            aria-label={`Outlet ${index + 1} button`}
            aria-pressed={on}
            disabled={!strip.isPowered}
            onClick={() => sendChange("POST", `strips/${strip.serial}/outlets/${index}/press`)}
          >
            <strong>
              {index + 1} · {on ? "On" : "Off"}
            </strong>
            <span dir="auto">{strip.labels?.outletNames[index]}</span>
          </button>
          <span className="row quiet">
            <NumberField
              label={`Outlet ${index + 1} load`}
              value={loadWatts}
              onCommit={(watts) => sendChange("PUT", `strips/${strip.serial}/outlets/${index}/load`, { watts })}
            />
            W
          </span>
        </div>
      ))}
    </div>
  );
}

function FaultSwitches({ strip }: { strip: WorkbenchStrip }): ReactElement {
  const path = `strips/${strip.serial}/faults`;
  return (
    <div className="faults" role="group" aria-label="Faults">
      {FAULT_SWITCHES.map(([fault, label]) => (
        <label key={fault}>
          <input
            type="checkbox"
            checked={strip.faults[fault]}
            onChange={(event) => sendChange("PATCH", path, { [fault]: event.target.checked })}
          />
          {label}
        </label>
      ))}
      <label>
        Lag
        <NumberField
          label="Lag"
          value={strip.faults.lagMs}
          onCommit={(lagMs) => sendChange("PATCH", path, { lagMs })}
        />
        ms
      </label>
    </div>
  );
}
