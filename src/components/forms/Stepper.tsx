import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { IconButton } from "../buttons/IconButton";
import { Row } from "../layout/Flex";
import { LiveText } from "../typography/LiveText";

type StepperFrameProps = {
  label: string;
  /** The value between the buttons: text, or an input. */
  children: ReactNode;
  canDecrease: boolean;
  canIncrease: boolean;
  onStep: (direction: -1 | 1) => void;
};

export function StepperFrame({
  label,
  children,
  canDecrease,
  canIncrease,
  onStep,
}: StepperFrameProps) {
  const { t } = useTranslation();
  return (
    <Row gap="xs">
      <IconButton
        variant="muted"
        icon="minus"
        label={t("common.actions.decrease", { label })}
        isDisabled={!canDecrease}
        onPress={() => onStep(-1)}
      />
      {children}
      <IconButton
        variant="muted"
        icon="plus"
        label={t("common.actions.increase", { label })}
        isDisabled={!canIncrease}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}

type StepperProps = {
  label: string;
  value: number;
  minimum: number;
  maximum: number;
  onChange: (value: number) => void;
};

/** Steps an integer by one. */
export function Stepper({ label, value, minimum, maximum, onChange }: StepperProps) {
  return (
    <StepperFrame
      label={label}
      canDecrease={value > minimum}
      canIncrease={value < maximum}
      onStep={(direction) => onChange(value + direction)}
    >
      <LiveText variant="section" align="center" isTabular style={styles.value}>
        {value}
      </LiveText>
    </StepperFrame>
  );
}

const styles = StyleSheet.create({ value: { minWidth: 32 } });
