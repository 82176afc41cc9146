import { screen } from "@testing-library/react-native";

import { renderInSurface } from "@test/helpers/renderInSurface";

import { Button } from "./Button";

it.each([
  { isBusy: false, expectedCallCount: 1 },
  { isBusy: true, expectedCallCount: 0 },
])(
  "calls onPress $expectedCallCount times when isBusy is $isBusy",
  async ({ isBusy, expectedCallCount }) => {
    const onPress = jest.fn();
    const user = renderInSurface(<Button label="Save" isBusy={isBusy} onPress={onPress} />);

    await user.press(await screen.findByRole("button", { name: "Save" }));

    expect(onPress).toHaveBeenCalledTimes(expectedCallCount);
  },
);
