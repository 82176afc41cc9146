import type { AdProvider } from "@services/ads/AdProvider";
import { StyleSheet, Text, View } from "react-native";

/** A banner of the standard mobile height that says which kind of ad was requested. */
export const fakeAdProvider: AdProvider = {
  showBanner: (personalised) => (
    <View style={styles.banner}>
      <Text style={styles.title}>Sample ad</Text>
      <Text style={styles.detail}>{personalised ? "Personalised" : "Non-personalised"}</Text>
    </View>
  ),
};

const styles = StyleSheet.create({
  banner: {
    minHeight: 64,
    padding: 8,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 16,
    backgroundColor: "#37474F",
  },
  title: { color: "#FFFFFF", fontSize: 16, fontWeight: "600" },
  detail: { color: "#CFD8DC", fontSize: 13 },
});
