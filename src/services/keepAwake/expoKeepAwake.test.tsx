import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

import { expoKeepAwake } from "./expoKeepAwake";

jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

it("activates and deactivates by tag", async () => {
  await expoKeepAwake.activate("shopping");
  await expoKeepAwake.deactivate("shopping");

  expect(activateKeepAwakeAsync).toHaveBeenCalledWith("shopping");
  expect(deactivateKeepAwake).toHaveBeenCalledWith("shopping");
});

it("resolves when the activity is already gone", async () => {
  jest
    .mocked(deactivateKeepAwake)
    .mockRejectedValueOnce(new Error("The current activity is no longer available"));

  await expect(expoKeepAwake.deactivate("shopping")).resolves.toBeUndefined();
});
