import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { showErrorToast } from '../../hooks/errorToasts';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import { listPossibleIdentifiers } from '../../services/features/cases/possibleIdentifiers';
import { listPhotos } from '../../services/features/photos/photoDefinitions';
import {
  type CaseNaming,
  createForwardOrigin,
  findSourceCaseName,
} from '../../services/messaging/forwarding/forwardOrigin';
import type { MessageEntry } from '../../services/messaging/model/types';
import { spacing } from '../../theme';
import { AppText, Button, Card, Notice, Row, showToast } from '../../ui';
import { getMessagePreview } from '../payloads/messagePreview';
import { usePayloadViews } from '../payloads/usePayloadViews';
import { ForwardLabel } from './ForwardLabel';

interface CopyConfirmationProps {
  message: MessageEntry;
  /** The destination. */
  conversationId: string;
  /** Unless it is `none`, the user can include or omit the patient reference. */
  initialNaming: CaseNaming;
  submitLabel: string;
  /** Resolves to the copy's id. */
  queueCopy: (naming: CaseNaming) => Promise<string>;
  onDidQueue: () => void;
  onCancel: () => void;
  /** Shown above the preview. */
  children?: ReactNode;
}

/** The content of a sheet that shows a copy as its recipients will see it, and queues it. */
export function CopyConfirmation({
  message,
  conversationId,
  initialNaming,
  submitLabel,
  queueCopy,
  onDidQueue,
  onCancel,
  children,
}: CopyConfirmationProps) {
  const session = useSession();
  const views = usePayloadViews();
  const [naming, setNaming] = useState(initialNaming);
  const { origin, hasReference, isStored, isCommunity } = useLiveQuery(
    services => ({
      origin: createForwardOrigin(services, [message], conversationId, naming),
      hasReference: !!findSourceCaseName(services, message)?.patientReference,
      isStored: services.forwarder.hasStoredAttachments(message),
      isCommunity: services.conversations.isCommunity(conversationId),
    }),
    [conversationId, message, naming],
  );
  const { mutate, isPending, isSuccess } = useMutation({
    mutationFn: () => queueCopy(naming),
    onSuccess(messageId) {
      const chatTitle = session.names.getConversationTitle(conversationId);
      showToast(
        session.outbox.getItem({ conversationId, messageId }) &&
          !session.connection.isConnected()
          ? { tone: 'warning', text: t('forwarding.queuedOffline') }
          : { tone: 'success', text: t('forwarding.queued', { chatTitle }) },
      );
    },
    onError: showErrorToast,
  });
  const noConsentCount = listPhotos(session, message.content).filter(
    photo => photo && !photo.hasConsent,
  ).length;
  const findings =
    isCommunity &&
    listPossibleIdentifiers(session.payloads.getSearchText(message.content))
      .map(finding => t('identifierReview.finding', { finding }))
      .join(t('lists.separator'));
  const warnings = [
    !isStored && t('forwarding.notStored'),
    isCommunity && t('forwarding.communityWarning'),
    findings && t('identifierReview.findings', { findings }),
    noConsentCount > 0 && t('forwarding.noConsent', { count: noConsentCount }),
  ].filter(Boolean);

  return (
    <>
      {children}
      <Card isPadded hasMargin={false} style={styles.preview}>
        <ForwardLabel origin={origin} />
        <AppText numberOfLines={4}>
          {getMessagePreview(views, { content: message.content })}
        </AppText>
        {origin.expiryDays ? (
          <AppText variant="caption" tone="secondary">
            {t('forwarding.expiry', { count: origin.expiryDays })}
          </AppText>
        ) : null}
      </Card>
      {initialNaming !== 'none' && hasReference && (
        <Card hasMargin={false}>
          <Row
            title={t('forwarding.includePatient')}
            control="switch"
            isChecked={naming === 'patient'}
            onPress={() =>
              setNaming(naming === 'patient' ? 'title' : 'patient')
            }
          />
        </Card>
      )}
      {warnings.length > 0 && (
        <Notice tone="warning" text={warnings.join(' ')} />
      )}
      <Button
        label={submitLabel}
        isDisabled={!isStored || isSuccess}
        isLoading={isPending}
        onPress={() => mutate(undefined, { onSuccess: onDidQueue })}
      />
      <Button
        variant="secondary"
        label={t('common.cancel')}
        onPress={onCancel}
      />
    </>
  );
}

const styles = StyleSheet.create({ preview: { gap: spacing.sm } });
