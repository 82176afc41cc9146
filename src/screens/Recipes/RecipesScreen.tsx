import { match, P } from "ts-pattern";

import { Screen } from "@components/layout/Screen";
import { RecipesError } from "@components/recipes/RecipesError";
import { useRecipeSuggestionsQuery } from "@hooks/recipes";

import { RecipesHeader } from "./components/RecipesHeader";
import { RecipesContent } from "./RecipesContent";
import { RecipesLoading } from "./RecipesLoading";

export function RecipesScreen() {
  const { data, isError, refetch } = useRecipeSuggestionsQuery();
  const retry = () => void refetch();
  return (
    <Screen header={<RecipesHeader />}>
      {match({ data, isError })
        .with({ isError: true }, () => <RecipesError onRetry={retry} />)
        .with({ data: P.nonNullable }, ({ data }) => (
          <RecipesContent suggestions={data} onRetry={retry} />
        ))
        .otherwise(() => (
          <RecipesLoading />
        ))}
    </Screen>
  );
}
