export interface ConnectivityService {
  /** Calls `listener` on each change from offline to online. Returns the unsubscribe function. */
  subscribeToReconnect(listener: () => void): () => void;
}
