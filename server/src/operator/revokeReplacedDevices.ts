import { recordOperatorEvents } from '../audit/recordAuditEvent';
import type { ServerContext } from '../context/serverContext';

/** Does not change the active session, the memberships or the phone number. A replaced session has no socket to close. */
export function revokeReplacedDevices(
  context: Pick<ServerContext, 'attribution' | 'clock' | 'database'>,
  userId: string,
): Promise<void> {
  return context.database.transaction().execute(async transaction => {
    const sessions = await transaction
      .updateTable('sessions')
      .set({ state: 'revoked' })
      .where('user_id', '=', userId)
      .where('state', '=', 'replaced')
      .returning('token_hash')
      .execute();
    if (sessions.length === 0) {
      throw new Error(
        `account has no replaced phone left to revoke; for its current phone, use revoke: userId=${userId}`,
      );
    }
    await recordOperatorEvents(context, transaction, [
      {
        type: 'revoke_replaced_devices',
        userIds: [userId],
        details: {
          revokedTokenHashes: sessions.map(session =>
            session.token_hash.toString('base64'),
          ),
        },
      },
    ]);
  });
}
