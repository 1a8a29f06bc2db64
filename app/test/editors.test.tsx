import { openScreen, pressControl, receiveStrip, runAndSettle, typeText } from "./support/render-app";
import { screen } from "@testing-library/react-native";
import { storeStrips } from "../src/state/strips-store";
import { t } from "../src/text/i18n";
import { requests, responses } from "./support/fake-api";
import { mode, NOW, run, schedule, strip } from "./support/fixtures";

const stripId = strip.id;

function getPatchBodies() {
  return requests.filter(({ route }) => route.startsWith("PATCH")).map(({ body }) => body);
}

test("a save that ends after its sheet was closed leaves the next sheet open", async () => {
  let finishSave = () => {};
  const response = new Promise((resolve) => (finishSave = () => resolve(strip.outlets[0])));
  jest.spyOn(responses, `PATCH /strips/${stripId}/outlets/0`).mockReturnValueOnce(response);
  await openScreen("StripDetail", { stripId });
  await pressControl("button", /المصباح/);
  await typeText(t("strip.outletEditor.name"), "الثريا");
  await pressControl("button", t("strip.outletEditor.save"));
  await pressControl("button", t("common.close"));
  await pressControl("button", /المروحة/);

  await runAndSettle(finishSave);
  expect(screen.getByLabelText(t("strip.outletEditor.name"))).toHaveDisplayValue("المروحة");
});

test("renaming a strip keeps the location that another phone gave it meanwhile", async () => {
  await openScreen("StripEditor", { stripId });
  await typeText(t("stripEditor.name"), "المكتب");
  await receiveStrip({ locationId: null });
  await pressControl("button", t("common.save"));
  expect(getPatchBodies()).toEqual([{ name: "المكتب" }]);
});

test("a schedule's save sends its edited fields alone", async () => {
  await openScreen("ScheduleEditor", { stripId, scheduleId: schedule.id });
  await pressControl("checkbox", "الأحد");
  await pressControl("button", t("common.save"));
  expect(getPatchBodies()).toEqual([{ days: [0, 5] }]);
});

test("the timer's default action is the opposite of the selected outlet's state", async () => {
  await openScreen("Schedules", { stripId });
  await receiveStrip({ outlets: [strip.outlets[0]!, { ...strip.outlets[1]!, state: "on" }] });
  await pressControl("button", t("schedules.timer.add"));
  expect(screen.getByRole("radio", { name: t("common.action.on") })).toBeChecked();

  await pressControl("radio", /المروحة/);
  expect(screen.getByRole("radio", { name: t("common.action.off") })).toBeChecked();
});

test("a failed run past its retry window is started again in full", async () => {
  const entries = run.entries.map((entry) => ({ ...entry, result: "timeout" }));
  jest.spyOn(responses, "GET /runs").mockReturnValueOnce([{ ...run, applied: 0, entries, retryableUntil: NOW }]);
  await openScreen("RunHistory");
  await pressControl("button", new RegExp(mode.name));
  await pressControl("button", t("runs.repeat"));
  expect(requests.at(-1)?.route).toBe(`POST /modes/${mode.id}/run`);
});

test.each(["Activity", "StripEditor", "AddStrip"])("%s says so when another phone deletes its strip", async (name) => {
  await openScreen(name, { stripId });
  await runAndSettle(() => storeStrips([], [stripId]));
  expect(screen.getByText(t("strip.missing.title"))).toBeOnTheScreen();
});
