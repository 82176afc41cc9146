import camera from "@iconify-icons/fluent-emoji-flat/camera";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { Button } from "@components/buttons/Button";
import { EmptyState } from "@components/feedback/EmptyState";
import { Notice } from "@components/feedback/Notice";
import { SPACING } from "@constants/theme";
import { useServices } from "@contexts/ServicesContext";
import { useIsCompactLayout } from "@hooks/useIsCompactLayout";

import { BarcodeEntryForm } from "./BarcodeEntryForm";

/** Keeps the error line and the button under the field above the keyboard. */
const KEYBOARD_CLEARANCE = 120;

type CameraUnavailableProps = {
  reason: "requestable" | "blocked" | "failed";
  /** Replaces the illustration with a notice, to leave room for the form. */
  isShort: boolean;
  onRetry: () => void;
  onBarcode: (barcode: string) => void;
};

export function CameraUnavailable({ reason, isShort, onRetry, onBarcode }: CameraUnavailableProps) {
  const { t } = useTranslation();
  const { links } = useServices();
  const isCompact = useIsCompactLayout();
  const title = t(`scanner.camera.${reason}.title`);
  const message = t(`scanner.camera.${reason}.message`);
  const action = (
    <Button
      variant="secondary"
      size={isShort ? "small" : "regular"}
      label={t(`scanner.camera.${reason}.action`)}
      onPress={reason === "blocked" ? () => void links.openSystemSettings() : onRetry}
    />
  );

  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {isShort || isCompact ? (
        <Notice tone="neutral" icon="camera-off-outline" title={title} message={message}>
          {action}
        </Notice>
      ) : (
        <EmptyState illustration={camera} title={title} message={message}>
          {action}
        </EmptyState>
      )}
      <BarcodeEntryForm isLabelHidden={isShort} onBarcode={onBarcode} />
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg, paddingTop: 0 },
});
