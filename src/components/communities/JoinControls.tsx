import { useMutation } from '@tanstack/react-query';
import { type Listing, MAX_GROUP_MEMBER_COUNT } from '@wardline/protocol';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import { getErrorText } from '../../i18n/getErrorText';
import { showConversation } from '../../navigation/routes/showConversation';
import { Button, Notice } from '../../ui';
import { useJoinState } from './useListings';

/** Ask to join, the state of that request, or why the user cannot ask. */
export function JoinControls({ listing }: { listing: Listing }) {
  const { conversationId, isVerifiedOnly, memberCount } = listing;
  const { communities, joinRequests } = useSession();
  const navigation = useMainNavigation();
  const { isMember, request } = useJoinState(conversationId);
  const isVerified = useLiveQuery(
    ({ profiles, userId }) => !!profiles.getProfile(userId)?.isVerified,
    [],
  );
  const { mutate, isPending, error } = useMutation({
    mutationFn: (sendRequest: () => Promise<void>) => sendRequest(),
  });
  const errorNotice = error && (
    <Notice tone="danger" text={getErrorText(error)} />
  );

  async function requestAdmission(): Promise<void> {
    await communities.requestAdmission(conversationId);
    await joinRequests.refreshRequests();
  }

  if (isMember) {
    return (
      <Button
        label={t('communities.open')}
        onPress={() => showConversation(navigation, conversationId)}
      />
    );
  }
  if (request) {
    return (
      <>
        <Notice
          tone={request.isDeclined ? 'warning' : 'success'}
          text={
            request.isDeclined
              ? t('communities.requestDeclined')
              : t('communities.requestSent')
          }
        />
        <Button
          variant="secondary"
          label={
            request.isDeclined
              ? t('common.dismiss')
              : t('communities.withdrawRequest')
          }
          isLoading={isPending}
          onPress={() => mutate(() => joinRequests.withdrawRequest(request))}
        />
        {errorNotice}
      </>
    );
  }
  if (isVerifiedOnly && !isVerified) {
    return (
      <Notice tone="warning" text={t('errors.codes.verification_required')} />
    );
  }
  if (memberCount >= MAX_GROUP_MEMBER_COUNT) {
    return <Notice tone="warning" text={t('communities.full')} />;
  }
  return (
    <>
      <Button
        label={t('communities.askToJoin')}
        isLoading={isPending}
        onPress={() => mutate(requestAdmission)}
      />
      {errorNotice}
    </>
  );
}
