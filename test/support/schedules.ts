import { WEEKDAYS, type Schedule, type ScheduleInput, type Timer, type TimerInput } from "@qabas/contract";
import { pairStrip, registerAccount, requireSuccess, type PairStripOptions, type TestServer } from "./index.ts";

export const DAILY_SCHEDULE: ScheduleInput = {
  outletIndexes: [0],
  action: "on",
  time: "07:00",
  days: [...WEEKDAYS],
  enabled: true,
};

/** Sets the clock to `startTime`, then makes an account with one strip, and the calls that schedule tests share. */
export async function setUpScheduledStrip(server: TestServer, startTime: string, options?: PairStripOptions) {
  await server.clock.setTime(startTime);
  const account = await registerAccount(server);
  const strip = await pairStrip(account, { timeZone: "UTC", ...options });
  const stripPath = `/api/strips/${strip.id}`;
  return {
    account,
    strip,
    stripPath,
    addSchedule: (input: Partial<ScheduleInput> = {}) =>
      requireSuccess(account.post<Schedule>(`${stripPath}/schedules`, { ...DAILY_SCHEDULE, ...input })),
    setTimer: (outletIndex: number, input: TimerInput) =>
      requireSuccess(account.put<Timer>(`${stripPath}/outlets/${outletIndex}/timer`, input)),
    listSchedules: () => requireSuccess(account.get<Schedule[]>(`${stripPath}/schedules`)),
    listTimers: () => requireSuccess(account.get<Timer[]>(`${stripPath}/timers`)),
    /** The commands that reached the strip, such as `0 on`, in order and without repeats of one id. */
    listCommands: () => [
      ...new Map(
        strip.device.commandLog.map(({ cmdId, outlet, on }) => [cmdId, `${outlet} ${on ? "on" : "off"}`]),
      ).values(),
    ],
    /** Jumps to `time`, with a report from the strip shortly before it. */
    async advanceOnlineTo(time: string) {
      await server.clock.setTime(Date.parse(time) - 50_000);
      await server.advanceWithReports(1, [strip]);
      await server.clock.setTime(time);
    },
  };
}
