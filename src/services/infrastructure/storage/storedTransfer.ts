interface BaseTransfer {
  readonly transferId: string;
  /** While set, the account's storage belongs to the transfer and no session opens. */
  readonly isExclusive: boolean;
  /** Once set, only the server can say whether the transfer was committed or aborted. */
  readonly isCommitPossible: boolean;
  readonly code: string;
}

export interface SourceTransfer extends BaseTransfer {
  readonly role: 'source';
  /** Set once the user has confirmed the device that sent `request`. */
  readonly acceptance: {
    readonly request: string;
    readonly sealedSecret: string;
    readonly transferKey: string;
  } | null;
}

export interface TargetTransfer extends BaseTransfer {
  readonly role: 'target';
  readonly request: string;
  /** Of the one-time key pair in `request`. */
  readonly privateKey: string;
  readonly dbKey: string;
  /** Set once everything is stored. */
  readonly commit: {
    readonly signature: string;
    readonly receipt: string;
    readonly deviceName: string;
  } | null;
}

/** The keychain item of a move between devices, from its start to its end. Binary values are base64. */
export type StoredTransfer = SourceTransfer | TargetTransfer;
