import { parseInput, transferPartSchema } from '@wardline/protocol';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { AccountContext } from '../context/accountContext';
import { registerBinaryRoutes, sendObject } from '../http/binaryRoutes';
import { discardRequestBody } from '../http/discardRequestBody';
import { getBearerToken, registerRoute } from '../http/registerRoute';
import { hashToken } from '../users/sessions';
import { changeTransfer } from './lockedTransfer';
import { openPart, storePart } from './transferParts';
import {
  abortTransfer,
  acceptTransfer,
  commitTransfer,
  createTransfer,
  getTransferOffer,
  requestTransfer,
} from './transferService';

const PART_PATH = '/transfers/:transferId/parts/:partIndex';

function toCall<Input>(call: { input: Input; request: FastifyRequest }) {
  return { ...call.input, tokenHash: hashToken(getBearerToken(call.request)) };
}

function toPartCall(request: FastifyRequest) {
  const tokenHash = hashToken(getBearerToken(request));
  const input = parseInput(transferPartSchema, request.params);
  return { ...input, tokenHash, partIndex: Number(input.partIndex) };
}

export function registerTransferRoutes(
  app: FastifyInstance,
  context: AccountContext,
): void {
  registerRoute(app, context, 'createTransfer', ({ session, input }) =>
    createTransfer(context, session, input),
  );
  registerRoute(app, context, 'getTransferOffer', ({ session }) =>
    getTransferOffer(context, session),
  );
  registerRoute(app, context, 'getTransfer', call =>
    changeTransfer(context, toCall(call), ['source', 'target']),
  );
  registerRoute(app, context, 'requestTransfer', call =>
    requestTransfer(context, toCall(call)),
  );
  registerRoute(app, context, 'acceptTransfer', call =>
    acceptTransfer(context, toCall(call)),
  );
  registerRoute(app, context, 'reportTransferProgress', call =>
    changeTransfer(context, toCall(call), ['target'], row =>
      row.state === 'accepted'
        ? { stored_byte_count: call.input.storedByteCount }
        : null,
    ),
  );
  registerRoute(app, context, 'commitTransfer', call =>
    commitTransfer(context, toCall(call)),
  );
  registerRoute(app, context, 'abortTransfer', call =>
    abortTransfer(context, toCall(call)),
  );

  registerBinaryRoutes(app, scope => {
    scope.put(PART_PATH, async request => {
      const transfer = await storePart(
        context,
        toPartCall(request),
        request.raw,
      );
      await discardRequestBody(request.raw);
      return transfer;
    });

    scope.get(PART_PATH, { exposeHeadRoute: false }, async (request, reply) =>
      sendObject(reply, await openPart(context, toPartCall(request))),
    );
  });
}
