import type { SessionContext } from '../../infrastructure/context/sessionContext';

/** The server calls behind the paging settings and the Urgent bar. */
export function createPaging({ api }: Pick<SessionContext, 'api'>) {
  return {
    getPagingSettings: () => api.callRoute('getPaging', {}),
    setPagingEnabled: (isEnabled: boolean) =>
      api.callRoute('setPaging', { isEnabled }),
    sendTestAlert: () => api.callRoute('sendTestAlert', {}),
    forecastPages: (
      conversationId: string,
      mentionedUserIds: readonly string[],
    ) =>
      api.callRoute('forecastPages', {
        conversationId,
        userIds: [...mentionedUserIds],
      }),
  };
}
