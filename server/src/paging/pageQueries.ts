import type {
  ChainState,
  PageForecast,
  RecipientPage,
  RouteInput,
} from '@wardline/protocol';
import { sql } from 'kysely';
import { matchUrgencyRestriction } from '../conversations/alertConditions';
import type { Session } from '../users/sessions';
import { selectSuppression } from './pageConditions';
import type { PageGateway } from './pageGateway';
import { selectPagedUserIds } from './pagingSchedule';
import { createPagingScope, type PagingContext } from './pagingTransaction';
import { isDeliveryLimited } from './requestDelivery';

function selectDelivery(idColumn: string) {
  return sql`(
    select json_build_object('state', state, 'sentAt', (extract(epoch from delivery.sent_at) * 1000)::bigint)
    from page_deliveries as delivery where id = ${sql.ref(idColumn)}
  )`;
}

/** Empty unless the session's user sent the message. */
export async function listPages(
  { database }: PagingContext,
  { userId }: Session,
  { conversationId, sequence }: RouteInput<'queryPages'>,
): Promise<RecipientPage[]> {
  const { rows } = await sql<RecipientPage>`
    select recipient_id as "userId", suppression, (extract(epoch from read_at) * 1000)::float8 as "readAt",
      ${selectDelivery('sms_delivery_id')} as sms, ${selectDelivery('voice_delivery_id')} as voice
    from pages where conversation_id = ${conversationId} and sequence = ${sequence} and sender_id = ${userId}
    order by recipient_id
  `.execute(database);
  return rows;
}

/** What an urgent message would do if `senderId` sent it now. */
export async function forecastPages(
  context: PagingContext,
  { isVoiceAvailable }: PageGateway,
  chain: ChainState,
  senderId: string,
  mentionedUserIds: readonly string[],
): Promise<PageForecast[]> {
  const scope = createPagingScope(context);
  const { rows } = await sql<Pick<RecipientPage, 'userId' | 'suppression'>>`
    select recipient_id as "userId", ${selectSuppression(scope.now)} as suppression
    from (
      select ${chain.conversationId}::uuid as conversation_id, ${senderId}::uuid as sender_id, null::integer as sequence,
        unnest(${selectPagedUserIds(chain, senderId, mentionedUserIds)}::uuid[]) as recipient_id
    ) as page
    where not ${matchUrgencyRestriction(chain.conversationId, senderId)}
  `.execute(scope.database);
  const channels = isVoiceAvailable ? 'sms_and_voice' : 'sms';
  const forecasts: PageForecast[] = [];
  for (const { userId, suppression } of rows) {
    const request = {
      recipientId: userId,
      senderId,
      reason: 'urgent',
    } as const;
    forecasts.push({
      userId,
      outcome:
        suppression ??
        ((await isDeliveryLimited(scope, request)) ? 'limited' : channels),
    });
  }
  return forecasts;
}
