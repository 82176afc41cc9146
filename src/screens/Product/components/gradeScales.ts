import type { TFunction } from "i18next";

import {
  ECO_GRADES,
  NOVA_GROUPS,
  NUTRI_GRADES,
  type ProductFacts,
} from "@domain/product/productFacts";

/** The same in both themes, as on the pack. Each has a 4.5:1 contrast with `GRADE_TEXT_COLOR`. */
const DARK_GREEN = "#3FA66B";
const LIGHT_GREEN = "#8DC63F";
const YELLOW = "#F7C948";
const ORANGE = "#F29B38";
const RED = "#EE6A4E";

export const GRADE_TEXT_COLOR = "#101512";

export type GradeScale = {
  id: "nutrition" | "environment" | "processing";
  /** From best to worst. */
  colors: string[];
  /** `null` if the product is not rated. */
  grade: { index: number; symbol: string; description: string } | null;
};

export function getGradeScales(
  { nutriGrade, ecoGrade, novaGroup }: ProductFacts,
  t: TFunction,
): GradeScale[] {
  return [
    {
      id: "nutrition",
      colors: [DARK_GREEN, LIGHT_GREEN, YELLOW, ORANGE, RED],
      grade: nutriGrade && {
        index: NUTRI_GRADES.indexOf(nutriGrade),
        symbol: nutriGrade.toUpperCase(),
        description: t(`product.grades.nutrition.values.${nutriGrade}`),
      },
    },
    {
      id: "environment",
      colors: [DARK_GREEN, DARK_GREEN, LIGHT_GREEN, YELLOW, ORANGE, RED, RED],
      grade: ecoGrade && {
        index: ECO_GRADES.indexOf(ecoGrade),
        symbol: ecoGrade === "a-plus" ? "A+" : ecoGrade.toUpperCase(),
        description: t(`product.grades.environment.values.${ecoGrade}`),
      },
    },
    {
      id: "processing",
      colors: [DARK_GREEN, YELLOW, ORANGE, RED],
      grade: novaGroup && {
        index: NOVA_GROUPS.indexOf(novaGroup),
        symbol: String(novaGroup),
        description: t(`product.grades.processing.values.${novaGroup}`),
      },
    },
  ];
}
