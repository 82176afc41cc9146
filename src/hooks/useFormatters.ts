import { useProfile } from "@contexts/ProfileContext";
import { getFormatters, type Formatters } from "@i18n/formatters";

export function useFormatters(): Formatters {
  const { language, currency } = useProfile();
  return getFormatters(language, currency);
}
