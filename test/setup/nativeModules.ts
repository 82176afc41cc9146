import "react-native-gesture-handler/jestSetup";

import { configure } from "@testing-library/react-native";

jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);

// The CommonJS build logs a false worklet error; Metro also bundles the source file.
jest.mock("react-native-gesture-handler/ReanimatedSwipeable", () =>
  require("react-native-gesture-handler/src/components/ReanimatedSwipeable"),
);

// The sheet itself is real; its scrollables need a native view handle, which Jest does not have.
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...jest.requireActual("@gorhom/bottom-sheet"),
  BottomSheetFlatList: require("react-native").FlatList,
  BottomSheetScrollView: require("react-native").ScrollView,
}));

// Jest has no layout pass. These sizes make FlashList render its first 30 or so rows.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const viewport = { x: 0, y: 0, width: 390, height: 1800 };
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 64 }),
  };
});

configure({ asyncUtilTimeout: 10_000 });

// Queries, subscriptions and timers update the tree on their own schedule, as on a phone, so
// React must not expect every update inside `act`. Tests wait with `findBy*` and `waitFor`.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});
