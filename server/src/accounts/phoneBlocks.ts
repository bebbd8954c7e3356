import type { ServerContext } from '../context/serverContext';
import type { Database, Tables } from '../database/types';
import { computeKeyedHash } from '../runtime/crypto';

type PhoneBlock = Tables['blocked_phones'];

export function hashPhone(
  { config }: Pick<ServerContext, 'config'>,
  phone: string,
): string {
  return computeKeyedHash(config.serverSecret, 'phone', phone).toString(
    'base64',
  );
}

export function toPhoneBlock(
  context: Pick<ServerContext, 'config'>,
  phone: string,
): PhoneBlock {
  return { phone, phone_hash: hashPhone(context, phone) };
}

function selectBlocks(database: Database, block: PhoneBlock) {
  return database
    .selectFrom('blocked_phones')
    .select('phone_hash')
    .where(where =>
      where('phone_hash', '=', block.phone_hash).or('phone', '=', block.phone),
    );
}

export async function isPhoneBlocked(
  database: Database,
  block: PhoneBlock,
): Promise<boolean> {
  return (await selectBlocks(database, block).execute()).length > 0;
}

export async function insertPhoneBlock(
  database: Database,
  block: PhoneBlock,
): Promise<void> {
  await database
    .insertInto('blocked_phones')
    .values(block)
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

/** Returns whether the number was blocked. */
export async function deletePhoneBlock(
  database: Database,
  block: PhoneBlock,
): Promise<boolean> {
  const { numDeletedRows } = await database
    .deleteFrom('blocked_phones')
    .where('phone_hash', 'in', selectBlocks(database, block))
    .executeTakeFirst();
  return numDeletedRows > 0;
}
