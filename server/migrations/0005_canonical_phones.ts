import { sql, type Kysely } from 'kysely';
import { toCanonicalPhone } from '../src/users/canonicalPhone';

/** A row keeps its spelling when another row already has the canonical one. */
export async function up(database: Kysely<unknown>): Promise<void> {
  for (const table of [sql.table('users'), sql.table('blocked_phones')]) {
    const { rows } = await sql<{ phone: string }>`
      select phone from ${table} where phone is not null
    `.execute(database);
    for (const { phone } of rows) {
      const canonicalPhone = toCanonicalPhone(phone);
      if (canonicalPhone !== phone) {
        await sql`
          update ${table} set phone = ${canonicalPhone}
          where phone = ${phone} and not exists (select from ${table} where phone = ${canonicalPhone})
        `.execute(database);
      }
    }
  }
}
