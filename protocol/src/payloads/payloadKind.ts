import { z } from 'zod';
import { idSchema } from '../primitives';
import { draftEnvelopeSchema, envelopeSchema } from './envelope';

export type PayloadCategory =
  'content' | 'messageAction' | 'conversationAction';

/** A draft is what the outbox stores. It lacks `completedShape`, whose values the sender looks up at send time. */
function createKindFactory<
  Category extends PayloadCategory,
  DraftBase extends z.ZodRawShape,
  WireBase extends z.ZodRawShape,
>(category: Category, draftBase: DraftBase, wireBase: WireBase) {
  return <
    const Kind extends string,
    DraftShape extends z.ZodRawShape,
    CompletedShape extends z.ZodRawShape = Record<never, never>,
  >(
    kind: Kind,
    draftShape: DraftShape,
    completedShape = {} as CompletedShape,
  ) => {
    const ownSchema = z.object({ kind: z.literal(kind) }).extend(draftShape);
    return {
      kind,
      category,
      draftSchema: ownSchema.extend(draftBase),
      wireSchema: ownSchema.extend(wireBase).extend(completedShape),
    };
  };
}

const targetShape = { targetMessageId: idSchema };

/** Has its own bubble. */
export const defineContent = createKindFactory(
  'content',
  draftEnvelopeSchema.shape,
  envelopeSchema.shape,
);

/** Changes one existing message. */
export const defineMessageAction = createKindFactory(
  'messageAction',
  targetShape,
  targetShape,
);

/** Changes state that the whole conversation shares. */
export const defineConversationAction = createKindFactory(
  'conversationAction',
  {},
  {},
);
