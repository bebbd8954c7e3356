import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { t } from '../../i18n';
import { setListMembership } from '../../services/infrastructure/runtime/lists';
import {
  getAttachmentKey,
  parseAttachmentKey,
  type AttachmentRef,
} from '../../services/messaging/attachments/attachmentRef';
import { spacing } from '../../theme';
import { Button, showToast } from '../../ui';
import { ChatPhotoGrid } from './ChatPhotoGrid';
import type { PhotoSelection } from './GridCell';
import { PhotoHeader } from './PhotoHeader';
import { VaultList } from './VaultList';
import { VaultSection } from './VaultSection';

const PICKED_KINDS = ['photo'] as const;

interface VaultPickerProps {
  maxCount: number;
  onSelect: (photoRefs: readonly AttachmentRef[]) => void;
  onClose: () => void;
}

export function VaultPicker({ maxCount, onSelect, onClose }: VaultPickerProps) {
  const [selectedKeys, setSelectedKeys] = useState<readonly string[]>([]);
  const [conversationId, setConversationId] = useState<string>();
  const chatTitle = useLiveQuery(
    session =>
      conversationId && session.names.getConversationTitle(conversationId),
    [conversationId],
  );

  const selection: PhotoSelection = {
    isSelected: photoRef => selectedKeys.includes(getAttachmentKey(photoRef)),
    togglePhoto(photoRef) {
      const photoKeys = setListMembership(
        selectedKeys,
        getAttachmentKey(photoRef),
        !selection.isSelected(photoRef),
      );
      if (photoKeys.length > maxCount) {
        const text = t('vault.selectionLimit', { count: maxCount });
        showToast({ tone: 'info', text });
      } else {
        setSelectedKeys(photoKeys);
      }
    },
  };

  return (
    <>
      <PhotoHeader
        title={t('vault.pickerTitle')}
        subtitle={chatTitle}
        isNested={!!conversationId}
        onClose={conversationId ? () => setConversationId(undefined) : onClose}
      />
      {conversationId ? (
        <ChatPhotoGrid conversationId={conversationId} selection={selection} />
      ) : (
        <VaultList
          kinds={PICKED_KINDS}
          renderSection={sectionId => (
            <VaultSection
              conversationId={sectionId}
              selection={selection}
              onSeeAll={setConversationId}
            />
          )}
        />
      )}
      <Button
        label={t('vault.addSelected', { count: selectedKeys.length })}
        isDisabled={selectedKeys.length === 0}
        onPress={() => onSelect(selectedKeys.map(parseAttachmentKey))}
        style={styles.submit}
      />
    </>
  );
}

const styles = StyleSheet.create({ submit: { margin: spacing.md } });
