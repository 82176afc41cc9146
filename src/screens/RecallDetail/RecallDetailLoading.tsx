import { Skeleton, SkeletonBlock } from "@components/feedback/Skeleton";
import { Column, Row } from "@components/layout/Flex";
import { RADII } from "@constants/theme";

export function RecallDetailLoading() {
  return (
    <Skeleton>
      <Row gap="lg">
        <SkeletonBlock height={88} width={88} radius={RADII.card} />
        <Column isFlexible gap="sm">
          <SkeletonBlock height={22} width="85%" />
          <SkeletonBlock height={14} width="50%" />
        </Column>
      </Row>
      <SkeletonBlock height={120} radius={RADII.card} />
      <SkeletonBlock height={160} radius={RADII.card} />
    </Skeleton>
  );
}
