import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import type { CrashReporter } from './crash-reporter';

export function createCrashlyticsReporter(): CrashReporter {
  // Creating the instance installs its handlers for uncaught errors and unhandled rejections.
  runIgnoringFailure(getCrashlytics);
  return {
    recordError: (error) => {
      const reportedError =
        error instanceof Error ? error : new Error(`A ${typeof error} was thrown`);
      runIgnoringFailure(() => recordError(getCrashlytics(), reportedError));
    },
  };
}

function runIgnoringFailure(operation: () => unknown): void {
  try {
    operation();
  } catch {
    // A failure of the crash reporter has nowhere to be reported and must not reach the user.
  }
}
