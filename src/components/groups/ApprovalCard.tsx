import { useConfirmedMutation } from '../../hooks/useConfirmedMutation';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import { formatNameList } from '../../i18n/formatNameList';
import type { ApprovalRequest } from '../../services/features/groups/approvalRequests';
import type { ButtonProps } from '../../ui';
import { NewPhoneCard } from '../contacts/NewPhoneCard';
import { RequestButtons } from '../contacts/RequestButtons';
import {
  type ContactAction,
  createActionConfirmation,
} from '../people/useContactActions';
import { CompareCodeButton } from '../safetyCode/CompareCodeButton';

/** Asks an admin to confirm or reject a member who has registered again. */
export function ApprovalCard({ request }: { request: ApprovalRequest }) {
  const { approvals } = useSession();
  const { pendingKey, requestChange } = useConfirmedMutation();
  const { name, groupTitles } = useLiveQuery(
    session => ({
      name: session.names.getPersonName(request.userId),
      groupTitles: request.conversationIds.map(conversationId =>
        session.names.getConversationTitle(conversationId),
      ),
    }),
    [request],
  );

  function getButtonProps(action: ContactAction): ButtonProps {
    const isRejection = action === 'reject';
    const decision = isRejection ? 'reject' : 'confirm';
    return {
      label: t(`contacts.actions.${decision}.label`),
      'aria-label': t(`contacts.actions.${decision}.namedLabel`, { name }),
      isLoading: pendingKey === action,
      isDisabled: pendingKey !== null && pendingKey !== action,
      onPress: () =>
        requestChange({
          key: action,
          confirmation: createActionConfirmation(decision, name),
          submitChange: () =>
            isRejection
              ? approvals.rejectColleague(request.userId)
              : approvals.confirmColleague(request),
          successText: t(`contacts.actions.${decision}.success`, { name }),
        }),
    };
  }

  return (
    <NewPhoneCard
      name={name}
      advice={t('groups.approval.advice', {
        groups: formatNameList(
          groupTitles.map(item => t('lists.quotedItem', { item })),
        ),
      })}
      claimedFullName={request.claimedFullName}
    >
      <CompareCodeButton
        userId={request.userId}
        identityPublicKey={request.identityPublicKey}
      />
      <RequestButtons
        choices={['reject', 'confirm']}
        actions={{ getButtonProps }}
      />
    </NewPhoneCard>
  );
}
