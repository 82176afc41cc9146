import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import type { DatePickerProps } from "./DatePickerProps";
import { SystemDatePicker } from "./SystemDatePicker";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

beforeEach(() => jest.clearAllMocks());

function createProps(): DatePickerProps {
  return {
    value: "2027-01-11",
    maximumDate: "2027-01-20",
    label: "Best before",
    language: "fr",
    colorScheme: "dark",
    accentColor: "#5BCB95",
    onSelect: jest.fn(),
    onDismiss: jest.fn(),
  };
}

function getNativeOptions() {
  return Platform.OS === "android"
    ? jest.mocked(DateTimePickerAndroid.open).mock.calls[0]![0]
    : screen.root.props;
}

it("opens at local noon on value", () => {
  render(<SystemDatePicker {...createProps()} />);

  expect(getNativeOptions().value).toEqual(new Date(2027, 0, 11, 12));
});

it("allows the whole of maximumDate", () => {
  render(<SystemDatePicker {...createProps()} />);

  expect(getNativeOptions().maximumDate).toEqual(new Date(2027, 0, 20, 23, 59, 59, 999));
});

it("reports the local day of the selected instant to the latest onSelect", () => {
  const latestProps = createProps();
  render(<SystemDatePicker {...createProps()} />);
  screen.rerender(<SystemDatePicker {...latestProps} />);

  getNativeOptions().onValueChange({}, new Date(2027, 0, 15, 0, 30));

  expect(latestProps.onSelect).toHaveBeenCalledWith("2027-01-15");
});

if (Platform.OS === "android") {
  it("opens the dialog once although its callbacks change", () => {
    render(<SystemDatePicker {...createProps()} />);

    screen.rerender(<SystemDatePicker {...createProps()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it.each(["onDismiss", "onError"])("is dismissed by the dialog's %s", (callbackName) => {
    const props = createProps();
    render(<SystemDatePicker {...props} />);

    getNativeOptions()[callbackName]();

    expect(props.onDismiss).toHaveBeenCalledTimes(1);
  });

  it("closes the dialog when it unmounts", () => {
    render(<SystemDatePicker {...createProps()} />);

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith("date");
  });
} else {
  it("shows an inline calendar in the app's language and theme", () => {
    render(<SystemDatePicker {...createProps()} />);

    expect(getNativeOptions()).toMatchObject({
      display: "inline",
      locale: "fr",
      themeVariant: "dark",
    });
  });
}
