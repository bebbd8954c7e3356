import { useMutation } from '@tanstack/react-query';
import { DAY_MS, MAX_GROUPS_PER_CODE } from '@wardline/protocol';
import { useState } from 'react';
import { View } from 'react-native';
import { PlacementEndField } from '../components/joinRequests/PlacementEndField';
import { showErrorIfClosed } from '../hooks/errorToasts';
import { useLiveQuery } from '../hooks/useLiveQuery';
import { useSession } from '../hooks/useServices';
import { t } from '../i18n';
import { getErrorText } from '../i18n/getErrorText';
import type { MainScreenProps } from '../navigation/routes/types';
import { listManagedGroupIds } from '../services/features/groups/groupMembers';
import { setListMembership } from '../services/infrastructure/runtime/lists';
import {
  Button,
  Card,
  Chip,
  ChipRow,
  FormPage,
  InlineError,
  Row,
  SectionLabel,
} from '../ui';

const LIFETIME_DAY_OPTIONS = [1, 7, 30];
const MAX_USE_COUNT_OPTIONS = [10, 25, 100, 500];

interface NumberChoiceProps {
  label: string;
  options: readonly number[];
  value: number;
  formatOption: (option: number) => string;
  onChange: (option: number) => void;
}

function NumberChoice({ label, options, ...props }: NumberChoiceProps) {
  return (
    <View>
      <SectionLabel inset="none">{label}</SectionLabel>
      <ChipRow label={label} isWrapping>
        {options.map(option => (
          <Chip
            key={option}
            label={props.formatOption(option)}
            isSelected={option === props.value}
            onPress={() => props.onChange(option)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

function getSelectionError(groupCount: number): string | null {
  if (groupCount > MAX_GROUPS_PER_CODE) {
    return t('groupCodes.tooManyGroupsError', { limit: MAX_GROUPS_PER_CODE });
  }
  return groupCount === 0 ? t('groupCodes.noGroupError') : null;
}

export function NewGroupCodeScreen({
  navigation,
  route: { params },
}: MainScreenProps<'NewGroupCode'>) {
  const { groupCodes } = useSession();
  const groups = useLiveQuery(
    session =>
      listManagedGroupIds(session)
        .filter(id => !session.conversations.isCommunity(id))
        .map(id => ({ id, title: session.names.getConversationTitle(id) }))
        .sort((left, right) => left.title.localeCompare(right.title)),
    [],
  );
  const [chosenIds, setChosenIds] = useState<readonly string[]>([
    params.conversationId,
  ]);
  const [lifetimeDays, setLifetimeDays] = useState(7);
  const [maxUseCount, setMaxUseCount] = useState(100);
  const [placementEndsAt, setPlacementEndsAt] = useState<number | null>(null);
  const conversationIds = chosenIds.filter(id =>
    groups.some(group => group.id === id),
  );
  const selectionError = getSelectionError(conversationIds.length);

  const { mutate, isPending, error } = useMutation({
    mutationFn: () =>
      groupCodes.createCode({
        conversationIds,
        lifetimeMs: lifetimeDays * DAY_MS,
        maxUseCount,
        placementEndsAt,
      }),
    onSuccess({ conversationIds: [conversationId] }) {
      if (conversationId && navigation.isFocused()) {
        navigation.popTo('GroupCodes', { conversationId });
      }
    },
    onError: failure => showErrorIfClosed(navigation, failure),
  });

  return (
    <FormPage
      headerTitle={t('groupCodes.formTitle')}
      background="grouped"
      onBack={navigation.goBack}
      footer={
        <>
          <InlineError
            text={selectionError ?? (error && getErrorText(error))}
          />
          <Button
            label={t('groupCodes.create')}
            isDisabled={selectionError !== null}
            isLoading={isPending}
            onPress={() => mutate()}
          />
        </>
      }
      testID="new-group-code-screen"
    >
      <View>
        <SectionLabel inset="none">{t('groupCodes.groupsLabel')}</SectionLabel>
        <Card
          hasMargin={false}
          role="group"
          aria-label={t('groupCodes.groupsLabel')}
        >
          {groups.map(({ id, title }) => (
            <Row
              key={id}
              title={title}
              control="checkbox"
              isChecked={chosenIds.includes(id)}
              onPress={() =>
                setChosenIds(ids =>
                  setListMembership(ids, id, !ids.includes(id)),
                )
              }
            />
          ))}
        </Card>
        <NumberChoice
          label={t('groupCodes.lifetimeLabel')}
          options={LIFETIME_DAY_OPTIONS}
          value={lifetimeDays}
          formatOption={count => t('groupCodes.days', { count })}
          onChange={setLifetimeDays}
        />
        <NumberChoice
          label={t('groupCodes.maxUseLabel')}
          options={MAX_USE_COUNT_OPTIONS}
          value={maxUseCount}
          formatOption={String}
          onChange={setMaxUseCount}
        />
      </View>
      <PlacementEndField
        endsAt={placementEndsAt}
        onChange={setPlacementEndsAt}
      />
    </FormPage>
  );
}
