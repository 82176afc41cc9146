export interface LinkService {
  openSystemSettings(): Promise<void>;
  /** Opens `url` in the user's browser. */
  openUrl(url: string): Promise<void>;
}
