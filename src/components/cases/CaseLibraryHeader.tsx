import ListFilter from 'lucide-react-native/icons/list-filter';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { ActionSheet, Button, Chip, CompactTextScope } from '../../ui';
import { useOpenCaseForm } from './useOpenCaseForm';

interface CaseLibraryHeaderProps {
  /** Null selects every conversation. */
  conversationId: string | null;
  onSelect: (conversationId: string | null) => void;
}

/** Reads the title of every conversation that has a case, so it is mounted only while it is on screen. */
function ConversationFilterSheet({
  conversationId,
  onSelect,
  ...sheetProps
}: CaseLibraryHeaderProps & {
  isOpen: boolean;
  onClose: () => void;
  onDidClose: () => void;
}) {
  const options = useLiveQuery(({ cases, conversationActivity, names }) => {
    const idsWithCases = new Set(cases.listCaseConversationIds());
    return [
      { id: null, label: t('cases.library.allChats') },
      ...conversationActivity
        .listConversationIds()
        .filter(id => idsWithCases.has(id))
        .map(id => ({ id, label: names.getConversationTitle(id) })),
    ];
  }, []);
  return (
    <ActionSheet
      {...sheetProps}
      label={t('cases.library.chatFilter')}
      title={t('cases.library.chatFilter')}
      actions={options.map(({ id, label }) => ({
        label,
        isSelected: id === conversationId,
        onPress: () => onSelect(id),
      }))}
    />
  );
}

/** The library's conversation filter, and New case. */
export function CaseLibraryHeader({
  conversationId,
  onSelect,
}: CaseLibraryHeaderProps) {
  const { composer } = useSession();
  const navigation = useMainNavigation();
  const isReadOnly = useIsReadOnly();
  const openCaseForm = useOpenCaseForm('push');
  const [sheet, setSheet] = useState<{ isOpen: boolean }>();
  const selectedLabel = useLiveQuery(
    ({ names }) =>
      conversationId
        ? names.getConversationTitle(conversationId)
        : t('cases.library.allChats'),
    [conversationId],
  );

  return (
    <View style={styles.row}>
      <View style={styles.filter}>
        <Chip
          role="button"
          icon={ListFilter}
          label={selectedLabel}
          isSelected={conversationId !== null}
          onPress={() => setSheet({ isOpen: true })}
          testID="case-chat-filter"
        />
      </View>
      <CompactTextScope>
        <Button
          size="small"
          icon={Plus}
          isDisabled={isReadOnly}
          label={t('caseForm.title')}
          onPress={() =>
            conversationId && !composer.getContentRestriction(conversationId)
              ? openCaseForm(conversationId)
              : navigation.navigate('NewCaseRecipient')
          }
        />
      </CompactTextScope>
      {sheet && (
        <ConversationFilterSheet
          isOpen={sheet.isOpen}
          conversationId={conversationId}
          onSelect={onSelect}
          onClose={() => setSheet({ isOpen: false })}
          onDidClose={() => setSheet(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.listMargin,
  },
  filter: { flex: 1, alignItems: 'flex-start' },
});
