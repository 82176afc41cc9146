import type { AxiosAdapter } from "axios";

export interface HttpService {
  adapter: AxiosAdapter | "xhr";
  /** `AppName/Version (contact)`, or `null` where the platform forbids setting the header. */
  userAgent: string | null;
}
