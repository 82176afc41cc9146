import { screen } from "@testing-library/react-native";

import { renderStack } from "@test/helpers/renderStack";

import { UnsavedChangesGuard } from "./UnsavedChangesGuard";
import { StackHeader } from "../layout/StackHeader";

async function pressBackInForm(hasUnsavedChanges: boolean) {
  const stack = renderStack({
    top: (
      <>
        <StackHeader />
        <UnsavedChangesGuard hasUnsavedChanges={hasUnsavedChanges} />
      </>
    ),
  });
  await stack.user.press(screen.getByRole("button", { name: "Back" }));
  return stack;
}

it("leaves at once without unsaved changes", async () => {
  const { getScreenCount } = await pressBackInForm(false);

  expect(getScreenCount()).toBe(1);
});

it("stays on the screen when the user keeps editing", async () => {
  const { user, getScreenCount } = await pressBackInForm(true);

  await user.press(await screen.findByRole("button", { name: "Keep editing" }));

  expect(getScreenCount()).toBe(2);
});

it("leaves when the user discards the changes", async () => {
  const { user, getScreenCount } = await pressBackInForm(true);

  await user.press(await screen.findByRole("button", { name: "Discard" }));

  expect(getScreenCount()).toBe(1);
});
