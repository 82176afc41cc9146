import { useProfile } from "@contexts/ProfileContext";
import { useServices } from "@contexts/ServicesContext";

/** The one ad slot. It is empty until the user has answered the consent form. */
export function AdSlot() {
  const { ads } = useServices();
  const { adConsent } = useProfile();
  return adConsent === "unknown" ? null : ads.showBanner(adConsent === "personalised");
}
