import {
  MAX_POLL_OPTION_COUNT,
  MAX_POLL_OPTION_LENGTH,
  MAX_POLL_QUESTION_LENGTH,
} from '@wardline/protocol/payloads/polls';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import {
  MIN_POLL_OPTION_COUNT,
  parsePollForm,
  type PollFieldError,
} from '../../services/features/polls/pollForm';
import { createThemedStyles } from '../../theme';
import { AppText, Button, Card, IconButton, Row, TextField } from '../../ui';
import { ThreadLabel } from '../cases/ThreadLabel';
import type { ContentFormProps } from '../payloads/contentForm';
import { SendFormPage } from '../sendForm/SendFormPage';
import { useSendForm } from '../sendForm/useSendForm';

export function PollForm({ timeline, onBack }: ContentFormProps) {
  const { composer } = useSession();
  const styles = useStyles();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { form, values, updateValues, submitForm } = useSendForm({
    timeline,
    formName: 'poll',
    initialValues: { question: '', options: ['', ''], isMultipleChoice: false },
    listTexts: ({ question, options }) => [question, ...options],
    discardConfirmation: t('polls.form.discardConfirmation', {
      returnObjects: true,
    }),
  });
  const { question, options, isMultipleChoice } = values;
  const { poll, questionError, optionErrors } = parsePollForm(values);
  const setOptions = (newOptions: string[]) =>
    updateValues({ options: newOptions });

  const isErrorVisible = <Code extends PollFieldError>(
    code: Code | null | undefined,
  ): code is Code => !!code && (hasSubmitted || code !== 'required');

  function getOptionErrorText(index: number): string | null {
    const code = optionErrors[index];
    return isErrorVisible(code)
      ? t(`polls.form.optionErrors.${code}`, { limit: MAX_POLL_OPTION_LENGTH })
      : null;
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
      headerTitle={t('polls.form.title')}
      onBack={onBack}
      form={form}
      validationError={hasSubmitted && !poll && t('caseForm.checkFields')}
      submitAction={{ label: t('polls.form.submit'), onPress: submitPoll }}
    >
      {timeline.caseId !== null && (
        <ThreadLabel
          conversationId={timeline.conversationId}
          caseId={timeline.caseId}
        />
      )}
      <TextField
        label={t('polls.form.question')}
        error={
          isErrorVisible(questionError)
            ? t(`polls.form.questionErrors.${questionError}`, {
                limit: MAX_POLL_QUESTION_LENGTH,
              })
            : null
        }
        multiline
        value={question}
        onChangeText={text => updateValues({ question: text })}
        inputStyle={styles.questionInput}
      />
      {options.map((option, index) => (
        <TextField
          key={index}
          label={t('polls.form.option', { position: index + 1 })}
          error={getOptionErrorText(index)}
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
                label={t('polls.form.removeOption', { position: index + 1 })}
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
          label={t('polls.form.addOption')}
          onPress={() => setOptions([...options, ''])}
        />
      )}
      <Card hasMargin={false}>
        <Row
          title={t('polls.form.multipleChoice')}
          control="switch"
          isChecked={isMultipleChoice}
          onPress={() => updateValues({ isMultipleChoice: !isMultipleChoice })}
        />
      </Card>
      <AppText variant="subtitle" tone="secondary">
        {t('polls.form.explanation')}
      </AppText>
    </SendFormPage>
  );
}

const useStyles = createThemedStyles(() => ({
  questionInput: { minHeight: 74, fieldSizing: 'content' },
  removeButton: { marginEnd: -10 },
}));
