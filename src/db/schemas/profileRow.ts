import { z } from "zod";

import { DIETS, LANGUAGES, PROFILE_ALLERGEN_IDS } from "@data/vocabulary";
import {
  AD_CONSENTS,
  MAX_WARN_DAYS,
  MIN_WARN_DAYS,
  THEME_PREFERENCES,
  type Profile,
} from "@domain/profile/profile";

import { booleanColumnSchema, createJsonColumnSchema } from "./columns";

export const profileRowSchema = z
  .object({
    language: z.enum(LANGUAGES),
    allergens: createJsonColumnSchema(z.array(z.enum(PROFILE_ALLERGEN_IDS))),
    diet: z.enum(DIETS),
    warn_days: z.int().min(MIN_WARN_DAYS).max(MAX_WARN_DAYS),
    notifications_on: booleanColumnSchema,
    ad_consent: z.enum(AD_CONSENTS),
    theme: z.enum(THEME_PREFERENCES),
    currency: z.string().regex(/^[A-Z]{3}$/),
    has_completed_first_run: booleanColumnSchema,
  })
  .transform((row): Profile => ({
    language: row.language,
    allergens: row.allergens,
    diet: row.diet,
    warnDays: row.warn_days,
    notificationsOn: row.notifications_on,
    adConsent: row.ad_consent,
    theme: row.theme,
    currency: row.currency,
    hasCompletedFirstRun: row.has_completed_first_run,
  }));
