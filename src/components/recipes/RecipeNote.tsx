import { Row } from "../layout/Flex";
import { Icon, type IconName } from "../media/Icon";
import { Text } from "../typography/Text";

/** One quiet line of information with its icon, such as a duration or the translation marker. */
export function RecipeNote({ icon, text }: { icon: IconName; text: string }) {
  return (
    <Row gap="xs">
      <Icon name={icon} size={16} color="textSecondary" />
      <Text variant="secondary" color="textSecondary">
        {text}
      </Text>
    </Row>
  );
}
