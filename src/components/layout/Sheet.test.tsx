import { screen } from "@testing-library/react-native";
import { useState } from "react";
import { Keyboard } from "react-native";

import { installAndroidBackButton } from "@test/helpers/androidBackButton";
import { renderInSurface } from "@test/helpers/renderInSurface";

import { Sheet } from "./Sheet";
import { SheetContent } from "./SheetContent";
import { Button } from "../buttons/Button";

async function openSheet(props: { hasUnsavedChanges?: boolean; isLocked?: boolean } = {}) {
  const onClose = jest.fn();
  const user = renderInSurface(
    <Sheet onClose={onClose}>
      <SheetContent title="Edit item" {...props} />
    </Sheet>,
  );
  await screen.findByRole("heading", { name: "Edit item" });
  return { user, onClose };
}

it("closes on Android's back button", async () => {
  const pressBack = installAndroidBackButton();
  const { onClose } = await openSheet();

  pressBack();

  expect(onClose).toHaveBeenCalledTimes(1);
});

it("stays open on Android's back button while locked", async () => {
  const pressBack = installAndroidBackButton();
  const { onClose } = await openSheet({ isLocked: true });

  pressBack();

  expect(onClose).not.toHaveBeenCalled();
});

it("asks before closing with unsaved changes", async () => {
  const { user, onClose } = await openSheet({ hasUnsavedChanges: true });

  await user.press(screen.getByRole("button", { name: "Close" }));

  expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});

it("closes once the unsaved changes are discarded", async () => {
  const { user, onClose } = await openSheet({ hasUnsavedChanges: true });

  await user.press(screen.getByRole("button", { name: "Close" }));
  await user.press(screen.getByRole("button", { name: "Discard" }));

  expect(onClose).toHaveBeenCalledTimes(1);
});

it("dismisses the keyboard of the screen that it covers", async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, "dismiss").mockClear();

  await openSheet();

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

describe("over another sheet", () => {
  function Editor() {
    const [isPicking, setIsPicking] = useState(false);
    return (
      <SheetContent title="Edit item">
        <Button label="Choose food" onPress={() => setIsPicking(true)} />
        {isPicking ? (
          <Sheet onClose={() => setIsPicking(false)}>
            <SheetContent title="Kind of food" />
          </Sheet>
        ) : null}
      </SheetContent>
    );
  }

  async function openBothSheets() {
    const user = renderInSurface(
      <Sheet>
        <Editor />
      </Sheet>,
    );
    await user.press(await screen.findByRole("button", { name: "Choose food" }));
    await screen.findByText("Kind of food", { includeHiddenElements: true });
  }

  it("is the only one that a screen reader reaches", async () => {
    await openBothSheets();

    expect(screen.getByRole("heading")).toHaveTextContent("Kind of food");
  });

  it("is the only one that Android's back button closes", async () => {
    const pressBack = installAndroidBackButton();
    await openBothSheets();

    pressBack();

    expect(await screen.findByRole("heading")).toHaveTextContent("Edit item");
  });
});
