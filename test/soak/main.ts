import { parseArgs } from "node:util";
import { VIOLATION_KINDS } from "./judge.ts";
import { runSoak } from "./run-soak.ts";

const LOSS_COMMANDS_PER_STRIP = 20;
const MINIMUM_CONFIRMED_RATIO = 0.99;
const PRINTED_VIOLATION_COUNT = 10;

const { values } = parseArgs({
  options: {
    seed: { type: "string", default: "1" },
    processes: { type: "string", default: "2" },
    strips: { type: "string", default: "200" },
    commands: { type: "string", default: "20000" },
    kills: { type: "string", default: "8" },
    "break-promises": { type: "boolean", default: false },
  },
});

function parseCount(name: "processes" | "strips" | "commands" | "kills") {
  if (!/^\d+$/.test(values[name])) throw new Error(`--${name} must be a whole number, received "${values[name]}"`);
  return Number(values[name]);
}

console.log("Fault run:", { ...values });
const { confirmedUnderLoss, outcomeCounts, violations } = await runSoak({
  seed: values.seed,
  processCount: parseCount("processes"),
  stripCount: parseCount("strips"),
  commandCount: parseCount("commands"),
  killCount: parseCount("kills"),
  lossCommandsPerStrip: LOSS_COMMANDS_PER_STRIP,
  breaksPromises: values["break-promises"],
});

const lossCommandCount = parseCount("strips") * LOSS_COMMANDS_PER_STRIP;
const confirmedRatio = confirmedUnderLoss / lossCommandCount;
console.log(`30% loss each way: ${confirmedUnderLoss} of ${lossCommandCount} confirmed`);
console.log(`All faults: ${outcomeCounts.map(({ status, count }) => `${count} ${status}`).join(", ")}`);
for (const kind of VIOLATION_KINDS) {
  console.log(`${kind}: ${violations.filter((violation) => violation.kind === kind).length}`);
}
for (const violation of violations.slice(0, PRINTED_VIOLATION_COUNT)) console.log(JSON.stringify(violation));

const isClean = violations.length === 0 && confirmedRatio >= MINIMUM_CONFIRMED_RATIO;
console.log(isClean ? "PASSED" : "FAILED");
process.exitCode = isClean ? 0 : 1;
