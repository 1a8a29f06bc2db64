export const MAINS_VOLTS = 230;

export function toAmperes(watts: number): number {
  return Number((watts / MAINS_VOLTS).toFixed(3));
}

export type PowerOnState = "lastState" | "off";

/** One movement of a relay. Setting a relay to the state that it already has is not logged. */
export interface RelayLogEntry {
  time: number;
  outletIndex: number;
  on: boolean;
  cause: "command" | "button" | "powerCut" | "powerRestored";
  /** `null` unless a command moved the relay and its protocol carries the id. */
  cmdId: string | null;
}

/** The relays, loads and mains supply, which are the same under every firmware. */
export class StripHardware {
  readonly relayLog: RelayLogEntry[] = [];
  /** Indexed by outlet index. */
  readonly powerOnStates: PowerOnState[];
  private relaysBeforePowerCut: boolean[] | null = null;

  constructor(
    readonly relays: boolean[],
    /** The watts that each outlet draws while it is on. */
    readonly loads: number[],
    private readonly now: () => number,
  ) {
    this.powerOnStates = relays.map(() => "lastState");
  }

  get isPowered(): boolean {
    return this.relaysBeforePowerCut === null;
  }

  /** The relay states in flash memory, which outlast a power cut. */
  get storedRelays(): boolean[] {
    return [...(this.relaysBeforePowerCut ?? this.relays)];
  }

  hasOutlet(outletIndex: number): boolean {
    return outletIndex in this.relays;
  }

  getWatts(outletIndex: number): number {
    return this.relays[outletIndex] ? (this.loads[outletIndex] ?? 0) : 0;
  }

  getTotalWatts(): number {
    return this.relays.reduce((total, _on, outletIndex) => total + this.getWatts(outletIndex), 0);
  }

  setRelay(outletIndex: number, on: boolean, cause: RelayLogEntry["cause"], cmdId: string | null = null): void {
    if (!this.hasOutlet(outletIndex)) throw new RangeError(`outletIndex ${outletIndex} is out of range`);
    if (this.relays[outletIndex] === on) return;
    this.relays[outletIndex] = on;
    this.relayLog.push({ time: this.now(), outletIndex, on, cause, cmdId });
  }

  cutPower(): void {
    this.relaysBeforePowerCut = this.storedRelays;
    for (const outletIndex of this.relays.keys()) this.setRelay(outletIndex, false, "powerCut");
  }

  /** `powerOnState` overrides each outlet's own setting. */
  restorePower(powerOnState?: PowerOnState): void {
    this.relaysBeforePowerCut?.forEach((wasOn, outletIndex) => {
      const isRestored = (powerOnState ?? this.powerOnStates[outletIndex]) === "lastState";
      this.setRelay(outletIndex, wasOn && isRestored, "powerRestored");
    });
    this.relaysBeforePowerCut = null;
  }
}
