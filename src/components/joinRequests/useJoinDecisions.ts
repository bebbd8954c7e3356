import { useMutation } from '@tanstack/react-query';
import type { ScreenSession } from '../../bootstrap/screenServices';
import { showErrorToast } from '../../hooks/errorToasts';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import type { ApprovalOutcome } from '../../services/features/joinRequests/admitRequesters';
import type { AssessedJoinRequest } from '../../services/features/joinRequests/assessJoinRequest';
import { type ConfirmationOptions, showToast, useConfirmation } from '../../ui';
import { formatGroupTitles } from '../groups/formatGroupTitles';
import { createActionConfirmation } from '../people/useContactActions';

type Requests = readonly AssessedJoinRequest[];

interface Decision {
  /** Identifies the button that shows progress. */
  readonly key: string;
  readonly submitDecision: () => Promise<ApprovalOutcome | null>;
}

function showOutcome(session: ScreenSession, outcome: ApprovalOutcome): void {
  const { admittedCount, pendingCount: count, fullConversationIds } = outcome;
  if (fullConversationIds.length > 0) {
    const groups = formatGroupTitles(session, fullConversationIds);
    showToast({
      tone: 'warning',
      title: t('errors.codes.group_full'),
      text: t('joinRequests.noCapacity', { groups, count }),
    });
  } else if (count > 0) {
    showToast({
      tone: 'warning',
      text: t('joinRequests.notAdmitted', { count }),
    });
  } else {
    showToast({
      tone: 'success',
      text: t('joinRequests.approveSuccess', { count: admittedCount }),
    });
  }
}

function createBulkConfirmation(requests: Requests): ConfirmationOptions {
  const count = requests.filter(({ profile }) => !profile.isVerified).length;
  return {
    title: t('joinRequests.approveAllTitle', { count: requests.length }),
    body: t('joinRequests.approveAllBody'),
    warning: count > 0 ? t('joinRequests.selfDeclared', { count }) : undefined,
    confirmLabel: t('joinRequests.approve'),
  };
}

/** Button props for the decisions on join requests, of which one runs at a time. */
export function useJoinDecisions() {
  const session = useSession();
  const { joinRequests } = session;
  const requestConfirmation = useConfirmation();
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (decision: Decision) => decision.submitDecision(),
    onSuccess: outcome => outcome && showOutcome(session, outcome),
    onError: showErrorToast,
  });

  const getButtonProps = (
    key: string,
    submitDecision: Decision['submitDecision'],
    createConfirmation: () => ConfirmationOptions | null = () => null,
  ) => ({
    isLoading: isPending && variables.key === key,
    isDisabled: isPending && variables.key !== key,
    async onPress() {
      const confirmation = createConfirmation();
      if (!confirmation || (await requestConfirmation(confirmation))) {
        mutate({ key, submitDecision });
      }
    },
  });

  const declineRequests = (requests: Requests) =>
    joinRequests.declineRequests(requests).then(() => null);

  return {
    getApproveProps(request: AssessedJoinRequest, name: string) {
      const { requestId, status, userId } = request;
      const key = `approve/${requestId}`;
      if (status === 'unconfirmed_key') {
        return getButtonProps(
          key,
          () => joinRequests.confirmAndApprove(request),
          () =>
            createActionConfirmation(
              'confirm',
              session.profiles.getProfile(userId)
                ? session.names.getPersonName(userId)
                : name,
            ),
        );
      }
      return getButtonProps(
        key,
        () => joinRequests.approveRequests([request]),
        () =>
          status === 'verified' || status === 'open'
            ? null
            : {
                title: t('joinRequests.approveTitle', { name }),
                body: t('joinRequests.disclosure'),
                warning: t(`joinRequests.warnings.${status}`),
                confirmLabel: t('joinRequests.approve'),
              },
      );
    },

    getDeclineProps: (request: AssessedJoinRequest) =>
      getButtonProps(`decline/${request.requestId}`, () =>
        declineRequests([request]),
      ),

    /** A request that arrives during the confirmation is not included. */
    getApproveAllProps: (requests: Requests) =>
      getButtonProps(
        'approve',
        () => joinRequests.approveRequests(requests),
        () => createBulkConfirmation(requests),
      ),

    getDeclineAllProps: (requests: Requests) =>
      getButtonProps(
        'decline',
        () => declineRequests(requests),
        () => ({
          title: t('joinRequests.declineAllTitle', { count: requests.length }),
          body: t('joinRequests.declineAllBody'),
          confirmLabel: t('joinRequests.decline'),
          isDestructive: true,
        }),
      ),
  };
}

export type JoinDecisions = ReturnType<typeof useJoinDecisions>;
