import type { GatewayConfig } from '../config/serverConfig';
import { createSmsSender, requestVoiceCall } from '../gateways/gatewayRequests';
import type { PageGateway } from './pageGateway';

/** Calls have their own URL, because a gateway that was written for registration codes expects a `code`. */
export function createPageGateway(config: GatewayConfig): PageGateway {
  const sendSms = createSmsSender(config);
  return {
    isVoiceAvailable: config.voicePagingUrl !== null,
    async deliverPage({ phone, channel, text, language }) {
      if (channel === 'sms') {
        return sendSms(phone, text);
      }
      if (config.voicePagingUrl === null) {
        throw new Error('VOICE_PAGING_URL is not set');
      }
      return requestVoiceCall(config.voicePagingUrl, { phone, text }, language);
    },
  };
}
