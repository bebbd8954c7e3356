import { sql } from 'kysely';
import type { Database } from '../database/types';
import type { StaffRecord } from './staffRecords';

/** Other people appear only as ids. Credentials, and who has blocked or declined the subject, are left out. */
function createSectionQueries({ userId, phone }: StaffRecord) {
  return {
    settings: sql`
      select specialisation, language, is_listed as "isListed", device_name as "deviceName",
        identity_public_key as "identityPublicKey", push_token is not null as "hasPushToken",
        availability_status as "availabilityStatus", availability_ends_at as "availabilityEndsAt",
        cover_user_id as "coverUserId", suspended_at as "suspendedAt"
      from users where id = ${userId} and phone is not null`,
    rosterEntries: sql`
      select full_name as "fullName", profession, organisation, end_date as "endDate", offboarded_by as "offboardedBy"
      from roster_entries where phone = ${phone}`,
    devices: sql`
      select state, created_at as "registeredAt" from sessions where user_id = ${userId} order by created_at`,
    connections: sql`
      select requester_id as "requesterId", addressee_id as "addresseeId", created_at as "createdAt",
        case when state = 'declined' and requester_id = ${userId} then 'pending' else state end as state
      from connections where requester_id = ${userId} or addressee_id = ${userId} order by created_at`,
    blocks: sql`select blocked_id as "userId" from blocks where blocker_id = ${userId}`,
    invites: sql`
      select owner_id as "ownerId", coalesce(used_by, reserved_by) as "usedBy", expires_at as "expiresAt"
      from invites where ${userId} in (owner_id, used_by, reserved_by) order by expires_at`,
    memberships: sql`
      select conversation_id as "conversationId", state ->> 'kind' as kind, status, watermarks as receipts,
        acknowledged_at as "lastDeliveryAt"
      from memberships join chains using (conversation_id) where user_id = ${userId}`,
    groupCodes: sql`
      select creator_id as "creatorId", conversation_ids as "conversationIds", valid_until as "expiresAt", is_revoked as "isRevoked"
      from group_codes
      where creator_id = ${userId} or id in (select code_id from group_code_uses where user_id = ${userId})`,
    joinRequests: sql`
      select conversation_id as "conversationId", is_declined as "isDeclined" from join_requests where user_id = ${userId}`,
    placements: sql`
      select conversation_id as "conversationId", ends_at as "endsAt" from placements where user_id = ${userId}`,
    teamChoices: sql`
      select conversation_id as "conversationId", is_opted_in as "isOptedIn" from team_choices where user_id = ${userId}`,
    storedMessages: sql`
      select conversation_id as "conversationId", sent_at as "sentAt", octet_length(ciphertext) as "byteCount"
      from messages where sender_id = ${userId} order by sent_at`,
    storedUploads: sql`
      select conversation_id as "conversationId", created_at as "uploadedAt", byte_count as "byteCount"
      from media_objects where uploader_id = ${userId} order by created_at`,
    downloads: sql`
      select conversation_id as "conversationId", downloaded_at as "downloadedAt"
      from media_downloads join media_objects using (object_key) where user_id = ${userId} order by downloaded_at`,
    teachingCases: sql`
      select conversation_id as "conversationId", created_at as "createdAt", byte_count as "byteCount"
      from library_entries where author_id = ${userId} and ciphertext is not null order by created_at`,
    reports: sql`
      select subject_kind as "subjectKind", subject_id as "subjectId", reason, comment, created_at as "reportedAt"
      from reports where reporter_id = ${userId} order by created_at`,
    mutes: sql`
      select conversation_id as "conversationId", expires_at as "expiresAt" from conversation_mutes where user_id = ${userId}`,
    pagingSettings: sql`
      select is_enabled as "isEnabled", reminded_at as "remindedAt" from paging_states where user_id = ${userId}`,
    pages: sql`
      select sender_id as "senderId", recipient_id as "recipientId", channel, reason, state, created_at as "createdAt"
      from page_deliveries where ${userId} in (sender_id, recipient_id) order by created_at`,
    auditEvents: sql`
      select occurred_at as "occurredAt", type, actor_id as "actorId", conversation_id as "conversationId",
        details ->> 'operator' as operator, details ->> 'reason' as reason
      from audit_events where actor_id = ${userId} or ${userId} = any(user_ids) order by id`,
  };
}

/** What the server holds about `record`, as JSON. */
export async function exportAccount(
  database: Database,
  record: StaffRecord,
): Promise<string> {
  const sections: Record<string, unknown> = { account: record };
  for (const [name, query] of Object.entries(createSectionQueries(record))) {
    sections[name] = (await query.execute(database)).rows;
  }
  return JSON.stringify(sections, null, 2);
}
