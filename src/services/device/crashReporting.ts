/** Crash reports to Sentry: stack traces and the device model, without positions or credentials. */

import * as Sentry from '@sentry/react-native';

const SMALL_INTEGER = /^\d{1,3}$/;

/** Only the native iOS SDK reads this option, so the JavaScript types do not list it. */
const IOS_OPTIONS = { enableNetworkBreadcrumbs: false };

/**
 * Coordinates, tokens, identifiers and hashes all contain digits, so every word with one is
 * replaced, except a small integer such as an HTTP status.
 */
function redactText(text: string | undefined): string | undefined {
  return text?.replace(/\S+/g, (word) =>
    /\d/.test(word) && !SMALL_INTEGER.test(word) ? '[redacted]' : word
  );
}

function redactEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  // `extra` holds the fields of a thrown non-Error, and `user` the native SDK's installation id.
  const { breadcrumbs, extra, request, user, ...retainedFields } = event;
  const exceptions = event.exception?.values?.map((exception) => ({
    ...exception,
    value: redactText(exception.value),
  }));
  return {
    ...retainedFields,
    message: redactText(event.message),
    exception: exceptions && { values: exceptions },
  };
}

/** Without a `dsn` the SDK is not started, and `reportCrash` does nothing. */
export function startCrashReporting(dsn: string | null): void {
  if (dsn === null) {
    return;
  }
  Sentry.init({
    ...IOS_OPTIONS,
    dsn,
    beforeSend: redactEvent,
    // Breadcrumbs record console output and request URLs, in the native SDKs too.
    maxBreadcrumbs: 0,
    // The minimum: a report that cannot be sent is replaced by the next one.
    maxCacheItems: 1,
    enableAutoSessionTracking: false,
    sendClientReports: false,
  });
}

export function reportCrash(error: unknown, componentStack: string | null): void {
  Sentry.captureException(error, { contexts: { react: { componentStack } } });
}
