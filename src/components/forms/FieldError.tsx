import { useTranslation } from "react-i18next";

import { VALIDATION_CODES } from "@domain/input/fieldSchemas";

import { LiveText } from "../typography/LiveText";

/** `error` is a `ValidationCode` from a field schema, or text that is already translated. */
export function FieldError({ error }: { error?: string }) {
  const { t } = useTranslation();
  if (!error) return null;
  const code = VALIDATION_CODES.find((validationCode) => validationCode === error);
  return (
    <LiveText role="alert" variant="secondary" color="danger">
      {code ? t(`validation.${code}`) : error}
    </LiveText>
  );
}
