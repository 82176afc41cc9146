import type { Profile } from "@domain/profile/profile";

import { createRequiredContext } from "./createRequiredContext";

export const [ProfileContext, useProfile] = createRequiredContext<Profile>("ProfileContext");
