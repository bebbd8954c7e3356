import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import {
  describeCodeRejection,
  describeMalformedCode,
} from '../components/joinRequests/describeCodeErrors';
import { GroupCodeSummary } from '../components/joinRequests/GroupCodeSummary';
import { TeamChoiceRow } from '../components/teams/TeamChoiceRow';
import { showErrorIfClosed } from '../hooks/errorToasts';
import { useServices, useSession } from '../hooks/useServices';
import { t } from '../i18n';
import type { MainScreenProps } from '../navigation/routes/types';
import {
  extractGroupCode,
  formatGroupCode,
} from '../services/features/joinRequests/groupCodeText';
import { NetworkError } from '../services/infrastructure/runtime/errors';
import {
  Button,
  Card,
  FormPage,
  InlineError,
  showToast,
  TextField,
} from '../ui';

type JoinGroupScreenProps = MainScreenProps<'JoinGroup'>;

function normalizeCodeText(text: string): string {
  const code = extractGroupCode(text);
  return code ? formatGroupCode(code) : text;
}

export function JoinGroupScreen(props: JoinGroupScreenProps) {
  const { navigation, route } = props;
  const { groupLinks } = useServices();
  useEffect(
    () => navigation.addListener('beforeRemove', groupLinks.deleteStoredLink),
    [groupLinks, navigation],
  );
  // A second link gives this route new params.
  return <JoinGroupForm key={route.params?.codeText} {...props} />;
}

function JoinGroupForm({ navigation, route }: JoinGroupScreenProps) {
  const { groupCodes } = useSession();
  const initialText = route.params?.codeText ?? '';
  const [text, setText] = useState(() => normalizeCodeText(initialText));
  const [wasSubmitted, setWasSubmitted] = useState(initialText !== '');
  const [isTeamOptIn, setIsTeamOptIn] = useState(false);
  const code = extractGroupCode(text);
  const previewQuery = useQuery({
    queryKey: ['groupCodePreview', code],
    queryFn: code ? () => groupCodes.previewCode(code) : skipToken,
    staleTime: Infinity,
    gcTime: 0,
  });
  const preview = previewQuery.data;
  const { mutate, isPending, error } = useMutation({
    mutationFn: (enteredCode: string) =>
      groupCodes.redeemCode(enteredCode, isTeamOptIn),
    onSuccess() {
      showToast({ tone: 'success', text: t('groupCodes.askSuccess') });
      if (navigation.isFocused()) {
        navigation.popTo('Tabs', { screen: 'Chats' });
      }
    },
    onError: failure => showErrorIfClosed(navigation, failure),
  });

  useEffect(() => preview && Keyboard.dismiss(), [preview]);

  function submitCode(): void {
    setWasSubmitted(true);
    if (code && !previewQuery.isFetching) {
      void previewQuery.refetch();
    }
  }

  if (code && preview) {
    return (
      <FormPage
        headerTitle={t('groupCodes.join')}
        onBack={navigation.goBack}
        footer={
          <>
            <InlineError text={error && describeCodeRejection(error)} />
            <Button
              label={t('groupCodes.ask')}
              isLoading={isPending}
              onPress={() => mutate(code)}
            />
          </>
        }
        testID="join-group-screen"
      >
        <GroupCodeSummary preview={preview} />
        {preview.hasTeam && (
          <Card hasMargin={false}>
            <TeamChoiceRow
              isChecked={isTeamOptIn}
              onPress={() => setIsTeamOptIn(!isTeamOptIn)}
            />
          </Card>
        )}
      </FormPage>
    );
  }
  return (
    <FormPage
      title={t('groupCodes.join')}
      description={t('groupCodes.joinDescription')}
      onBack={navigation.goBack}
      footer={
        <Button
          label={
            previewQuery.error instanceof NetworkError
              ? t('common.retry')
              : t('common.continue')
          }
          isLoading={previewQuery.isFetching}
          onPress={submitCode}
        />
      }
      testID="join-group-screen"
    >
      <TextField
        label={t('groupCodes.codeLabel')}
        value={text}
        error={
          wasSubmitted && !code
            ? describeMalformedCode(text)
            : previewQuery.error && describeCodeRejection(previewQuery.error)
        }
        onChangeText={newText => {
          setText(normalizeCodeText(newText));
          setWasSubmitted(false);
        }}
        onSubmitEditing={submitCode}
        multiline
        submitBehavior="submit"
        autoFocus={initialText === ''}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
      />
    </FormPage>
  );
}
