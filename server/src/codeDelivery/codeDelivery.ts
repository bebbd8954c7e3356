import type { Language, RouteInput } from '@wardline/protocol';

export interface CodeMessage extends RouteInput<'requestCode'> {
  readonly code: string;
  readonly language: Language;
}

export interface CodeDelivery {
  readonly isVoiceAvailable: boolean;
  /** Resolves when the gateway has accepted the code. A rejection is logged, so it holds no number or code. */
  deliverCode(message: CodeMessage): Promise<void>;
}
