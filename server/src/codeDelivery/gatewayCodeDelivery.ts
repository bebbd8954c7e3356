import {
  MINUTE_MS,
  REGISTRATION_CODE_LIFETIME_MS,
  REQUEST_TIMEOUT_MS,
} from '@wardline/protocol';
import { createTransport } from 'nodemailer';
import type { GatewayConfig } from '../config/serverConfig';
import type { CodeDelivery, CodeMessage } from './codeDelivery';

/** Keeps only codes, because a gateway's own message can quote the recipient. */
function createGatewayError(
  channel: CodeMessage['channel'],
  error: unknown,
): Error {
  const {
    name,
    code,
    responseCode,
    cause,
  }: {
    name?: string;
    code?: string;
    responseCode?: number;
    cause?: { code?: string };
  } = Object(error);
  return new Error(
    `gateway request failed: channel=${channel} code=${cause?.code ?? (typeof code === 'string' ? code : name)} status=${responseCode ?? 'none'}`,
  );
}

async function requestVoiceCall(
  gatewayUrl: string,
  { phone, code }: CodeMessage,
): Promise<void> {
  const response = await fetch(gatewayUrl, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ phone, code }),
    redirect: 'manual',
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  }).catch(error => {
    throw createGatewayError('voice', error);
  });
  await response.body?.cancel();
  if (!response.ok) {
    throw createGatewayError('voice', {
      code: 'EHTTP',
      responseCode: response.status,
    });
  }
}

function createSmsMail(config: GatewayConfig, phone: string, message: string) {
  const fillTemplate = (template: string) =>
    template.replace(/\{(phone|message)\}/g, (_, name) =>
      name === 'phone' ? phone.slice(1) : message,
    );
  return {
    from: config.smtpFrom,
    to: fillTemplate(config.smsGatewayAddress),
    subject: config.smsSubject ? fillTemplate(config.smsSubject) : undefined,
    text: fillTemplate(config.smsBody),
  };
}

export function createGatewayCodeDelivery(config: GatewayConfig): CodeDelivery {
  const transport = createTransport({
    url: config.smtpUrl,
    connectionTimeout: REQUEST_TIMEOUT_MS,
    greetingTimeout: REQUEST_TIMEOUT_MS,
    socketTimeout: REQUEST_TIMEOUT_MS,
  });

  async function sendSms({ phone, code }: CodeMessage): Promise<void> {
    await transport
      .sendMail(
        createSmsMail(
          config,
          phone,
          `Your Wardline code is ${code}. It expires in ${REGISTRATION_CODE_LIFETIME_MS / MINUTE_MS} minutes. Never share it.`,
        ),
      )
      .catch((error: unknown) => {
        throw createGatewayError('sms', error);
      });
  }

  return {
    isVoiceAvailable: config.voiceGatewayUrl !== null,
    async deliverCode(message) {
      if (message.channel === 'sms') {
        return sendSms(message);
      }
      if (config.voiceGatewayUrl === null) {
        throw new Error('VOICE_GATEWAY_URL is not set');
      }
      return requestVoiceCall(config.voiceGatewayUrl, message);
    },
  };
}
