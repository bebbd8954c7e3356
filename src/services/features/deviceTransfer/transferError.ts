type TransferFailure =
  | 'no_offer'
  | 'wrong_code'
  | 'outdated_app'
  | 'insufficient_space'
  | 'corrupted';

export class TransferError extends Error {
  override readonly name = 'TransferError';
  readonly reason: TransferFailure;
  /** For `insufficient_space`: how much more the target needs. */
  readonly missingByteCount: number;

  constructor(reason: TransferFailure, detail: string, missingByteCount = 0) {
    super(`transfer failed: reason=${reason} ${detail}`);
    this.reason = reason;
    this.missingByteCount = missingByteCount;
  }
}
