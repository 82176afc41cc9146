import { AppState, DeviceEventEmitter } from "react-native";

import { systemAppState } from "./systemAppState";

jest
  .spyOn(AppState, "addEventListener")
  .mockImplementation((type, listener) => DeviceEventEmitter.addListener(type, listener));

it("notifies only when the app becomes active", () => {
  const listener = jest.fn();
  systemAppState.subscribeToForeground(listener);

  for (const state of ["inactive", "background", "active"])
    DeviceEventEmitter.emit("change", state);

  expect(listener).toHaveBeenCalledTimes(1);
});

it("stops notifying after unsubscribing", () => {
  const listener = jest.fn();
  const unsubscribe = systemAppState.subscribeToForeground(listener);

  unsubscribe();
  DeviceEventEmitter.emit("change", "active");

  expect(listener).not.toHaveBeenCalled();
});
