import { Skeleton, SkeletonBlock } from "@components/feedback/Skeleton";
import { RADII } from "@constants/theme";

export function OverdueReviewLoading() {
  return (
    <Skeleton>
      <SkeletonBlock height={8} />
      <SkeletonBlock height={340} radius={RADII.card} />
      <SkeletonBlock height={84} radius={RADII.card} />
    </Skeleton>
  );
}
