import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useSession } from '../../hooks/useServices';
import type { MessageEntry } from '../../services/messaging/model/types';
import { canActOnMessage, MENU_ACTIONS } from './menuActions';
import type { MessageHandlers } from './messageHandlers';

/** The actions that are available for `message`. */
export function useMenuActions(
  message: MessageEntry,
  handlers: MessageHandlers,
) {
  const context = { message, handlers, session: useSession() };
  const { availability, canReact } = useLiveQuery(
    session => ({
      canReact: canActOnMessage({ message, session, handlers }),
      availability: MENU_ACTIONS.map(action =>
        action.isAvailable({ message, session, handlers }),
      ),
    }),
    [handlers, message],
    { isDeferred: true },
  );
  const actions = MENU_ACTIONS.filter((_action, index) => availability[index]);
  return {
    actions,
    canReact,
    runAction: (name: string) =>
      actions.find(action => action.name === name)?.runAction(context),
  };
}
