import FileText from 'lucide-react-native/icons/file-text';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { t } from '../../i18n';
import { containsPatientReference } from '../../services/features/cases/patientReference';
import { listPhotos } from '../../services/features/photos/photoDefinitions';
import { listAttachmentRefs } from '../../services/messaging/attachments/attachmentRef';
import type { MessageEntry } from '../../services/messaging/model/types';
import { Card, IconTile, Row } from '../../ui';
import { getMessagePreview } from '../payloads/messagePreview';
import { usePayloadViews } from '../payloads/usePayloadViews';
import { PhotoThumbnail } from '../photos/PhotoThumbnail';

export interface ReferralChoices {
  readonly isReferenceKept: boolean;
  /** Null while the thread's files are left out. */
  readonly fileMessageIds: readonly string[] | null;
}

export const DEFAULT_REFERRAL_CHOICES: ReferralChoices = {
  isReferenceKept: false,
  fileMessageIds: null,
};

interface ReferralOptionsProps {
  patientReference: string;
  fileMessages: readonly MessageEntry[];
  choices: ReferralChoices;
  onChange: (choices: ReferralChoices) => void;
}

/** What a second opinion takes from its original case, besides the text and photos of the `case` message. */
export function ReferralOptions({
  patientReference,
  fileMessages,
  choices,
  onChange,
}: ReferralOptionsProps) {
  const { isReferenceKept, fileMessageIds } = choices;
  const views = usePayloadViews();
  const files = useLiveQuery(
    session =>
      fileMessages.map(message => {
        const photos = listPhotos(session, message.content);
        const isStored = session.forwarder.hasStoredAttachments(message);
        const notes = [
          session.names.getPersonName(message.senderId),
          !isStored && t('secondOpinion.fileNotes.notStored'),
          photos.some(photo => photo && !photo.hasConsent) &&
            t('secondOpinion.fileNotes.noConsent'),
          containsPatientReference(
            session.payloads.getSearchText(message.content),
            patientReference,
          ) && t('secondOpinion.fileNotes.hasReference'),
        ];
        return {
          messageId: message.messageId,
          title: getMessagePreview(views, message),
          subtitle: notes.filter(Boolean).join(' · '),
          photoRef: listAttachmentRefs(message, photos)[0],
          isStored,
        };
      }),
    [fileMessages, patientReference, views],
  );
  const setFileMessageIds = (messageIds: readonly string[] | null) =>
    onChange({ ...choices, fileMessageIds: messageIds });

  return (
    (patientReference !== '' || files.length > 0) && (
      <Card hasMargin={false}>
        {patientReference !== '' && (
          <Row
            title={t('secondOpinion.keepReference')}
            subtitle={patientReference}
            control="switch"
            isChecked={isReferenceKept}
            onPress={() =>
              onChange({ ...choices, isReferenceKept: !isReferenceKept })
            }
          />
        )}
        {files.length > 0 && (
          <Row
            title={t('secondOpinion.includeFiles')}
            subtitle={t('secondOpinion.includeFilesHint')}
            control="switch"
            isChecked={!!fileMessageIds}
            onPress={() =>
              setFileMessageIds(
                fileMessageIds
                  ? null
                  : files.flatMap(file =>
                      file.isStored ? file.messageId : [],
                    ),
              )
            }
          />
        )}
        {fileMessageIds &&
          files.map(({ messageId, title, subtitle, photoRef, isStored }) => (
            <Row
              key={messageId}
              title={title}
              subtitle={subtitle}
              trailing={
                photoRef ? (
                  <PhotoThumbnail attachmentRef={photoRef} size={44} />
                ) : (
                  <IconTile icon={FileText} color="blue" />
                )
              }
              control="checkbox"
              isChecked={fileMessageIds.includes(messageId)}
              isDisabled={!isStored && !fileMessageIds.includes(messageId)}
              onPress={() =>
                setFileMessageIds(
                  fileMessageIds.includes(messageId)
                    ? fileMessageIds.filter(other => other !== messageId)
                    : [...fileMessageIds, messageId],
                )
              }
            />
          ))}
      </Card>
    )
  );
}
