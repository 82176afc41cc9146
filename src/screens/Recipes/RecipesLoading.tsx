import { Skeleton, SkeletonBlock } from "@components/feedback/Skeleton";
import { Card } from "@components/layout/Card";

const TITLE_WIDTHS = ["60%", "75%", "50%"] as const;

export function RecipesLoading() {
  return (
    <Skeleton>
      {TITLE_WIDTHS.map((width) => (
        <Card key={width} gap="md">
          <SkeletonBlock height={108} />
          <SkeletonBlock height={18} width={width} />
          <SkeletonBlock height={14} width="40%" />
        </Card>
      ))}
    </Skeleton>
  );
}
