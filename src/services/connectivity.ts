export interface Connectivity {
  /** Calls `listener` with the current state and on every change. Returns the unsubscribe function. */
  subscribeToNetwork(listener: (isOnline: boolean) => void): () => void;
  /** Calls `listener` whenever the app enters or leaves the foreground. Returns the unsubscribe function. */
  subscribeToForeground(listener: (isForeground: boolean) => void): () => void;
}
