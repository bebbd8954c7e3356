import type { ControlEvent } from '@wardline/protocol';
import type { Client } from 'pg';

interface LogPosition {
  readonly conversationId: string;
  readonly sequence: number;
}

export interface MessageRow extends LogPosition {
  readonly epoch: number;
  readonly messageId: string;
  readonly senderId: string;
  readonly ciphertext: Buffer;
}

export interface ControlRow extends LogPosition {
  readonly control: Pick<ControlEvent, 'authorId' | 'action'>;
}

export type LogRow = (MessageRow & { readonly control: null }) | ControlRow;

/** Copies each event in the transaction that stores it, so that the model also sees what retention has deleted. */
export async function installLogArchive(database: Client): Promise<void> {
  await database.query(`
    create table archived_events (
      "conversationId" uuid, sequence integer, control jsonb,
      epoch integer, "messageId" uuid, "senderId" uuid, ciphertext bytea
    );
    create function archive_event() returns trigger language plpgsql as $$
    begin
      if tg_table_name = 'messages' then
        insert into archived_events values
          (new.conversation_id, new.sequence, null, new.epoch, new.message_id, new.sender_id, new.ciphertext);
      else
        insert into archived_events values (new.conversation_id, new.sequence, new.body::jsonb);
      end if;
      return null;
    end $$;
    create trigger archive_event after insert on messages for each row execute function archive_event();
    create trigger archive_event after insert on control_events for each row execute function archive_event();
  `);
}

export async function readLog(database: Client): Promise<LogRow[]> {
  const { rows } = await database.query(
    'select * from archived_events order by "conversationId", sequence',
  );
  return rows;
}
