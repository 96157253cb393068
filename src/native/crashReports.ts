import { captureException, init, type ErrorEvent, type Exception } from '@sentry/react-native';
import app from '../../app.json';
import type { CrashReports } from '../services/device';

function withoutText({ type, mechanism, stacktrace }: Exception): Exception {
  const frames = stacktrace?.frames?.map(frame => ({
    filename: frame.filename,
    function: frame.function,
    lineno: frame.lineno,
    colno: frame.colno,
    in_app: frame.in_app,
  }));

  return {
    type,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: frames && { frames },
  };
}

/** An error's text and context can quote a message or a position, so only these fields leave. */
function allowedFields(event: ErrorEvent): ErrorEvent {
  return {
    type: event.type,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    environment: event.environment,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    exception: { values: event.exception?.values?.map(withoutText) },
  };
}

export function createCrashReports(dsn: string | undefined): CrashReports {
  if (!dsn) return { capture() {} };

  init({
    dsn,
    release: `${app.expo.slug}@${app.expo.version}`,
    beforeSend: allowedFields,
    // The native SDKs send their reports without passing through beforeSend.
    enableNative: false,
    enableNativeNagger: false,
    enableAutoPerformanceTracing: false,
    enableAutoSessionTracking: false,
    enableLogs: false,
    maxBreadcrumbs: 0,
    sendClientReports: false,
    sendDefaultPii: false,
  });

  return {
    capture(error) {
      captureException(error);
    },
  };
}
