import type { DietaryProfile } from "@domain/profile/profile";

type Props = { value: DietaryProfile; onChange: (value: DietaryProfile) => void };

export function DietaryProfileFields(_props: Props) {
  return null;
}
