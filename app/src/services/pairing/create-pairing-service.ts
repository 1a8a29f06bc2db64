import { pairingsApi } from "../../api/pairings";
import type { PairingService } from "../pairing-service";
import type { HotspotConnector } from "./hotspot-connector";
import { setUpStrip } from "./set-up-strip";
import { waitForStrip } from "./wait-for-strip";

/** Without a `connector`, the service offers manual pairing only. */
export function createPairingService(connector: HotspotConnector | null): PairingService {
  // A join cannot be aborted. Set-ups run in turn, so that a cancelled one never unbinds the network of the next.
  let previousSetup: Promise<unknown> = Promise.resolve();
  return {
    setUpStrip:
      connector &&
      ((target, wifi, options) => {
        const setup = previousSetup.then(() => setUpStrip(connector, target, wifi, options));
        previousSetup = Promise.allSettled([setup]);
        return setup;
      }),
    createManualPairing: ({ protocol, serial }, supportsTls) =>
      pairingsApi.create({ protocol, serial, tls: supportsTls }),
    waitForStrip,
  };
}
