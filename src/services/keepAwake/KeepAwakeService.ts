export interface KeepAwakeService {
  /** The screen stays on while any `tag` is active. */
  activate(tag: string): Promise<void>;
  deactivate(tag: string): Promise<void>;
}
