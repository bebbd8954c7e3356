import { formatDeviceCode } from '@wardline/protocol';
import { isPhoneBlocked, toPhoneBlock } from '../accounts/phoneBlocks';
import type { ServerContext } from '../context/serverContext';
import type { UserRow } from '../database/accountTables';

export type Account = UserRow & { readonly phone: string };

export async function describeAccount(
  context: Pick<ServerContext, 'config' | 'database'>,
  user: Account,
): Promise<string> {
  const sessions = await context.database
    .selectFrom('sessions')
    .select(['state', 'created_at'])
    .where('user_id', '=', user.id)
    .execute();
  const { active, replaced } = Object.groupBy(sessions, ({ state }) => state);
  return JSON.stringify({
    userId: user.id,
    phone: user.phone,
    fullName: user.full_name,
    profession: user.profession,
    organisation: user.organisation,
    deviceName: user.device_name,
    deviceCode:
      user.identity_public_key && formatDeviceCode(user.identity_public_key),
    deviceRegisteredAt: active?.[0]?.created_at ?? null,
    replacedDeviceCount: replaced?.length ?? 0,
    createdAt: user.created_at,
    isVerified: user.is_verified,
    isSuspended: user.suspended_at !== null,
    isRegistrationBlocked: await isPhoneBlocked(
      context.database,
      toPhoneBlock(context, user.phone),
    ),
  });
}
