import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm, useFormState, useWatch } from "react-hook-form";
import { match } from "ts-pattern";
import { z } from "zod";

import { useProfile } from "@contexts/ProfileContext";
import { UNITS, type Language } from "@data/vocabulary";
import {
  createQuantityFieldSchema,
  nameFieldSchema,
  optionalTextFieldSchema,
} from "@domain/input/fieldSchemas";
import { reviseDraft, type StockChoices } from "@domain/stock/revision";
import { hasPlaceholderName, type StockDraft } from "@domain/stock/stockItem";
import { createStockDraft, createTypedSubject, getAddedDate } from "@domain/stock/suggestion";
import { useStockHistoryQuery } from "@hooks/stock";
import { useFormatters } from "@hooks/useFormatters";
import { useToday } from "@hooks/useToday";

import type { StockEditorTarget } from "./StockEditorTarget";

/** A blank name becomes `placeholderName`, which is empty unless a barcode stands in for it. */
function createFormSchema(language: Language, placeholderName: string) {
  return z.object({
    name: z
      .string()
      .transform((text) => text.trim() || placeholderName)
      .pipe(nameFieldSchema),
    brand: optionalTextFieldSchema,
    lot: optionalTextFieldSchema,
    quantity: createQuantityFieldSchema(language),
    unit: z.enum(UNITS),
  });
}

function getExistingDraft(target: StockEditorTarget): StockDraft | null {
  return match(target)
    .with({ kind: "add" }, () => null)
    .with({ kind: "edit" }, ({ item }) => item)
    .with({ kind: "draft" }, ({ draft }) => draft)
    .exhaustive();
}

export type StockForm = ReturnType<typeof useStockForm>;

/**
 * Typed fields live in the form, and tapped ones in `choices`. `draft` is derived from both on
 * every render, so a suggestion follows the name and the location until the user overrides it.
 */
export function useStockForm(target: StockEditorTarget) {
  const { language } = useProfile();
  const { formatDecimalInput } = useFormatters();
  const today = useToday();
  const addTarget = target.kind === "add" ? target : null;
  const existingDraft = getExistingDraft(target);
  const knownSubject = existingDraft ?? addTarget?.subject;
  const placeholderName = knownSubject && hasPlaceholderName(knownSubject) ? knownSubject.name : "";

  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(createFormSchema(language, placeholderName)),
    defaultValues: {
      name: placeholderName ? "" : (knownSubject?.name ?? addTarget?.name ?? ""),
      brand: knownSubject?.brand ?? "",
      lot: existingDraft?.lot ?? "",
      quantity: formatDecimalInput(existingDraft?.quantity ?? "1"),
      unit: existingDraft?.unit ?? "pcs",
    },
  });
  const { isDirty, errors } = useFormState({ control });
  const typedName = useWatch({ control, name: "name" }).trim();
  const [choices, setChoices] = useState<StockChoices>({});

  const name = typedName || placeholderName;
  const subject = knownSubject ?? createTypedSubject(name, language, addTarget?.location);
  const { data } = useStockHistoryQuery(subject);
  const history = data?.history ?? [];
  const baseDraft = existingDraft ?? createStockDraft(subject, history, today);
  const addedDate = target.kind === "edit" ? getAddedDate(target.item) : null;
  const draft = reviseDraft(baseDraft, { ...choices, name }, { history, addedDate, today });

  return {
    control,
    errors,
    typedName,
    baseDraft,
    draft,
    /** The same product's items that are already in stock. */
    stockedItems: data?.activeItems ?? [],
    hasChanges: isDirty || Object.keys(choices).length > 0,
    applyChoices: (changes: StockChoices) => setChoices({ ...choices, ...changes }),
    setName: (text: string) => setValue("name", text, { shouldDirty: true, shouldValidate: true }),
    /** Validates the typed fields, then passes the complete draft to `onValid`. */
    submitDraft: (onValid: (draft: StockDraft) => unknown) =>
      handleSubmit((values) => onValid({ ...draft, ...values }))(),
  };
}
