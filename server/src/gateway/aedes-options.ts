import type { AedesOptions } from "aedes";

const CONNECT_TIMEOUT_MS = 15_000;
// A Shelly with eight outlets holds 12.
const MAXIMUM_SUBSCRIPTIONS = 32;
const MAXIMUM_FILTER_LENGTH = 256;

type Callback = () => void;

/**
 * Replaces Aedes's topic router, so that no subscription ever receives a message. Refusing in `authorizeForward`
 * would still let each subscriber to `#` add work to every message of every other strip.
 */
const DISCARDING_ROUTER = {
  on: (_filter: string, _deliver: unknown, done?: Callback): void => done?.(),
  removeListener: (_filter: string, _deliver: unknown, done?: Callback): void => done?.(),
  emit: (_packet: unknown, done: Callback): void => done(),
  close: (done: Callback): void => done(),
};

/** Options under which clients share nothing, and nothing of a client outlives its connection. */
export function createIsolationOptions(): AedesOptions {
  let connectionCount = 0;
  return {
    mq: DISCARDING_ROUTER,
    connectTimeout: CONNECT_TIMEOUT_MS,
    maxSubscriptions: MAXIMUM_SUBSCRIPTIONS,
    preConnect(_client, packet, done) {
      // A client that sent another's id would disconnect it.
      packet.clientId = `c${++connectionCount}`;
      packet.clean = true;
      packet.will = undefined;
      done(null, true);
    },
    // Foreign filters are granted too: Tasmota and Shelly subscribe to group topics, and nothing is routed to them.
    authorizeSubscribe(_client, subscription, done) {
      done(null, subscription.topic.length <= MAXIMUM_FILTER_LENGTH ? subscription : null);
    },
  };
}
