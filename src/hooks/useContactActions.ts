import { useMutation } from '@tanstack/react-query';
import type { Contact, Profile } from '@wardline/protocol';
import type { ScreenSession } from '../bootstrap/screenServices';
import { type ContactActionText, contactActionText } from '../i18n/contacts';
import { assertDefined } from '../services/infrastructure/runtime/errors';
import {
  type ButtonProps,
  type ConfirmationOptions,
  showToast,
  useConfirmation,
} from '../ui';
import { showErrorToast } from './errorToasts';
import { useSession } from './useServices';

export type ContactAction = keyof typeof contactActionText;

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

export function createActionConfirmation(
  action: ContactAction,
  name: string,
): ConfirmationOptions {
  const text: ContactActionText = contactActionText[action];
  return {
    title: `${text.formatLabel(name)}?`,
    body: text.warning,
    confirmLabel: text.label,
    isDestructive: action !== 'confirm',
  };
}

/** Changes the connection with one person, one action at a time. */
export function useContactActions(profile: Profile, name: string) {
  const session = useSession();
  const requestConfirmation = useConfirmation();
  const hasStateChanged = (request: ActionRequest) =>
    session.contacts.getContact(request.profile.userId)?.state !==
    request.contact?.state;

  const { mutate, variables, isPending, error } = useMutation({
    mutationFn: (request: ActionRequest) => applyAction(session, request),
    onSuccess: (_result, request) =>
      showToast({
        tone: 'success',
        text: contactActionText[request.action].formatSuccess(request.name),
      }),
    onError(failure, request) {
      // The inline error disappears with the state that it belongs to.
      if (hasStateChanged(request)) {
        showErrorToast(failure);
      }
    },
  });
  // A recycled list row keeps the mutation of the person that it showed before.
  const currentRequest =
    variables?.profile.userId === profile.userId && !hasStateChanged(variables)
      ? variables
      : null;
  const pendingAction = isPending ? currentRequest?.action : undefined;

  async function runAction(action: ContactAction): Promise<void> {
    const contact = session.contacts.getContact(profile.userId);
    const text: ContactActionText = contactActionText[action];
    const isConfirmed =
      !text.warning ||
      (await requestConfirmation(createActionConfirmation(action, name)));
    if (isConfirmed) {
      mutate({ action, profile, name, contact });
    }
  }

  return {
    error: currentRequest && error,
    retryAction: () => currentRequest && mutate(currentRequest),
    getButtonProps: (action: ContactAction): ButtonProps => ({
      label: contactActionText[action].label,
      'aria-label': contactActionText[action].formatLabel(name),
      isLoading: pendingAction === action,
      isDisabled: !!pendingAction && pendingAction !== action,
      onPress: () => runAction(action),
    }),
  };
}

export type ContactActions = ReturnType<typeof useContactActions>;
