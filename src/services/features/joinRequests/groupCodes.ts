import {
  DAY_MS,
  type GroupCodeSettings,
  groupCodeSettingsSchema,
  MAX_GROUP_MEMBER_COUNT,
  parseInput,
} from '@wardline/protocol';
import {
  computeJoinRequestMac,
  deriveLookupToken,
} from '../../infrastructure/e2ee/groupCodeKeys';
import { createId } from '../../infrastructure/runtime/createId';
import { defineTable } from '../../infrastructure/storage/tableDefinition';
import type { LogServices } from '../../messaging/log/logServices';
import { generateGroupCode } from './groupCodeText';

/** A request can be pending for this long after its code has expired. */
const EXPIRED_CODE_RETENTION_MS = 90 * DAY_MS;

/** A code that this device created. No other device or server has `code`. */
export interface GroupCode extends Omit<GroupCodeSettings, 'lifetimeMs'> {
  readonly codeId: string;
  readonly code: string;
  readonly expiresAt: number;
  readonly useCount: number;
  readonly isRevoked: boolean;
  /** By conversation id, the epoch at the code's creation. */
  readonly creationEpochs: Readonly<Record<string, number>>;
  /** A MAC stays valid, so the server could list a declined request again. */
  readonly declinedUserIds: readonly string[];
}

export const groupCodesTables = {
  groupCodes: defineTable<readonly GroupCode[]>({
    name: 'groupCodes',
    version: 1,
    scope: 'history',
    defaultValue: [],
  }),
};

export function createGroupCodes({
  api,
  conversations,
  crypto,
  identity,
  serverClock,
  store,
}: Pick<
  LogServices,
  'api' | 'conversations' | 'crypto' | 'identity' | 'serverClock' | 'store'
>) {
  const codes = store.openRecord(groupCodesTables.groupCodes);

  function updateCodes(
    getChanges: (code: GroupCode) => Partial<GroupCode> | false,
  ): void {
    codes.set(codes.get().map(code => ({ ...code, ...getChanges(code) })));
  }

  const listActiveCodes = () =>
    codes
      .get()
      .filter(
        code => !code.isRevoked && code.expiresAt > serverClock.getEstimateMs(),
      );

  return {
    findCode: (codeId: string) =>
      codes.get().find(code => code.codeId === codeId),

    /** The codes for `conversationId` that are neither revoked nor expired, newest first. */
    listCodes: (conversationId: string) =>
      listActiveCodes().filter(code =>
        code.conversationIds.includes(conversationId),
      ),

    /** A code whose response is lost is never shown, so nobody can use it. */
    async createCode(input: GroupCodeSettings): Promise<GroupCode> {
      const { lifetimeMs, ...settings } = parseInput(
        groupCodeSettingsSchema,
        input,
      );
      const code = generateGroupCode(crypto);
      const codeId = createId(crypto);
      const creationEpochs = Object.fromEntries(
        settings.conversationIds.map(conversationId => [
          conversationId,
          conversations.chains.get(conversationId)?.epoch ?? 0,
        ]),
      );
      const { expiresAt } = await api.callRoute('createGroupCode', {
        ...settings,
        lifetimeMs,
        codeId,
        lookupToken: deriveLookupToken(crypto, code),
      });
      const groupCode: GroupCode = {
        ...settings,
        codeId,
        code,
        expiresAt,
        useCount: 0,
        isRevoked: false,
        creationEpochs,
        declinedUserIds: [],
      };
      const minExpiresAt =
        serverClock.getEstimateMs() - EXPIRED_CODE_RETENTION_MS;
      codes.set([
        groupCode,
        ...codes.get().filter(stored => stored.expiresAt > minExpiresAt),
      ]);
      return groupCode;
    },

    /** Updates the use counts. A code that the server lacks, as after a restore, counts as revoked. */
    async refreshCodes(): Promise<void> {
      const codeIds = listActiveCodes()
        .slice(0, MAX_GROUP_MEMBER_COUNT)
        .map(code => code.codeId);
      const response = await api.callRoute('queryGroupCodes', { codeIds });
      updateCodes(({ codeId, isRevoked, useCount }) => {
        const state = response.codes.find(item => item.codeId === codeId);
        return (
          codeIds.includes(codeId) && {
            useCount: state?.useCount ?? useCount,
            isRevoked: isRevoked || (state?.isRevoked ?? true),
          }
        );
      });
    },

    async revokeCode(codeId: string): Promise<void> {
      await api.callRoute('revokeGroupCode', { codeId });
      updateCodes(code => code.codeId === codeId && { isRevoked: true });
    },

    recordDeclines(
      declines: readonly { codeId?: string; userId: string }[],
    ): void {
      updateCodes(({ codeId, declinedUserIds }) => ({
        declinedUserIds: [
          ...new Set([
            ...declinedUserIds,
            ...declines.flatMap(decline =>
              decline.codeId === codeId ? decline.userId : [],
            ),
          ]),
        ],
      }));
    },

    /** `code` is a result of `extractGroupCode`. */
    previewCode: (code: string) =>
      api.callRoute('previewGroupCode', {
        lookupToken: deriveLookupToken(crypto, code),
      }),

    /** Creates a join request. A repetition changes nothing. */
    async redeemCode(code: string, isTeamOptIn = false): Promise<void> {
      await api.callRoute('redeemGroupCode', {
        lookupToken: deriveLookupToken(crypto, code),
        mac: computeJoinRequestMac(crypto, code, identity),
        isTeamOptIn,
      });
    },
  };
}

export type GroupCodes = ReturnType<typeof createGroupCodes>;
