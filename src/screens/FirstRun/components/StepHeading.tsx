import { Row } from "@components/layout/Flex";
import type { IllustrationSource } from "@components/media/Illustration";
import { Thumbnail } from "@components/media/Thumbnail";
import { Text } from "@components/typography/Text";
import { useIsCompactLayout } from "@hooks/useIsCompactLayout";

type StepHeadingProps = { illustration: IllustrationSource; title: string };

export function StepHeading({ illustration, title }: StepHeadingProps) {
  const isCompact = useIsCompactLayout();
  return (
    <Row gap="lg">
      {isCompact ? null : (
        <Thumbnail illustration={illustration} size={72} background="primaryTint" />
      )}
      <Text role="heading" variant="heading">
        {title}
      </Text>
    </Row>
  );
}
