import type { PermissionStatus } from "@services/permission";
import { useSyncExternalStore } from "react";
import { ScrollView, StyleSheet, Text } from "react-native";

import { MENU_COLORS, MenuChoice, MenuSection, MenuTaskButton } from "./MenuControls";
import { TimeSections } from "./TimeSections";
import type { DevEnvironment } from "../createDevEnvironment";
import type { DevSettings } from "../devSettings";
import { SCANNER_SAMPLES } from "../providers/sampleProducts";

const PERMISSION_OPTIONS: [string, PermissionStatus | null][] = [
  ["System", null],
  ["Not asked", "requestable"],
  ["Denied", "blocked"],
];

type DevMenuProps = {
  environment: DevEnvironment;
  /** Called after an action whose result the menu would cover. */
  onRequestClose?: () => void;
};

export function DevMenu({ environment, onRequestClose }: DevMenuProps) {
  const settings = useSyncExternalStore(environment.settings.subscribe, environment.settings.get);
  const updateSettings = environment.settings.update;

  // The app reads a permission again when it returns from the system settings.
  function updatePermission(changedSettings: Partial<DevSettings>) {
    updateSettings(changedSettings);
    environment.services.appState.simulateForeground();
  }

  async function scanSample(barcode: string) {
    await environment.scanBarcode(barcode);
    onRequestClose?.();
  }

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Text role="heading" style={styles.title}>
        Dev menu
      </Text>
      <MenuSection title="Sample data">
        <MenuTaskButton label="Load a kitchen" run={environment.loadSampleData} />
        <MenuTaskButton label="Publish the fixed recall" run={environment.publishFixedRecall} />
      </MenuSection>
      <MenuSection title="Scan a barcode">
        {SCANNER_SAMPLES.map(({ barcode, label }) => (
          <MenuTaskButton key={barcode} label={label} run={() => scanSample(barcode)} />
        ))}
      </MenuSection>
      <MenuChoice
        title="Network"
        options={[
          ["Online", false],
          ["Offline", true],
        ]}
        value={settings.isOffline}
        onChange={(isOffline) => updateSettings({ isOffline })}
      />
      <MenuChoice<DevSettings["providerMode"]>
        title="Product and recall providers"
        options={[
          ["Sample", "sample"],
          ["Slow", "slow"],
          ["Failing", "failing"],
          ["Live", "live"],
        ]}
        value={settings.providerMode}
        onChange={(providerMode) => updateSettings({ providerMode })}
      />
      <MenuChoice
        title="Camera permission"
        options={PERMISSION_OPTIONS}
        value={settings.cameraPermission}
        onChange={(cameraPermission) => updatePermission({ cameraPermission })}
      />
      <MenuChoice
        title="Notification permission"
        options={PERMISSION_OPTIONS}
        value={settings.notificationPermission}
        onChange={(notificationPermission) => updatePermission({ notificationPermission })}
      />
      <MenuChoice<DevSettings["adProvider"]>
        title="Ad provider"
        options={[
          ["Fake", "fake"],
          ["Production", "house"],
        ]}
        value={settings.adProvider}
        onChange={(adProvider) => updateSettings({ adProvider })}
      />
      <TimeSections services={environment.services} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { padding: 20, gap: 18 },
  title: { color: MENU_COLORS.text, fontSize: 20, fontWeight: "700" },
});
