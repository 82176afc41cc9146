export interface AppStateService {
  /** Calls `listener` when the app returns to the foreground. Returns the unsubscribe function. */
  subscribeToForeground(listener: () => void): () => void;
}
