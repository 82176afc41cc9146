import { Row } from "../layout/Flex";
import { Icon, type IconName } from "../media/Icon";
import { Text } from "../typography/Text";

type RecipeNoteProps = { icon: IconName; text: string; maxFontSizeMultiplier?: number };

/** One quiet line of information with its icon, such as a duration or the translation marker. */
export function RecipeNote({ icon, text, maxFontSizeMultiplier }: RecipeNoteProps) {
  return (
    <Row gap="xs">
      <Icon name={icon} size={16} color="textSecondary" />
      <Text variant="secondary" color="textSecondary" maxFontSizeMultiplier={maxFontSizeMultiplier}>
        {text}
      </Text>
    </Row>
  );
}
