import type * as contract from "@qabas/contract";

export const NOW = "2027-01-08T09:00:00.000Z";
const LATER = "2027-01-08T10:00:00.000Z";

let idCount = 0;

function createId() {
  return `00000000-0000-4000-8000-${String(++idCount).padStart(12, "0")}`;
}

const userId = createId();
const stripId = createId();

export const session: contract.Session = {
  token: "token",
  user: {
    id: userId,
    email: "owner@qabas.test",
    displayName: "المالك",
    createdAt: NOW,
    pushToken: null,
    hasPassword: true,
  },
};

export const capabilities: contract.Capabilities = {
  passwordReset: true,
  pushRelay: true,
  plainGateway: false,
  appleSignIn: true,
  googleSignIn: true,
};

export const location: contract.Location = { id: createId(), userId, name: "غرفة المعيشة", sortOrder: 0 };

export const timeZone: contract.TimeZoneOption = {
  name: "Asia/Riyadh",
  arabicName: "توقيت السعودية",
  utcOffsetMinutes: 180,
};

export const strip: contract.Strip = {
  id: stripId,
  userId,
  serial: "KS8-00412",
  name: "ركن التلفاز",
  locationId: location.id,
  outletCount: 2,
  supportsMetering: true,
  metersOutlets: true,
  online: true,
  lastSeenAt: NOW,
  firmware: "1.0.0",
  protocol: "qabas",
  encrypted: true,
  timeZone: timeZone.name,
  utcOffsetMinutes: timeZone.utcOffsetMinutes,
  watts: 0,
  revision: 1,
  pendingCommands: [],
  outlets: ["المصباح", "المروحة"].map((name, index) => ({
    id: createId(),
    stripId,
    index,
    name,
    icon: "other",
    state: "off",
    pendingCommandId: null,
    watts: 0,
    favourite: index === 0,
    protected: false,
  })),
};

export const mode: contract.Mode = {
  id: createId(),
  userId,
  name: "النوم",
  entries: [{ stripId, outletIndex: 0, state: "off" }],
};

export const run: contract.Run = {
  id: "run",
  kind: "mode",
  subjectId: mode.id,
  name: mode.name,
  createdAt: NOW,
  deadline: NOW,
  retryableUntil: NOW,
  done: true,
  applied: 1,
  total: 1,
  entries: mode.entries.map((entry) => ({ ...entry, result: "acked", cmdId: "run-0" })),
};

export const pendingCommand: contract.Command = {
  id: "command",
  stripId,
  outletIndex: 0,
  action: "on",
  source: "manual",
  status: "pending",
  createdAt: NOW,
  deadline: LATER,
  ackedAt: null,
};

export const activityItem: contract.ActivityItem = {
  id: "1",
  kind: "changedAtStrip",
  occurredAt: NOW,
  outletIndex: 1,
  state: "off",
};

export const schedule: contract.Schedule = {
  id: createId(),
  stripId,
  outletIndexes: [0],
  action: "on",
  time: "13:00",
  days: [5],
  enabled: true,
  nextRunAt: LATER,
  nextRunUtcOffsetMinutes: timeZone.utcOffsetMinutes,
  lastRunAt: null,
  lastRunUtcOffsetMinutes: null,
  lastResult: null,
  lastFiringResult: null,
};

const hourTotals = { periodMinutes: 60, energyWh: 120, avgW: 120, peakW: 150 };

export const energyReport: contract.EnergyReport = {
  ...hourTotals,
  periods: [NOW, LATER].map((periodStart) => ({ periodStart, utcOffsetMinutes: timeZone.utcOffsetMinutes })),
  points: [{ ...hourTotals, stripId, outletIndex: null, periodStart: NOW }],
};

export const alertRule: contract.AlertRule = {
  id: createId(),
  userId,
  stripId: null,
  type: "offline",
  thresholdW: null,
  enabled: true,
};

export const notification: contract.Notification = {
  id: createId(),
  userId,
  stripId,
  ruleType: "offline",
  severity: "warning",
  title: "انقطع اتصال مشترك",
  body: "لم يصل منه شيء منذ دقيقتين.",
  createdAt: NOW,
  read: false,
};
