import { z } from 'zod';
import { sealedKeySchema, signedControlEventSchema } from './controlEvents';
import { MAX_GROUP_MEMBER_COUNT } from './limits';
import { countSchema, idSchema } from './primitives';
import { defineRoute, emptySchema } from './routeDefinition';

export const MAX_RESTORE_EVENT_COUNT = 8;

/** Control events that commit together: a change, its `rotate_key`, or both in that order. */
const controlSubmissionSchema = z.object({
  conversationId: idSchema,
  events: z.array(signedControlEventSchema).min(1).max(2),
  /** For the `rotate_key` event: exactly one copy for each member that it does not omit. */
  sealedKeys: z
    .array(sealedKeySchema.extend({ userId: idSchema }))
    .max(MAX_GROUP_MEMBER_COUNT),
});
export type ControlSubmission = z.infer<typeof controlSubmissionSchema>;

function defineControlRoute(path: string, summary: string) {
  return defineRoute(
    'POST',
    path,
    summary,
    controlSubmissionSchema,
    z.object({ sequence: countSchema }),
  );
}

export const controlRoutes = {
  createDirectConversation: defineControlRoute(
    '/conversations',
    'Create a direct chat',
  ),
  createGroup: defineControlRoute('/groups', 'Create a group'),
  changeGroupMembers: defineControlRoute(
    '/groups/:conversationId/members',
    'Add, remove, approve, promote or demote members, or leave',
  ),
  appendControlEvents: defineControlRoute(
    '/conversations/:conversationId/control-events',
    'Rename, close, rotate the key, or approve in a direct chat',
  ),
  restoreControlEvents: defineRoute(
    'POST',
    '/conversations/:conversationId/restore',
    'Upload control events that a restored database lacks',
    z.object({
      conversationId: idSchema,
      events: z
        .array(signedControlEventSchema)
        .min(1)
        .max(MAX_RESTORE_EVENT_COUNT),
    }),
    emptySchema,
  ),
};
