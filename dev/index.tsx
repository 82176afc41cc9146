/* eslint-disable @typescript-eslint/no-require-imports -- each branch must load on its platform only */
import { Platform } from "react-native";

if (Platform.OS === "web") {
  require("./browser/main");
} else {
  require("./phone/main");
}
