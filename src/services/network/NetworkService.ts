export interface NetworkService {
  /** `false` only when the system reports no connection; a request can still fail when `true`. */
  isOnline(): boolean;
  /** Calls `listener` when `isOnline` changes. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}
