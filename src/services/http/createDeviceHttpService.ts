import Constants from "expo-constants";
import { z } from "zod";

import type { HttpService } from "./HttpService";

const appConfigSchema = z.object({
  name: z.string(),
  version: z.string(),
  android: z.object({ package: z.string() }).optional(),
  ios: z.object({ bundleIdentifier: z.string() }).optional(),
  extra: z.object({ providerContact: z.string() }),
});

/** Open Food Facts asks for a contact. Until app.json sets one, the application ID stands in. */
function getUserAgent(): string {
  const { name, version, android, ios, extra } = appConfigSchema.parse(Constants.expoConfig);
  const contact = extra.providerContact || (android?.package ?? ios?.bundleIdentifier);
  return `${name}/${version} (${contact})`;
}

export function createDeviceHttpService(): HttpService {
  return { adapter: "xhr", userAgent: getUserAgent() };
}
