import { MAX_POLL_OPTION_COUNT } from '@wardline/protocol';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { ThreadLabel } from '../components/cases/ThreadLabel';
import { useSendForm } from '../hooks/useSendForm';
import { useSession } from '../hooks/useServices';
import { caseFormText } from '../i18n/cases';
import { pollFormText } from '../i18n/polls';
import type { MainScreenProps } from '../navigation/types';
import {
  MIN_POLL_OPTION_COUNT,
  parsePollForm,
  type PollFieldError,
} from '../services/polls/pollForm';
import { createThemedStyles } from '../theme';
import {
  AppText,
  Button,
  Card,
  FormPage,
  IconButton,
  InlineError,
  Row,
  TextField,
} from '../ui';

export function NewPollScreen({
  navigation,
  route: { params: timeline },
}: MainScreenProps<'NewPoll'>) {
  const { composer } = useSession();
  const styles = useStyles();
  const [question, setQuestion] = useState('');
  const [options, setOptions] = useState(['', '']);
  const [isMultipleChoice, setIsMultipleChoice] = useState(false);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { poll, questionError, optionErrors } = parsePollForm({
    question,
    options,
    isMultipleChoice,
  });
  const { isSending, errorText, submitForm } = useSendForm({
    timeline,
    hasInput: [question, ...options].some(text => text.trim()),
    discardConfirmation: pollFormText.discardConfirmation,
  });

  function getFieldErrorText<Code extends PollFieldError>(
    texts: Record<Code, string>,
    code: Code | null = null,
  ) {
    return code && (hasSubmitted || code !== 'required') ? texts[code] : null;
  }

  function submitPoll(): void {
    setHasSubmitted(true);
    if (poll) {
      submitForm(() =>
        composer.sendContent(timeline, { kind: 'poll', ...poll }),
      );
    }
  }

  return (
    <FormPage
      headerTitle={pollFormText.title}
      onBack={navigation.goBack}
      footer={
        <>
          <InlineError
            text={hasSubmitted && !poll ? caseFormText.checkFields : errorText}
          />
          <Button
            label={pollFormText.submit}
            isLoading={isSending}
            onPress={submitPoll}
          />
        </>
      }
    >
      {timeline.caseId !== null && (
        <ThreadLabel
          conversationId={timeline.conversationId}
          caseId={timeline.caseId}
        />
      )}
      <TextField
        label={pollFormText.question}
        error={getFieldErrorText(pollFormText.questionErrors, questionError)}
        multiline
        value={question}
        onChangeText={setQuestion}
        inputStyle={styles.questionInput}
      />
      {options.map((option, index) => (
        <TextField
          key={index}
          label={pollFormText.formatOption(index)}
          error={getFieldErrorText(
            pollFormText.optionErrors,
            optionErrors[index],
          )}
          autoFocus={index >= MIN_POLL_OPTION_COUNT}
          value={option}
          onChangeText={text =>
            setOptions(
              options.map((other, otherIndex) =>
                otherIndex === index ? text : other,
              ),
            )
          }
          trailing={
            options.length > MIN_POLL_OPTION_COUNT && (
              <IconButton
                icon={X}
                iconSize={18}
                label={pollFormText.formatRemoveOption(index)}
                onPress={() =>
                  setOptions(
                    options.filter(
                      (_other, otherIndex) => otherIndex !== index,
                    ),
                  )
                }
                style={styles.removeButton}
              />
            )
          }
        />
      ))}
      {options.length < MAX_POLL_OPTION_COUNT && (
        <Button
          variant="secondary"
          size="medium"
          icon={Plus}
          label={pollFormText.addOption}
          onPress={() => setOptions([...options, ''])}
        />
      )}
      <Card hasMargin={false}>
        <Row
          title={pollFormText.multipleChoice}
          control="switch"
          isChecked={isMultipleChoice}
          onPress={() => setIsMultipleChoice(!isMultipleChoice)}
        />
      </Card>
      <AppText variant="subtitle" tone="secondary">
        {pollFormText.explanation}
      </AppText>
    </FormPage>
  );
}

const useStyles = createThemedStyles(() => ({
  questionInput: { minHeight: 74, fieldSizing: 'content' },
  removeButton: { marginEnd: -10 },
}));
