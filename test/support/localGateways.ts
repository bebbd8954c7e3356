import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo, Server } from 'node:net';
import { json, text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { createRecordingCodeDelivery } from '../../dev/server/recordingCodeDelivery';
import { systemClock } from '../../server/src/runtime/clock';

async function listenOnLoopback(server: Server): Promise<string> {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return `127.0.0.1:${(server.address() as AddressInfo).port}`;
}

/** A real SMTP server and an HTTP voice gateway on loopback, which record what they accept. */
export async function startLocalGateways(
  beforeCallResponse?: () => Promise<unknown>,
) {
  const mails: { recipients: string[]; content: string }[] = [];
  const calls: { phone: string; code: string }[] = [];
  const callLanguages: (string | undefined)[] = [];
  const smsRecorder = createRecordingCodeDelivery(systemClock);
  let remainingRejectionCount = 0;
  const consumeRejection = () => remainingRejectionCount-- > 0;

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo({ address }, _session, callback) {
      callback(
        consumeRejection() ? new Error(`unknown recipient ${address}`) : null,
      );
    },
    async onData(stream, session, callback) {
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      const content = await text(stream);
      mails.push({ recipients, content });
      const code = /code is (\d+)/.exec(content)?.[1];
      if (code) {
        await smsRecorder.deliverCode({
          channel: 'sms',
          language: 'en',
          phone: `+${recipients[0]!.split('@')[0]}`,
          code,
        });
      }
      callback();
    },
  });
  // A server process that a test kills resets its connection.
  smtpServer.on('error', () => {});
  const voiceServer = createServer(async (request, response) => {
    const call = (await json(request)) as (typeof calls)[number];
    await beforeCallResponse?.();
    if (consumeRejection()) {
      response.writeHead(502).end(`cannot call ${call.phone}`);
    } else {
      calls.push(call);
      callLanguages.push(request.headers['content-language']);
      response.end();
    }
  });

  return {
    mails,
    calls,
    callLanguages,
    waitForCode: smsRecorder.waitForCode,
    config: {
      smtpUrl: `smtp://${await listenOnLoopback(smtpServer.server)}`,
      smtpFrom: 'codes@wardline.test',
      smsGatewayAddress: '{phone}@sms.wardline.test',
      smsSubject: null,
      smsBody: '{message}',
      voiceGatewayUrl: `http://${await listenOnLoopback(voiceServer)}/calls`,
      voicePagingUrl: null,
    },
    rejectNextRequests(count: number) {
      remainingRejectionCount = count;
    },
    async close() {
      await new Promise<void>(resolve => smtpServer.close(resolve));
      await voiceServer[Symbol.asyncDispose]();
    },
  };
}

export type LocalGateways = Awaited<ReturnType<typeof startLocalGateways>>;
