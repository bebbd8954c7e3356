import { MAX_POLL_OPTION_COUNT } from '@wardline/protocol/payloads/polls';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { ThreadLabel } from '../components/cases/ThreadLabel';
import { SendFormPage } from '../components/composer/SendFormPage';
import { useSendForm } from '../hooks/useSendForm';
import { useSession } from '../hooks/useServices';
import { caseFormText } from '../i18n/cases';
import { pollFormText } from '../i18n/polls';
import type { MainScreenProps } from '../navigation/types';
import {
  MIN_POLL_OPTION_COUNT,
  parsePollForm,
  type PollFieldError,
} from '../services/features/polls/pollForm';
import { createThemedStyles } from '../theme';
import { AppText, Button, Card, IconButton, Row, TextField } from '../ui';

export function NewPollScreen({
  navigation,
  route: { params: timeline },
}: MainScreenProps<'NewPoll'>) {
  const { composer } = useSession();
  const styles = useStyles();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { form, values, updateValues, submitForm } = useSendForm({
    timeline,
    formName: 'poll',
    initialValues: { question: '', options: ['', ''], isMultipleChoice: false },
    listTexts: ({ question, options }) => [question, ...options],
    discardConfirmation: pollFormText.discardConfirmation,
  });
  const { question, options, isMultipleChoice } = values;
  const { poll, questionError, optionErrors } = parsePollForm(values);
  const setOptions = (newOptions: string[]) =>
    updateValues({ options: newOptions });

  function getFieldErrorText<Code extends PollFieldError>(
    texts: Record<Code, string>,
    code: Code | null = null,
  ) {
    return code && (hasSubmitted || code !== 'required') ? texts[code] : null;
  }

  function submitPoll(): void {
    setHasSubmitted(true);
    if (poll) {
      submitForm(sendOptions =>
        composer.sendContent(timeline, { kind: 'poll', ...poll }, sendOptions),
      );
    }
  }

  return (
    <SendFormPage
      headerTitle={pollFormText.title}
      onBack={navigation.goBack}
      form={form}
      validationError={hasSubmitted && !poll && caseFormText.checkFields}
      submitAction={{ label: pollFormText.submit, onPress: submitPoll }}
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
        onChangeText={text => updateValues({ question: text })}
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
          onPress={() => updateValues({ isMultipleChoice: !isMultipleChoice })}
        />
      </Card>
      <AppText variant="subtitle" tone="secondary">
        {pollFormText.explanation}
      </AppText>
    </SendFormPage>
  );
}

const useStyles = createThemedStyles(() => ({
  questionInput: { minHeight: 74, fieldSizing: 'content' },
  removeButton: { marginEnd: -10 },
}));
