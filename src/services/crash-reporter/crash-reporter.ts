export interface CrashReporter {
  /** Never throws. The error's message must hold no token or user data. */
  recordError(error: unknown): void;
}
