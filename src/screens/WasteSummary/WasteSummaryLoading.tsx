import { Skeleton, SkeletonBlock } from "@components/feedback/Skeleton";
import { RADII } from "@constants/theme";

export function WasteSummaryLoading() {
  return (
    <Skeleton>
      <SkeletonBlock height={188} radius={RADII.card} />
      <SkeletonBlock height={20} width={150} />
      <SkeletonBlock height={250} radius={RADII.card} />
      <SkeletonBlock height={20} width={180} />
      <SkeletonBlock height={128} radius={RADII.card} />
    </Skeleton>
  );
}
