import type { Event, Exception, StackFrame } from '@sentry/react-native';
import { ProtocolError } from '@wardline/protocol';
import { getErrorCode } from './getErrorCode';

const ERROR_TYPE_PATTERN = /^[A-Za-z]{0,40}(Error|Exception)$/;
const SYSTEM_ERROR_CODE_PATTERN = /^((E|ERR)_[A-Z_]{1,60}|ENOENT|ENOSPC)$/;
const BUNDLE_FILE_NAMES = [
  'app:///index.android.bundle',
  'app:///main.jsbundle',
];

/** Sentry also parses the lines of a message as frames, so only positions in the app's bundle are kept. */
function redactFrames(frames: readonly StackFrame[]): StackFrame[] {
  return frames
    .filter(frame => BUNDLE_FILE_NAMES.includes(frame.filename ?? ''))
    .map(({ filename, lineno, colno }) => ({
      filename,
      lineno,
      colno,
      in_app: true,
    }));
}

function redactException(
  { type = '', mechanism, stacktrace }: Exception,
  code: string,
): Exception {
  return {
    type: ERROR_TYPE_PATTERN.test(type) ? type : 'Error',
    value: code,
    mechanism: { type: 'generic', handled: mechanism?.handled !== false },
    stacktrace: { frames: redactFrames(stacktrace?.frames ?? []) },
  };
}

function getStableCode(error: unknown): string {
  const code = getErrorCode(error) ?? '';
  return error instanceof ProtocolError || SYSTEM_ERROR_CODE_PATTERN.test(code)
    ? code
    : 'redacted';
}

/** Builds a new event from an allow-list of fields. A message can hold patient text, so a code replaces it. */
export function redactCrashEvent(event: Event, error: unknown): Event {
  const code = getStableCode(error);
  const exceptions = event.exception?.values ?? [];
  return {
    event_id: event.event_id,
    timestamp: event.timestamp,
    platform: 'javascript',
    level: event.level,
    release: event.release,
    dist: event.dist,
    environment: event.environment,
    exception: {
      values: exceptions.map(exception => redactException(exception, code)),
    },
  };
}
