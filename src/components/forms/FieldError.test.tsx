import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { VALIDATION_CODES } from "@domain/input/fieldSchemas";
import { i18n } from "@i18n/i18n";
import { renderInSurface } from "@test/helpers/renderInSurface";

import { FieldError } from "./FieldError";

it("translates a validation code", async () => {
  const [code] = VALIDATION_CODES;
  renderInSurface(<FieldError error={code} />);

  expect(await screen.findByRole("alert")).toHaveTextContent(i18n.t(`validation.${code}`));
});

it("shows any other text as given", async () => {
  renderInSurface(<FieldError error="This store already exists" />);

  expect(await screen.findByRole("alert")).toHaveTextContent("This store already exists");
});

it("is announced to VoiceOver when it appears", async () => {
  renderInSurface(<FieldError error="Check the last digit" />);
  await screen.findByRole("alert");

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    "Check the last digit",
    { queue: true },
  );
});
