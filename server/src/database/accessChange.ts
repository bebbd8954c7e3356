import { idSchema } from '@wardline/protocol';
import { z } from 'zod';

const defineChange = <Kind extends string, Shape extends z.ZodRawShape>(
  kinds: readonly [Kind, ...Kind[]],
  shape: Shape,
) => z.object({ kind: z.enum(kinds), ...shape });

/** A user's withdrawal of something that a backup may still contain. A restore repeats it. */
export const accessChangeSchema = z.discriminatedUnion('kind', [
  defineChange(['block_user', 'unblock_user'], { userId: idSchema }),
  defineChange(['end_connection'], {
    connectionId: idSchema,
    isOwnRequest: z.boolean(),
  }),
  // The owner and the expiry identify an invite without its code.
  defineChange(['use_invite'], {
    ownerId: idSchema,
    expiresAt: z.iso.datetime(),
  }),
  defineChange(['hide_profile', 'end_availability'], {}),
  defineChange(['revoke_group_code'], { codeId: idSchema }),
  defineChange(['end_join_requests'], { requestIds: z.array(idSchema) }),
  defineChange(
    ['delete_team', 'end_team_opt_in', 'hide_listing', 'restrict_listing'],
    { conversationId: idSchema },
  ),
  defineChange(['delete_library_entry'], { entryId: idSchema }),
]);
export type AccessChange = z.infer<typeof accessChangeSchema>;
