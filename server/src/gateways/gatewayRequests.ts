import { type Language, REQUEST_TIMEOUT_MS } from '@wardline/protocol';
import { createTransport } from 'nodemailer';
import type { GatewayConfig } from '../config/serverConfig';

/** Keeps only codes, because a gateway's own message can quote the recipient. */
function createGatewayError(channel: 'sms' | 'voice', error: unknown): Error {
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

/** `language` is a header, because a gateway written for release 1.0.0 may reject an unknown field. */
export async function requestVoiceCall(
  gatewayUrl: string,
  body: Readonly<Record<string, string>>,
  language: Language,
): Promise<void> {
  const response = await fetch(gatewayUrl, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      'content-language': language,
    },
    body: JSON.stringify(body),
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

export function createSmsSender(config: GatewayConfig) {
  const transport = createTransport({
    url: config.smtpUrl,
    connectionTimeout: REQUEST_TIMEOUT_MS,
    greetingTimeout: REQUEST_TIMEOUT_MS,
    socketTimeout: REQUEST_TIMEOUT_MS,
  });
  return async function sendSms(phone: string, text: string): Promise<void> {
    await transport
      .sendMail(createSmsMail(config, phone, text))
      .catch((error: unknown) => {
        throw createGatewayError('sms', error);
      });
  };
}
