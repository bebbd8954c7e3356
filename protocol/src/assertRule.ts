import { type ErrorCode, ProtocolError } from './errors';

export function assertRule(
  condition: unknown,
  code: ErrorCode,
  message: string,
): asserts condition {
  if (!condition) {
    throw new ProtocolError(code, message);
  }
}
