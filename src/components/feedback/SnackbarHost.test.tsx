import { screen } from "@testing-library/react-native";

import { useSnackbar } from "@hooks/useSnackbar";
import { renderInSurface } from "@test/helpers/renderInSurface";

import { Button } from "../buttons/Button";

function DeleteButton({ onUndo }: { onUndo: () => void }) {
  const showSnackbar = useSnackbar();
  const message = { text: "Deleted", actions: [{ label: "Undo", onPress: onUndo }] };
  return <Button label="Delete" onPress={() => showSnackbar(message)} />;
}

it("runs the pressed action and hides", async () => {
  const onUndo = jest.fn();
  const user = renderInSurface(<DeleteButton onUndo={onUndo} />);
  await user.press(await screen.findByRole("button", { name: "Delete" }));

  await user.press(screen.getByRole("button", { name: "Undo" }));

  expect(onUndo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText("Deleted")).not.toBeOnTheScreen();
});
