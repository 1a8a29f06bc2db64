import { pressControl, runAndSettle } from "./support/render-app";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { NativeModules, Platform } from "react-native";
import { Circle } from "react-native-svg";
import { TimePicker } from "../src/editors/schedule/TimePicker";
import { createChartModel } from "../src/screens/consumption/chart-model";
import { EnergyChart } from "../src/screens/consumption/EnergyChart";
import { energyReport } from "./support/fixtures";

const SHOWN_TIMESTAMP = Date.parse("2000-01-01T07:00Z");
const PICKED_TIMESTAMP = Date.parse("2000-01-01T23:05Z");

test("the system picker is given the time in UTC, and its answer is read in UTC", async () => {
  const onChange = jest.fn();
  render(<TimePicker label="الوقت" value="07:00" onChange={onChange} />);

  if (Platform.OS === "ios") {
    const wheels = screen.getByLabelText("الوقت");
    expect(wheels.props).toMatchObject({ date: SHOWN_TIMESTAMP, timeZoneName: "UTC" });
    await runAndSettle(() => fireEvent(wheels, "change", { nativeEvent: { timestamp: PICKED_TIMESTAMP } }));
  } else {
    const openDialog = jest.fn().mockResolvedValue({ action: "timeSetAction", timestamp: PICKED_TIMESTAMP });
    NativeModules.RNCTimePicker.open = openDialog;
    await pressControl("button", "الوقت: 07:00");
    expect(openDialog.mock.calls).toMatchObject([[{ value: SHOWN_TIMESTAMP, timeZoneName: "UTC", is24Hour: true }]]);
  }

  expect(onChange.mock.calls).toEqual([["23:05"]]);
});

test("the chart draws a point for each period that has readings, once it knows its width", async () => {
  render(<EnergyChart model={createChartModel(energyReport, "day")!} />);
  await runAndSettle(() => fireEvent(screen.getByRole("img"), "layout", { nativeEvent: { layout: { width: 320 } } }));
  expect(screen.UNSAFE_getAllByType(Circle)).toHaveLength(energyReport.points.length);
});
