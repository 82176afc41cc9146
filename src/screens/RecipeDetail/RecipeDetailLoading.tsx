import { Skeleton, SkeletonBlock } from "@components/feedback/Skeleton";
import { RADII } from "@constants/theme";

export function RecipeDetailLoading() {
  return (
    <Skeleton>
      <SkeletonBlock height={148} radius={RADII.card} />
      <SkeletonBlock height={26} width="70%" />
      <SkeletonBlock height={16} width="40%" />
      <SkeletonBlock height={280} radius={RADII.card} />
    </Skeleton>
  );
}
