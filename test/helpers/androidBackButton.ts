import { act } from "@testing-library/react-native";
import { BackHandler, Platform } from "react-native";

import { registerCleanup } from "./cleanup";

type BackPressHandler = () => boolean | null | undefined;

/** Call it before rendering. Returns a function that presses the button, newest handler first. */
export function installAndroidBackButton(): () => void {
  const handlers = new Set<BackPressHandler>();
  const platform = jest.replaceProperty(Platform, "OS", "android");
  const addListener = jest
    .spyOn(BackHandler, "addEventListener")
    .mockImplementation((_, handler) => {
      handlers.add(handler as BackPressHandler);
      return { remove: () => void handlers.delete(handler as BackPressHandler) };
    });
  registerCleanup(() => {
    addListener.mockRestore();
    platform.restore();
  });
  return () => act(() => void [...handlers].reverse().some((handler) => handler()));
}
