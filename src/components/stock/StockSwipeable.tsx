import { useLayoutEffect, useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Swipeable, {
  SwipeDirection,
  type SwipeableMethods,
} from "react-native-gesture-handler/ReanimatedSwipeable";

import { SPACING, TONES } from "@constants/theme";
import { useTheme } from "@contexts/ThemeContext";
import type { StockItem } from "@domain/stock/stockItem";
import type { StockActions } from "@hooks/useStockActions";

import { Column } from "../layout/Flex";
import { Icon } from "../media/Icon";
import { Text } from "../typography/Text";

const COMMIT_DISTANCE = 110;
/** The default spring takes about a second to settle, and the action waits for it. */
const SPRING = { mass: 1, damping: 30, stiffness: 600 };

const PANES = {
  consume: { icon: "check", tone: TONES.primarySolid, align: "flex-start" },
  discard: { icon: "trash-can-outline", tone: TONES.dangerSolid, align: "flex-end" },
} as const;

function ActionPane({ action }: { action: keyof typeof PANES }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { icon, tone, align } = PANES[action];
  return (
    <View
      aria-hidden
      style={[styles.pane, { alignItems: align, backgroundColor: colors[tone.background] }]}
    >
      <Column align="center">
        <Icon name={icon} size={22} color={tone.foreground} />
        <Text variant="badge" color={tone.foreground}>
          {t(`stock.actions.${action}`)}
        </Text>
      </Column>
    </View>
  );
}

type StockSwipeableProps = {
  item: StockItem;
  actions: StockActions;
  children: ReactNode;
  onSwipingChange: (isSwiping: boolean) => void;
};

/** One swipe to the right consumes the item, and one to the left discards it. */
export function StockSwipeable({ item, actions, children, onSwipingChange }: StockSwipeableProps) {
  const { colors } = useTheme();
  const swipeableRef = useRef<SwipeableMethods>(null);

  // A recycled row must not inherit the open position of the item that it showed before.
  useLayoutEffect(() => swipeableRef.current?.reset(), [item.id]);

  function commitSwipe(direction: SwipeDirection) {
    const applyAction = direction === SwipeDirection.RIGHT ? actions.consume : actions.discard;
    applyAction(item, { onError: () => swipeableRef.current?.close() });
  }

  return (
    <Swipeable
      ref={swipeableRef}
      leftThreshold={COMMIT_DISTANCE}
      rightThreshold={COMMIT_DISTANCE}
      overshootLeft={false}
      overshootRight={false}
      animationOptions={SPRING}
      childrenContainerStyle={{ backgroundColor: colors.card }}
      renderLeftActions={() => <ActionPane action="consume" />}
      renderRightActions={() => <ActionPane action="discard" />}
      onSwipeableOpenStartDrag={() => onSwipingChange(true)}
      onSwipeableClose={() => onSwipingChange(false)}
      onSwipeableOpen={commitSwipe}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, justifyContent: "center", paddingHorizontal: SPACING.xl },
});
