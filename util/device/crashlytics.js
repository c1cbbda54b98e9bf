import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import { redactError } from '../core/errorRedaction';

/** Returns the crashReporter. In a build without Firebase config files it drops every report. */
export function createCrashlyticsReporter() {
  if (getApps().length === 0) return { record() {} };

  // getCrashlytics installs a global handler that uploads error.message, so it is wrapped.
  const crashlytics = getCrashlytics();
  const handleGlobalError = ErrorUtils.getGlobalHandler();
  if (crashlytics.isCrashlyticsCollectionEnabled) {
    ErrorUtils.setGlobalHandler((error, isFatal) => handleGlobalError(redactError(error), isFatal));
  }

  return {
    record(error) {
      try {
        recordError(crashlytics, redactError(error));
      } catch {
        // A failed report is dropped, so that it cannot affect the caller.
      }
    },
  };
}
