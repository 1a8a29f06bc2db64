import "./native-modules";
import { requests } from "./fake-api";
import type { Strip } from "@qabas/contract";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { StackActions } from "@react-navigation/native";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { App } from "../../src/App";
import { navigationRef } from "../../src/navigation/routes";
import { clearSession } from "../../src/state/session-store";
import { storeStrips } from "../../src/state/strips-store";
import { services } from "./fake-services";
import { NOW, session, strip } from "./fixtures";

const FRAME_BATCH_MS = 100;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(NOW) });
  jest.clearAllMocks();
  jest.spyOn(console, "error");
  requests.length = 0;
  clearSession(session.token);
  await AsyncStorage.clear();
});

afterEach(() => expect(console.error).not.toHaveBeenCalled());

/** Runs `action`, then the frames, requests and renders that follow from it. */
export async function runAndSettle(action: () => void = () => {}) {
  // A press handler may return a promise that stays pending until its dialog is answered.
  await act(async () => void action());
  // Each batch of frames is one step: a screen opens, renders, and then loads its data.
  for (let batch = 0; batch < 3; batch++) await act(() => jest.advanceTimersByTimeAsync(FRAME_BATCH_MS));
}

export async function renderSignedOutApp() {
  render(<App services={services} />);
  await runAndSettle();
}

export async function renderSignedInApp() {
  await AsyncStorage.setItem("qabas.session", JSON.stringify({ session, unrevokedTokens: [] }));
  await renderSignedOutApp();
}

export async function openScreen(name: string, params?: object) {
  await renderSignedInApp();
  await runAndSettle(() => navigationRef.dispatch(StackActions.push(name, params)));
}

export async function pressControl(role: string, name: string | RegExp) {
  await runAndSettle(() => fireEvent.press(screen.getByRole(role, { name })));
}

export async function typeText(label: string, text: string) {
  await runAndSettle(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

export async function receiveStrip(changes: Partial<Strip>) {
  await runAndSettle(() => storeStrips([{ ...strip, revision: strip.revision + 1, ...changes }]));
}
