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
import type { StockDraft } from "@domain/stock/stockItem";
import { createStockDraft, createTypedSubject, getAddedDate } from "@domain/stock/suggestion";
import { useStockHistoryQuery } from "@hooks/stock";
import { useFormatters } from "@hooks/useFormatters";
import { useToday } from "@hooks/useToday";

import type { StockEditorTarget } from "./StockEditorTarget";

function createFormSchema(language: Language) {
  return z.object({
    name: nameFieldSchema,
    brand: optionalTextFieldSchema,
    lot: optionalTextFieldSchema,
    quantity: createQuantityFieldSchema(language),
    unit: z.enum(UNITS),
  });
}

function getInitialValues(target: StockEditorTarget) {
  return match(target)
    .returnType<Partial<StockDraft>>()
    .with({ kind: "add" }, ({ subject, name }) => ({
      name: subject?.name ?? name,
      brand: subject?.brand,
    }))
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
  const initialValues = getInitialValues(target);
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(createFormSchema(language)),
    defaultValues: {
      name: initialValues.name ?? "",
      brand: initialValues.brand ?? "",
      lot: initialValues.lot ?? "",
      quantity: formatDecimalInput(initialValues.quantity ?? "1"),
      unit: initialValues.unit ?? "pcs",
    },
  });
  const { isDirty, errors } = useFormState({ control });
  const name = useWatch({ control, name: "name" }).trim();
  const [choices, setChoices] = useState<StockChoices>({});

  const source = match(target)
    .with({ kind: "add" }, ({ subject, location }) => ({
      subject: subject ?? createTypedSubject(name, language, location),
      existingDraft: null,
    }))
    .with({ kind: "edit" }, ({ item }) => ({ subject: item, existingDraft: item }))
    .with({ kind: "draft" }, ({ draft }) => ({ subject: draft, existingDraft: draft }))
    .exhaustive();
  const { data } = useStockHistoryQuery(source.subject);
  const history = data?.history ?? [];
  const baseDraft = source.existingDraft ?? createStockDraft(source.subject, history, today);
  const addedDate = target.kind === "edit" ? getAddedDate(target.item) : null;
  const draft = reviseDraft(baseDraft, { ...choices, name }, { history, addedDate, today });

  return {
    control,
    errors,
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
