/** `body` is sent as is when it is a string or bytes, and as JSON otherwise. */
export type StandInResponse = { status: number; body: unknown; headers?: Record<string, string> };

/** Answers in a provider's wire format, so that the real client and validators run. */
export interface ProviderStandIn {
  /** Returns `null` for a `url` on another provider's host. Throws for a transport failure. */
  handleRequest(url: URL): StandInResponse | Promise<StandInResponse> | null;
}
