import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { use, useState, type ReactNode } from "react";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTheme } from "@contexts/ThemeContext";

import { ActionBar } from "./ActionBar";
import { Column } from "./Flex";
import { BodyInsetContext } from "./useScrollEndPadding";
import { useSnackbarOffset } from "../feedback/useSnackbarOffset";

const TAB_BAR_AND_FLOATING_ACTION_HEIGHT = 128;

type ScreenProps = {
  header?: ReactNode;
  /** Without a `footer`, it extends under the home indicator: end it with a scrolling body. */
  children: ReactNode;
  /** The main actions, on a bar that stays above the home indicator and the keyboard. */
  footer?: ReactNode;
};

/** The page of every screen: background, safe areas and keyboard avoidance. */
export function Screen({ header, children, footer }: ScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const [footerHeight, setFooterHeight] = useState(0);
  const barHeight = insets.bottom + (isAboveTabBar ? TAB_BAR_AND_FLOATING_ACTION_HEIGHT : 0);
  useSnackbarOffset(footer ? footerHeight : barHeight);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, which the content already pads for.
      keyboardVerticalOffset={-bottomInset}
      style={{ flex: 1, paddingTop: insets.top, backgroundColor: colors.background }}
    >
      {header}
      <Column isFlexible>
        <BodyInsetContext value={footer ? 0 : bottomInset}>{children}</BodyInsetContext>
      </Column>
      {footer ? (
        <ActionBar bottomInset={bottomInset} onHeightChange={setFooterHeight}>
          {footer}
        </ActionBar>
      ) : null}
    </KeyboardAvoidingView>
  );
}
