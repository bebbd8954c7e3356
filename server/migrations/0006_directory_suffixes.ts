import { sql, type Kysely } from 'kysely';
import { toTermRows } from '../src/directory/directoryRepository';
import type { IndexedProfile } from '../src/directory/searchTerms';

const BATCH_SIZE = 500;

/** Indexes again the listed profiles whose terms are not all ASCII. */
export async function up(database: Kysely<unknown>): Promise<void> {
  const { rows: profiles } = await sql<IndexedProfile>`
    with deleted as (delete from directory_terms where all_terms ~ '[^[:ascii:]]' returning user_id)
    select id as "userId", full_name as "fullName", profession, specialisation, organisation
    from users where id in (select user_id from deleted)
  `.execute(database);
  for (let index = 0; index < profiles.length; index += BATCH_SIZE) {
    const rows = profiles.slice(index, index + BATCH_SIZE).flatMap(toTermRows);
    await sql`
      insert into directory_terms select * from json_populate_recordset(null::directory_terms, ${JSON.stringify(rows)})
    `.execute(database);
  }
}
