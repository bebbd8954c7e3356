import { type Kysely, sql } from 'kysely';
import { toTermRows } from '../src/directory/directoryIndex';
import type { IndexedProfile } from '../src/directory/searchTerms';

const BATCH_SIZE = 500;

/** Also builds the directory's index again, because its terms and its order have changed. */
export async function up(database: Kysely<unknown>): Promise<void> {
  const { rows: profiles } = await sql<IndexedProfile>`
    select id as "userId", full_name as "fullName", profession, specialisation, organisation, is_verified as "isVerified"
    from users where id in (select user_id from directory_terms)
  `.execute(database);
  await sql`
    alter table users add column on_call_details jsonb;

    truncate directory_terms;
    drop index directory_prefixes;
    alter table directory_terms
      add column section smallint not null,
      add column expires_at timestamptz,
      drop constraint directory_terms_pkey,
      add primary key (section, term, sort_name, user_id);
    create index on directory_terms (expires_at) where expires_at is not null;
  `.execute(database);
  for (let index = 0; index < profiles.length; index += BATCH_SIZE) {
    const rows = profiles
      .slice(index, index + BATCH_SIZE)
      .flatMap(profile => toTermRows(profile));
    await sql`
      insert into directory_terms select * from json_populate_recordset(null::directory_terms, ${JSON.stringify(rows)})
    `.execute(database);
  }
  await sql`
    create index directory_prefixes on directory_terms using gin (list_prefixes(all_terms))
      with (fastupdate = off) where previous_term = '' and expires_at is null;
    create index directory_on_call_prefixes on directory_terms using gin (list_prefixes(all_terms))
      with (fastupdate = off) where previous_term = '' and expires_at is not null;
  `.execute(database);
}
