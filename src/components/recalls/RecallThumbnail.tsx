import automobile from "@iconify-icons/fluent-emoji-flat/automobile";
import babyBottle from "@iconify-icons/fluent-emoji-flat/baby-bottle";
import electricPlug from "@iconify-icons/fluent-emoji-flat/electric-plug";
import house from "@iconify-icons/fluent-emoji-flat/house";
import lotionBottle from "@iconify-icons/fluent-emoji-flat/lotion-bottle";
import parcel from "@iconify-icons/fluent-emoji-flat/package";
import potOfFood from "@iconify-icons/fluent-emoji-flat/pot-of-food";
import soap from "@iconify-icons/fluent-emoji-flat/soap";
import soccerBall from "@iconify-icons/fluent-emoji-flat/soccer-ball";
import tShirt from "@iconify-icons/fluent-emoji-flat/t-shirt";
import teddyBear from "@iconify-icons/fluent-emoji-flat/teddy-bear";

import { isProviderUrl } from "@api/httpClient";
import type { ColorName } from "@constants/theme";
import { identifyName } from "@domain/catalog/identifyName";
import type { RecallSummary } from "@domain/recalls/recall";
import type { RecallCategory } from "@domain/recalls/recallVocabulary";

import { getFoodIllustration } from "../food/getFoodIllustration";
import type { IllustrationSource } from "../media/Illustration";
import { Thumbnail } from "../media/Thumbnail";

const CATEGORY_ILLUSTRATIONS: Record<RecallCategory, IllustrationSource> = {
  food: potOfFood,
  toys: teddyBear,
  cosmetics: lotionBottle,
  automotive: automobile,
  children: babyBottle,
  hygiene: soap,
  home: house,
  electrical: electricPlug,
  clothing: tShirt,
  sports: soccerBall,
  other: parcel,
};

/** A title names its food first, and may go on to list many others. */
const LEADING_WORD_COUNTS = [5, 1];

export function findRecallPhotoUrl({ imageUrl }: RecallSummary): string | null {
  return imageUrl !== null && isProviderUrl(imageUrl) ? imageUrl : null;
}

function selectIllustration({ category, title }: RecallSummary): IllustrationSource {
  if (category !== "food") return CATEGORY_ILLUSTRATIONS[category];
  const foodId = LEADING_WORD_COUNTS.map(
    (wordCount) => identifyName(title.split(" ", wordCount).join(" "), "fr").foodId,
  ).find(Boolean);
  return foodId ? getFoodIllustration(foodId) : CATEGORY_ILLUSTRATIONS.food;
}

type RecallThumbnailProps = { recall: RecallSummary; size?: number; background?: ColorName };

export function RecallThumbnail({ recall, ...props }: RecallThumbnailProps) {
  return (
    <Thumbnail
      {...props}
      illustration={selectIllustration(recall)}
      photoUri={findRecallPhotoUrl(recall)}
    />
  );
}
