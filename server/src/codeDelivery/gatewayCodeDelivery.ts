import { MINUTE_MS, REGISTRATION_CODE_LIFETIME_MS } from '@wardline/protocol';
import type { GatewayConfig } from '../config/serverConfig';
import { createSmsSender, requestVoiceCall } from '../gateways/gatewayRequests';
import { SERVER_TEXTS } from '../texts/serverTexts';
import type { CodeDelivery } from './codeDelivery';

export function createGatewayCodeDelivery(config: GatewayConfig): CodeDelivery {
  const sendSms = createSmsSender(config);
  return {
    isVoiceAvailable: config.voiceGatewayUrl !== null,
    async deliverCode({ phone, channel, code, language }) {
      if (channel === 'sms') {
        return sendSms(
          phone,
          SERVER_TEXTS[language].sms.code
            .replace('{{code}}', code)
            .replace(
              '{{minuteCount}}',
              String(REGISTRATION_CODE_LIFETIME_MS / MINUTE_MS),
            ),
        );
      }
      if (config.voiceGatewayUrl === null) {
        throw new Error('VOICE_GATEWAY_URL is not set');
      }
      return requestVoiceCall(
        config.voiceGatewayUrl,
        { phone, code },
        language,
      );
    },
  };
}
