import { match } from "ts-pattern";

import { Screen } from "@components/layout/Screen";
import { StackHeader } from "@components/layout/StackHeader";
import { RecipesError } from "@components/recipes/RecipesError";
import { useRecipeDetailQuery } from "@hooks/recipes";
import type { RootScreenProps } from "@navigation/routes";

import { RecipeDetailContent } from "./RecipeDetailContent";
import { RecipeDetailLoading } from "./RecipeDetailLoading";
import { RecipeDetailUnavailable } from "./RecipeDetailUnavailable";

export function RecipeDetailScreen({ route }: RootScreenProps<"RecipeDetail">) {
  const { data, isError, refetch } = useRecipeDetailQuery(route.params.recipeId);
  if (data && !isError) return <RecipeDetailContent key={data.recipe.id} detail={data} />;
  return (
    <Screen header={<StackHeader />}>
      {match({ data, isError })
        .with({ isError: true }, () => <RecipesError onRetry={() => void refetch()} />)
        .with({ data: null }, () => <RecipeDetailUnavailable />)
        .otherwise(() => (
          <RecipeDetailLoading />
        ))}
    </Screen>
  );
}
