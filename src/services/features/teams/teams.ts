import type { SessionContext } from '../../infrastructure/context/sessionContext';

/** Teams are server data, and nothing on the device depends on them. */
export function createTeams({ api }: Pick<SessionContext, 'api'>) {
  return {
    getTeam: (conversationId: string) =>
      api.callRoute('getTeam', { conversationId }),
    setTeam: (conversationId: string, isTeam: boolean) =>
      api.callRoute('setTeam', { conversationId, isTeam }),
    setChoice: (conversationId: string, isOptedIn: boolean) =>
      api.callRoute('setTeamChoice', { conversationId, isOptedIn }),
  };
}
