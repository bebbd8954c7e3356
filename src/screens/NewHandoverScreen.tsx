import {
  handoverNoteSchema,
  MAX_HANDOVER_ITEM_COUNT,
  MAX_HANDOVER_NOTE_LENGTH,
} from '@wardline/protocol/payloads/handovers';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { describeItems } from '../components/handovers/describeItems';
import { HandoverChoiceRow } from '../components/handovers/HandoverChoiceRow';
import { useHandoverSelection } from '../components/handovers/useHandoverSelection';
import { WarningNote } from '../components/message/WarningNote';
import { MemberField } from '../components/tasks/MemberField';
import { useAssignableMembers } from '../components/tasks/useAssignableMembers';
import { saveOrShowError } from '../hooks/errorToasts';
import { useSession } from '../hooks/useServices';
import { t } from '../i18n';
import type { MainScreenProps } from '../navigation/routes/types';
import { spacing } from '../theme';
import {
  AppText,
  Button,
  CompactTextScope,
  EmptyState,
  InlineError,
  Screen,
  StackHeader,
  TextField,
  VirtualList,
} from '../ui';

export function NewHandoverScreen({
  navigation,
}: MainScreenProps<'NewHandover'>) {
  const { handovers, names } = useSession();
  const [recipientId, setRecipientId] = useState<string | null>(null);
  const [note, setNote] = useState(handovers.getNoteDraft);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  // State would not stop a second call before the next render.
  const isSent = useRef(false);
  const selection = useHandoverSelection(recipientId);
  const { rows, items, unavailableItems } = selection;
  const members = useAssignableMembers(selection.conversationIds);
  const name = recipientId ? names.getPersonName(recipientId) : '';
  const largestItemCount = Math.max(items.cases.length, items.tasks.length);

  function findErrorText(): string | null {
    if (!recipientId) {
      return t('handovers.form.recipientRequired');
    }
    if (largestItemCount === 0) {
      return t('handovers.form.itemsRequired');
    }
    if (largestItemCount > MAX_HANDOVER_ITEM_COUNT) {
      return t('handovers.form.tooManyItems', {
        limit: MAX_HANDOVER_ITEM_COUNT,
      });
    }
    return handoverNoteSchema.safeParse(note).success
      ? null
      : t('caseForm.checkFields');
  }

  function sendHandover(): void {
    setHasSubmitted(true);
    if (recipientId && !findErrorText() && !isSent.current) {
      saveOrShowError(() => {
        handovers.sendHandover({ recipientId, note, ...items });
        isSent.current = true;
        navigation.popTo('Tasks');
      });
    }
  }

  const header = (
    <View style={styles.fields}>
      <MemberField
        label={t('handovers.form.recipient')}
        members={members}
        selectedId={recipientId}
        onSelect={setRecipientId}
      />
      <TextField
        label={t('handovers.form.note')}
        hint={t('handovers.form.noteHint', {
          count: Math.max(1, selection.includedConversationCount),
        })}
        characterLimit={MAX_HANDOVER_NOTE_LENGTH}
        multiline
        value={note}
        onChangeText={text => {
          setNote(text);
          saveOrShowError(() => handovers.setNoteDraft(text));
        }}
        inputStyle={styles.noteInput}
      />
    </View>
  );

  function renderRow({ item }: { item: (typeof rows)[number] }) {
    if (item.kind !== 'conversation') {
      const isAvailable = selection.isAvailable(item);
      return (
        <HandoverChoiceRow
          choice={item}
          isChecked={isAvailable && selection.isSelected(item)}
          isDisabled={!isAvailable}
          onChange={selection.selectChoice}
        />
      );
    }
    return (
      <View style={styles.conversation}>
        <AppText role="heading" variant="sectionLabel" tone="secondary">
          {item.title}
        </AppText>
        {!item.hasRecipient && (
          <WarningNote text={t('handovers.form.notInChat', { name })} />
        )}
      </View>
    );
  }

  return (
    <Screen testID="new-handover-screen">
      <StackHeader title={t('handovers.handOver')} onBack={navigation.goBack} />
      {rows.length === 0 ? (
        <EmptyState
          icon={ArrowRightLeft}
          title={t('handovers.form.emptyTitle')}
          body={t('handovers.form.emptyBody')}
        />
      ) : (
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <VirtualList
            data={rows}
            keyExtractor={row => row.id}
            getItemType={row => row.kind}
            renderItem={renderRow}
            ListHeaderComponent={header}
            ListFooterComponent={
              selection.hasHiddenChoices ? (
                <Button
                  variant="text"
                  label={t('handovers.form.showOthers')}
                  onPress={selection.showOthers}
                />
              ) : null
            }
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
          />
          <View style={styles.footer}>
            <CompactTextScope>
              {Object.values(unavailableItems).flat().length > 0 && (
                <WarningNote
                  text={t('handovers.form.remainingItems', {
                    items: describeItems(unavailableItems),
                    name,
                  })}
                />
              )}
              <InlineError text={hasSubmitted ? findErrorText() : null} />
              <Button
                label={
                  largestItemCount > 0
                    ? t('handovers.form.submit', {
                        items: describeItems(items),
                      })
                    : t('handovers.form.emptySubmit')
                }
                onPress={sendHandover}
              />
            </CompactTextScope>
          </View>
        </KeyboardAvoidingView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  fields: { gap: spacing.md, paddingHorizontal: spacing.formMargin },
  noteInput: { minHeight: 0 },
  conversation: {
    gap: spacing.xs,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.formMargin,
  },
  footer: {
    gap: 10,
    paddingHorizontal: spacing.formMargin,
    paddingVertical: spacing.md,
  },
});
