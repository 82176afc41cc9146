import { Skeleton, SkeletonBlock } from "@components/feedback/Skeleton";
import { RADII } from "@constants/theme";

export function PricesLoading() {
  return (
    <Skeleton>
      <SkeletonBlock height={56} width="70%" />
      <SkeletonBlock height={290} radius={RADII.card} />
      <SkeletonBlock height={128} radius={RADII.card} />
    </Skeleton>
  );
}
