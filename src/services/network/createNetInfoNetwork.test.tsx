/** The real NetInfo JavaScript runs here, on a mock of its native module. */
import { DeviceEventEmitter } from "react-native";

import { createNetInfoNetwork } from "./createNetInfoNetwork";

jest.mock("@react-native-community/netinfo/src/internal/nativeModule", () => ({
  configure: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getCurrentState: async () => ({ type: "wifi", isConnected: true, details: {} }),
}));

jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/src/index"),
);

const fetchMock = jest.fn(async () => ({ status: 204 }));

beforeEach(() => {
  jest.useFakeTimers();
  Object.assign(globalThis, { fetch: fetchMock });
});

afterEach(() => jest.useRealTimers());

async function startNetwork() {
  const network = createNetInfoNetwork();
  await jest.advanceTimersByTimeAsync(0);
  return network;
}

function emitConnectionChange(type: string, isConnected: boolean | null) {
  DeviceEventEmitter.emit("netInfo.networkStatusDidChange", { type, isConnected, details: {} });
}

it("never sends NetInfo's reachability ping", async () => {
  await startNetwork();

  emitConnectionChange("cellular", true);
  await jest.advanceTimersByTimeAsync(5 * 60_000);

  expect(fetchMock).not.toHaveBeenCalled();
});

it("is online on a connection whose reachability was not tested", async () => {
  expect((await startNetwork()).isOnline()).toBe(true);
});

it("is online while the connection is unknown", async () => {
  const network = await startNetwork();

  emitConnectionChange("unknown", null);

  expect(network.isOnline()).toBe(true);
});

it("is offline without a connection", async () => {
  const network = await startNetwork();

  emitConnectionChange("none", false);

  expect(network.isOnline()).toBe(false);
});

it("notifies only when isOnline changes", async () => {
  const listener = jest.fn();
  (await startNetwork()).subscribe(listener);

  emitConnectionChange("cellular", true);
  emitConnectionChange("none", false);

  expect(listener).toHaveBeenCalledTimes(1);
});

it("stops notifying after unsubscribing", async () => {
  const listener = jest.fn();
  const unsubscribe = (await startNetwork()).subscribe(listener);

  unsubscribe();
  emitConnectionChange("none", false);

  expect(listener).not.toHaveBeenCalled();
});
