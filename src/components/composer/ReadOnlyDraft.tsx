import { trimInput } from '@wardline/protocol';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';
import { saveOrShowError } from '../../hooks/errorToasts';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import { EMPTY_DRAFT } from '../../services/messaging/drafts/drafts';
import type { TimelineRef } from '../../services/messaging/model/types';
import { createThemedStyles, useTheme } from '../../theme';
import { AppText, IconButton, showToast, useConfirmation } from '../../ui';
import { VoiceDraftBar } from '../voiceNotes/VoiceDraftBar';

/** What the composer held when the conversation became read-only. It can be copied, played or discarded. */
export function ReadOnlyDraft({ timeline }: { timeline: TimelineRef }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { drafts, platform } = useSession();
  const requestConfirmation = useConfirmation();
  const text = useLiveQuery(
    () => trimInput(drafts.getDraft(timeline).text),
    [drafts, timeline],
  );

  function copyDraft(): void {
    platform.clipboard.copyText(text);
    showToast({ tone: 'success', text: t('message.copied') });
  }

  async function discardDraft(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      ...t('drafts.discardConfirmation', { returnObjects: true }),
      isDestructive: true,
    });
    if (isConfirmed) {
      saveOrShowError(() => drafts.updateDraft(timeline, EMPTY_DRAFT));
    }
  }

  return (
    <View style={styles.container}>
      <VoiceDraftBar timeline={timeline} />
      {text !== '' && (
        <View style={styles.draft} testID="read-only-draft">
          <View style={styles.text}>
            <AppText variant="secondary" tone="secondary" numberOfLines={2}>
              <AppText variant="secondary" weight="600">
                {t('chats.draft')}
              </AppText>{' '}
              {text}
            </AppText>
          </View>
          <IconButton
            icon={Copy}
            label={t('message.copy')}
            onPress={copyDraft}
          />
          <IconButton
            icon={Trash}
            color={colors.dangerText}
            label={t('drafts.discard')}
            onPress={discardDraft}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  container: { paddingHorizontal: spacing.sm },
  draft: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.xs,
  },
  text: { flex: 1, paddingHorizontal: spacing.sm },
}));
