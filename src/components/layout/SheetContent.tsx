import { useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, ScrollView, StyleSheet, TextInput, type View } from "react-native";

import { SPACING } from "@constants/theme";
import { useIsCompactLayout } from "@hooks/useIsCompactLayout";

import { Column, Row } from "./Flex";
import { useCloseSheet } from "./Sheet";
import { SheetFrame } from "./SheetFrame";
import { Button } from "../buttons/Button";
import { ButtonRow } from "../buttons/ButtonRow";
import { IconButton } from "../buttons/IconButton";
import { Text } from "../typography/Text";

/** Leaves room for a field's label above the focused input. */
const FOCUSED_INPUT_MARGIN = 40;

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
  const scrollViewRef = useRef<ScrollView>(null);
  const bodyRef = useRef<View>(null);

  function requestClose() {
    if (isLocked) return;
    Keyboard.dismiss();
    if (hasUnsavedChanges) setIsConfirmingClose(true);
    else closeSheet();
  }

  // The keyboard shrinks the body, which can leave the focused input outside it.
  function scrollToFocusedInput() {
    if (!Keyboard.isVisible() || !bodyRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(bodyRef.current, (_left, top) =>
      scrollViewRef.current?.scrollTo({ y: Math.max(0, top - FOCUSED_INPUT_MARGIN) }),
    );
  }

  const closeConfirmation = (
    <>
      <Text role="alert" variant="bodyStrong" align="center">
        {t("common.unsavedChanges.title")}
      </Text>
      <ButtonRow>
        <Button
          variant="dangerSecondary"
          label={t("common.unsavedChanges.discard")}
          onPress={closeSheet}
        />
        <Button
          label={t("common.unsavedChanges.keepEditing")}
          onPress={() => setIsConfirmingClose(false)}
        />
      </ButtonRow>
    </>
  );

  return (
    <SheetFrame
      label={title}
      canDragToClose={!hasUnsavedChanges && !isLocked}
      onRequestClose={requestClose}
    >
      <Row gap="md" style={styles.header}>
        {isCompact ? null : leading}
        <Column isFlexible>
          <Text role="heading" variant="section" numberOfLines={3} maxFontSizeMultiplier={1.3}>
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
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        onLayout={scrollToFocusedInput}
        style={styles.scrollView}
      >
        <Column ref={bodyRef} collapsable={false} gap="md" style={styles.body}>
          {children}
        </Column>
      </ScrollView>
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
  body: { paddingHorizontal: SPACING.lg },
  footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
