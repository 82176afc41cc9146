import { installAndroidBackButton } from "@test/helpers/androidBackButton";
import { renderStack } from "@test/helpers/renderStack";

import { useHardwareBack } from "./useHardwareBack";

function BackListener({ onBack }: { onBack: () => void }) {
  useHardwareBack(onBack);
  return null;
}

it("takes the press from the navigator on the focused screen", () => {
  const pressBack = installAndroidBackButton();
  const onBack = jest.fn();
  const { getScreenCount } = renderStack({ top: <BackListener onBack={onBack} /> });

  pressBack();

  expect(onBack).toHaveBeenCalledTimes(1);
  expect(getScreenCount()).toBe(2);
});

it("ignores the press while another screen covers its own", () => {
  const pressBack = installAndroidBackButton();
  const onBack = jest.fn();
  const { getScreenCount } = renderStack({ bottom: <BackListener onBack={onBack} /> });

  pressBack();

  expect(onBack).not.toHaveBeenCalled();
  expect(getScreenCount()).toBe(1);
});
