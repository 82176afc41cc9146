import { act } from "@testing-library/react-native";
import { BackHandler, Platform } from "react-native";

import { registerCleanup } from "./cleanup";

type BackPressHandler = () => boolean | null | undefined;

/** Call it before rendering. Returns a function that presses the button, newest handler first. */
export function installAndroidBackButton(): () => void {
  const handlers = new Set<BackPressHandler>();
  const { OS } = Platform;
  const { addEventListener } = BackHandler;
  registerCleanup(() => {
    Object.assign(Platform, { OS });
    Object.assign(BackHandler, { addEventListener });
  });

  Object.assign(Platform, { OS: "android" });
  Object.assign(BackHandler, {
    addEventListener(_eventName: string, handler: BackPressHandler) {
      handlers.add(handler);
      return { remove: () => handlers.delete(handler) };
    },
  });
  return () => act(() => void [...handlers].reverse().some((handler) => handler()));
}
