import type { OutletChangedEvent } from "../../events.ts";
import { groupBy } from "../../group-by.ts";
import { describeOutletChange, describeProtectedOutletsOff } from "../alert-texts.ts";
import { EventBuffer } from "../event-buffer.ts";
import { raiseAlerts, type Alert } from "../history.ts";
import type { AlertContext } from "../models.ts";
import { matchRules } from "../rules.ts";
import { attachStrips, type StripLabels } from "../strip-labels.ts";
import { PUSH_DELAYS } from "../timings.ts";

interface OutletChange {
  event: OutletChangedEvent;
  strip: StripLabels;
}

function isOffAfterOutage({ cause, state }: OutletChangedEvent): boolean {
  return cause === "changedWhileAway" && state === "off";
}

function isProtectedOutletOff({ event, strip }: OutletChange): boolean {
  return isOffAfterOutage(event) && strip.outlets[event.outletIndex]?.protected === true;
}

/** Outlets of one strip that changed in the same way share an alert. */
function buildAlerts(changes: OutletChange[]): Alert[] {
  const groups = groupBy(changes, (change) => {
    const { stripId, state, cause } = change.event;
    return [stripId, state, cause, isProtectedOutletOff(change)].join();
  });
  return [...groups.values()].map((group) => {
    const [{ event, strip }] = group;
    const outletIndexes = group.map((change) => change.event.outletIndex);
    const text = isProtectedOutletOff(group[0])
      ? describeProtectedOutletsOff(strip, outletIndexes)
      : describeOutletChange(strip, outletIndexes, event);
    const delayMs = event.cause === "changedWhileAway" ? PUSH_DELAYS.changedWhileAwayMs : PUSH_DELAYS.outletChangeMs;
    return { strip, text, pushDueAt: event.occurredAt + delayMs };
  });
}

async function processChanges(context: AlertContext, events: OutletChangedEvent[]): Promise<void> {
  const candidates = (await matchRules(context, "outletChange", events))
    .filter(({ event, rule }) => rule.enabled || isOffAfterOutage(event))
    .map(({ event, rule }) => ({ ...event, isRuleEnabled: rule.enabled }));
  if (candidates.length === 0) return;
  // Grouped, so that no batch boundary falls between the changes of one strip.
  const groups = [...groupBy(candidates, (event) => event.stripId).values()];
  await raiseAlerts(
    context,
    () => groups,
    async (batch, transaction) => {
      const changes = await attachStrips(context.database, batch.flat(), transaction);
      return buildAlerts(changes.filter((change) => change.event.isRuleEnabled || isProtectedOutletOff(change)));
    },
  );
}

/** Buffers the latest change of each outlet, and returns the job that turns the buffer into alerts. */
export function createOutletChangeJob(context: AlertContext): () => Promise<void> {
  const buffer = new EventBuffer<OutletChangedEvent>((_earlier, later) => later);
  context.events.on("outletChanged", (event) => buffer.add(`${event.stripId}/${event.outletIndex}`, event));
  return () => buffer.flush((events) => processChanges(context, events));
}
