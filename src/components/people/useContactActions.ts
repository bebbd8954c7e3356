import { useMutation } from '@tanstack/react-query';
import type { Contact, Profile } from '@wardline/protocol';
import type { ScreenSession } from '../../bootstrap/screenServices';
import { showErrorToast } from '../../hooks/errorToasts';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import { assertDefined } from '../../services/infrastructure/runtime/errors';
import {
  type ButtonProps,
  type ConfirmationOptions,
  showToast,
  useConfirmation,
} from '../../ui';

/** The actions that show a confirmation sheet first. */
type GuardedAction = 'block' | 'confirm' | 'reject';
export type ContactAction =
  GuardedAction | 'connect' | 'accept' | 'decline' | 'withdraw' | 'unblock';

interface ActionRequest {
  readonly action: ContactAction;
  readonly profile: Profile;
  readonly name: string;
  /** As it was when the user chose the action, so a key that changes during the confirmation is not confirmed. */
  readonly contact: Contact | undefined;
}

async function applyAction(
  { contacts, approvals }: ScreenSession,
  { action, profile: { userId }, contact }: ActionRequest,
): Promise<unknown> {
  const getConnectionId = () =>
    assertDefined(contact?.connectionId, 'connectionId');
  switch (action) {
    case 'connect':
      return contacts.requestConnection(userId);
    case 'accept':
      return contacts.acceptRequest(getConnectionId());
    case 'decline':
    case 'withdraw':
      return contacts.declineRequest(getConnectionId());
    case 'block':
    case 'unblock':
      return contacts.setBlocked(userId, action === 'block');
    case 'confirm':
      return approvals.confirmColleague({
        userId,
        identityPublicKey: assertDefined(
          contact?.identityPublicKey,
          'identityPublicKey',
        ),
      });
    case 'reject':
      return approvals.rejectColleague(userId);
  }
}

function isGuardedAction(action: ContactAction): action is GuardedAction {
  return action === 'block' || action === 'confirm' || action === 'reject';
}

export function createActionConfirmation(
  action: GuardedAction,
  name: string,
): ConfirmationOptions {
  return {
    title: t(`contacts.actions.${action}.confirmation.title`, { name }),
    body: t(`contacts.actions.${action}.confirmation.body`),
    confirmLabel: t(`contacts.actions.${action}.confirmation.confirmLabel`),
    isDestructive: action !== 'confirm',
  };
}

/** Changes the connection with one user, one action at a time. */
export function useContactActions(profile: Profile, name: string) {
  const session = useSession();
  const requestConfirmation = useConfirmation();
  const hasStateChanged = (request: ActionRequest) =>
    session.contacts.getContact(request.profile.userId)?.state !==
    request.contact?.state;

  const { mutate, variables, isPending, error } = useMutation({
    mutationFn: (request: ActionRequest) => applyAction(session, request),
    onSuccess(_result, request) {
      const isAcceptedAtOnce =
        request.action === 'connect' &&
        session.contacts.getContact(request.profile.userId)?.state ===
          'accepted';
      const action = isAcceptedAtOnce ? 'accept' : request.action;
      showToast({
        tone: 'success',
        text: t(`contacts.actions.${action}.success`, { name: request.name }),
      });
    },
    onError(failure, request) {
      // The inline error disappears with the state that it belongs to.
      if (hasStateChanged(request)) {
        showErrorToast(failure);
      }
    },
  });
  // A recycled list row keeps the mutation of the user that it showed before.
  const currentRequest =
    variables?.profile.userId === profile.userId && !hasStateChanged(variables)
      ? variables
      : null;
  const pendingAction = isPending ? currentRequest?.action : undefined;

  async function runAction(action: ContactAction): Promise<void> {
    const contact = session.contacts.getContact(profile.userId);
    const isConfirmed =
      !isGuardedAction(action) ||
      (await requestConfirmation(createActionConfirmation(action, name)));
    if (isConfirmed) {
      mutate({ action, profile, name, contact });
    }
  }

  return {
    error: currentRequest && error,
    retryAction: () => currentRequest && mutate(currentRequest),
    getButtonProps: (action: ContactAction): ButtonProps => ({
      label: t(`contacts.actions.${action}.label`),
      'aria-label': t(`contacts.actions.${action}.namedLabel`, { name }),
      isLoading: pendingAction === action,
      isDisabled: !!pendingAction && pendingAction !== action,
      onPress: () => runAction(action),
    }),
  };
}

export type ContactActions = ReturnType<typeof useContactActions>;
