import { MINUTE_MS, REGISTRATION_CODE_LIFETIME_MS } from '@wardline/protocol';
import type { GatewayConfig } from '../config/serverConfig';
import { createSmsSender, requestVoiceCall } from '../gateways/gatewayRequests';
import type { CodeDelivery } from './codeDelivery';

export function createGatewayCodeDelivery(config: GatewayConfig): CodeDelivery {
  const sendSms = createSmsSender(config);
  return {
    isVoiceAvailable: config.voiceGatewayUrl !== null,
    async deliverCode({ phone, channel, code }) {
      if (channel === 'sms') {
        return sendSms(
          phone,
          `Your Wardline code is ${code}. It expires in ${REGISTRATION_CODE_LIFETIME_MS / MINUTE_MS} minutes. Never share it.`,
        );
      }
      if (config.voiceGatewayUrl === null) {
        throw new Error('VOICE_GATEWAY_URL is not set');
      }
      return requestVoiceCall(config.voiceGatewayUrl, { phone, code });
    },
  };
}
