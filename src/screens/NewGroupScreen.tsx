import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { MAX_GROUP_MEMBER_COUNT } from '@wardline/protocol';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GroupNameField } from '../components/groups/GroupNameField';
import { NobodyToAdd } from '../components/groups/NobodyToAdd';
import { getPersonRowProps } from '../components/people/getPersonRowProps';
import { PeoplePicker } from '../components/people/PeoplePicker';
import { useAdmissionErrorText } from '../components/people/useAdmissionErrorText';
import { usePeopleSelection } from '../components/people/usePeopleSelection';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { useLiveQuery } from '../hooks/useLiveQuery';
import { useSession } from '../hooks/useServices';
import { t } from '../i18n';
import { formatNameList } from '../i18n/formatNameList';
import type { MainScreenProps } from '../navigation/routes/types';
import { listAddablePeople } from '../services/features/groups/groupMembers';
import { getGroupTitleError } from '../services/infrastructure/e2ee/groupTitle';
import { spacing } from '../theme';
import {
  Avatar,
  Button,
  Card,
  FormPage,
  Notice,
  Row,
  Screen,
  StackHeader,
  StepIndicator,
  useAndroidBack,
} from '../ui';

export function NewGroupScreen({ navigation }: MainScreenProps<'NewGroup'>) {
  const { groups } = useSession();
  const isFocused = useIsFocused();
  const [conversationId] = useState(groups.createGroupId);
  const [step, setStep] = useState<1 | 2>(1);
  const [title, setTitle] = useState('');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const selection = usePeopleSelection(
    useLiveQuery(session => listAddablePeople(session), []),
  );
  const { selectedIds, selectedPeople } = selection;
  const { mutate, isPending, isSuccess, error } = useMutation({
    mutationFn: () => groups.createGroup(conversationId, title, selectedIds),
  });
  const errorText = useAdmissionErrorText(error);

  useDiscardGuard(
    !isSuccess && (selectedIds.length > 0 || title !== ''),
    t('groups.discardConfirmation', { returnObjects: true }),
  );
  useAndroidBack(isFocused && step === 2, returnToMembers);

  // An effect, so that removal is no longer prevented when the screen closes.
  useEffect(() => {
    if (isSuccess && isFocused) {
      navigation.popToTop();
      navigation.navigate('Conversation', { conversationId });
    }
  }, [conversationId, isFocused, isSuccess, navigation]);

  function returnToMembers(): void {
    if (!isPending) {
      setStep(1);
    }
  }

  function submitGroup(): void {
    setWasSubmitted(true);
    if (!isPending && !getGroupTitleError(title)) {
      mutate();
    }
  }

  if (step === 1) {
    return (
      <Screen testID="new-group-screen">
        <StackHeader title={t('groups.newGroup')} onBack={navigation.goBack} />
        <View style={styles.steps}>
          <StepIndicator
            step={1}
            stepCount={2}
            caption={t('groups.chooseMembersStep')}
          />
        </View>
        <PeoplePicker
          selection={selection}
          maxCount={MAX_GROUP_MEMBER_COUNT - 1}
          searchLabel={t('chats.searchColleagues')}
          emptyState={<NobodyToAdd />}
          submitButton={{
            label:
              selectedIds.length > 0
                ? t('groups.nextWithSelection', {
                    selectedCount: selectedIds.length,
                  })
                : t('groups.next'),
            onPress: () => setStep(2),
          }}
        />
      </Screen>
    );
  }
  return (
    <FormPage
      headerTitle={t('groups.newGroup')}
      background="grouped"
      onBack={returnToMembers}
      aboveTitle={
        <StepIndicator step={2} stepCount={2} caption={t('groups.nameStep')} />
      }
      footer={
        <>
          {errorText !== null && <Notice tone="danger" text={errorText} />}
          <Button
            label={t('groups.create')}
            isLoading={isPending}
            onPress={submitGroup}
          />
        </>
      }
      testID="new-group-screen"
    >
      <View style={styles.avatar}>
        <Avatar id={conversationId} name={title} kind="group" size={96} />
      </View>
      <GroupNameField
        value={title}
        onChangeText={setTitle}
        onSubmitEditing={submitGroup}
        readOnly={isPending}
        wasSubmitted={wasSubmitted}
      />
      <Card hasMargin={false}>
        <Row
          title={t('conversation.memberCount', {
            count: selectedIds.length + 1,
          })}
          subtitle={formatNameList(
            [
              t('names.you'),
              ...selectedPeople.map(person => getPersonRowProps(person).name),
            ],
            4,
          )}
          icon={UsersRound}
          iconColor="blue"
          onPress={returnToMembers}
        />
      </Card>
    </FormPage>
  );
}

const styles = StyleSheet.create({
  steps: { paddingHorizontal: spacing.formMargin, paddingVertical: spacing.sm },
  avatar: { alignItems: 'center' },
});
