import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { defineTask } from "expo-task-manager";

import { runBackgroundRecallSync } from "@workflows/recalls/runBackgroundRecallSync";

import "../index";

jest.mock("expo", () => ({ ...jest.requireActual("expo"), registerRootComponent: jest.fn() }));
jest.mock("expo-splash-screen", () => ({ preventAutoHideAsync: jest.fn() }));
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn(), isTaskDefined: () => false }));
jest.mock("@services/createDeviceServices", () => ({ createDeviceServices: () => ({}) }));
jest.mock("@workflows/recalls/runBackgroundRecallSync", () => ({
  runBackgroundRecallSync: jest.fn(async () => {}),
}));
jest.mock("../src/App", () => ({ App: () => null }));

it("keeps the splash screen up for the app to hide", () => {
  expect(preventAutoHideAsync).toHaveBeenCalledTimes(1);
});

it("gives the background task the app's own services, so that they share one connection", async () => {
  const [Root] = jest.mocked(registerRootComponent).mock.calls[0] as [() => React.JSX.Element];
  const [, runTask] = jest.mocked(defineTask).mock.calls[0]!;

  await runTask({} as never);

  expect(jest.mocked(runBackgroundRecallSync).mock.calls[0]?.[0]).toBe(Root().props.services);
});
