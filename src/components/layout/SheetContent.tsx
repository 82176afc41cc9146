import { useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, type Text as NativeText } from "react-native";
import { KeyboardController } from "react-native-keyboard-controller";

import { SPACING } from "@constants/theme";
import { useIsCompactLayout } from "@hooks/useIsCompactLayout";

import { Column, Row } from "./Flex";
import { focusAccessibilityElement } from "./focusAccessibilityElement";
import { FormScrollView } from "./FormScrollView";
import { useCloseSheet } from "./Sheet";
import { SheetFrame } from "./SheetFrame";
import { IconButton } from "../buttons/IconButton";
import { DiscardButtons } from "../feedback/DiscardButtons";
import { LiveText } from "../typography/LiveText";
import { Text } from "../typography/Text";

type SheetContentProps = {
  title: string;
  subtitle?: string | null;
  /** A thumbnail before the title. */
  leading?: ReactNode;
  /** The scrolling body. */
  children?: ReactNode;
  /** The main actions, which stay in view. */
  footer?: ReactNode;
  /** Asks before the user closes the sheet. */
  hasUnsavedChanges?: boolean;
  /** The user cannot close the sheet, as during a restore. */
  isLocked?: boolean;
};

export function SheetContent({
  title,
  subtitle,
  leading,
  children,
  footer,
  hasUnsavedChanges = false,
  isLocked = false,
}: SheetContentProps) {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const isCompact = useIsCompactLayout();
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const titleRef = useRef<NativeText>(null);

  function requestClose() {
    if (isLocked) return;
    Keyboard.dismiss();
    if (hasUnsavedChanges) setIsConfirmingClose(true);
    else closeSheet();
  }

  // A screen reader would stay on the control that opened the sheet, unless an input took focus.
  function focusTitle() {
    if (titleRef.current && !KeyboardController.isVisible())
      focusAccessibilityElement(titleRef.current);
  }

  const closeConfirmation = (
    <>
      <LiveText role="alert" variant="bodyStrong" align="center">
        {t("common.unsavedChanges.title")}
      </LiveText>
      <DiscardButtons onDiscard={closeSheet} onKeepEditing={() => setIsConfirmingClose(false)} />
    </>
  );

  return (
    <SheetFrame
      label={title}
      canDragToClose={!hasUnsavedChanges && !isLocked}
      onRequestClose={requestClose}
      onOpen={focusTitle}
    >
      <Row gap="md" style={styles.header}>
        {isCompact ? null : leading}
        <Column isFlexible>
          <Text
            ref={titleRef}
            role="heading"
            variant="section"
            numberOfLines={3}
            maxFontSizeMultiplier={1.3}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="secondary" color="textSecondary" maxFontSizeMultiplier={1.3}>
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {isLocked ? null : (
          <IconButton icon="close" label={t("common.actions.close")} onPress={requestClose} />
        )}
      </Row>
      <FormScrollView style={styles.scrollView} contentContainerStyle={styles.body}>
        {children}
      </FormScrollView>
      {footer || isConfirmingClose ? (
        <Column gap="sm" style={styles.footer}>
          {isConfirmingClose ? closeConfirmation : footer}
        </Column>
      ) : null}
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  scrollView: { flexGrow: 0 },
  body: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
