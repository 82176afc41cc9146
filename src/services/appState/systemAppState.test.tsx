import { AppState, type AppStateStatus } from "react-native";

import { systemAppState } from "./systemAppState";
import { createEmitter } from "../../../dev/standIns/emitter";

const stateChanges = createEmitter<[AppStateStatus]>();

jest
  .spyOn(AppState, "addEventListener")
  .mockImplementation((_type, listener) => ({ remove: stateChanges.subscribe(listener) }));

it("notifies only when the app becomes active", () => {
  const listener = jest.fn();
  systemAppState.subscribeToForeground(listener);

  for (const state of ["inactive", "background", "active"] as const) stateChanges.emit(state);

  expect(listener).toHaveBeenCalledTimes(1);
});

it("stops notifying after unsubscribing", () => {
  const listener = jest.fn();
  const unsubscribe = systemAppState.subscribeToForeground(listener);

  unsubscribe();
  stateChanges.emit("active");

  expect(listener).not.toHaveBeenCalled();
});
