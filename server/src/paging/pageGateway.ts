import type { Language } from '@wardline/protocol';

export interface PageMessage {
  readonly phone: string;
  readonly channel: 'sms' | 'voice';
  /** A fixed sentence without a name, content or link. */
  readonly text: string;
  readonly language: Language;
}

export interface PageGateway {
  readonly isVoiceAvailable: boolean;
  /** Resolves when the gateway has accepted the page. A rejection is logged, so it holds no number. */
  deliverPage(message: PageMessage): Promise<void>;
}
