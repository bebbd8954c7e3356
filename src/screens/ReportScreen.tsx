import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import {
  countCodePoints,
  MAX_REPORT_COMMENT_LENGTH,
  type Report,
  REPORT_REASONS,
} from '@wardline/protocol';
import { useEffect, useState } from 'react';
import { showErrorIfClosed } from '../hooks/errorToasts';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { useSession } from '../hooks/useServices';
import { t } from '../i18n';
import { getErrorText } from '../i18n/getErrorText';
import type { MainScreenProps } from '../navigation/routes/types';
import { normalizePublicText } from '../services/features/communities/listingForm';
import { createThemedStyles } from '../theme';
import {
  Button,
  Card,
  FormPage,
  InlineError,
  Row,
  showToast,
  TextField,
} from '../ui';

export function ReportScreen({ navigation, route }: MainScreenProps<'Report'>) {
  const { name, ...subject } = route.params;
  const { communities } = useSession();
  const styles = useStyles();
  const isFocused = useIsFocused();
  const [reason, setReason] = useState<Report['reason']>();
  const [commentText, setCommentText] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { mutate, isPending, isSuccess, error } = useMutation({
    mutationFn: communities.submitReport,
    onSuccess: () => showToast({ tone: 'success', text: t('reports.sent') }),
    onError: failure => showErrorIfClosed(navigation, failure),
  });
  const comment = normalizePublicText(commentText);
  const isTooLong = countCodePoints(comment) > MAX_REPORT_COMMENT_LENGTH;

  useDiscardGuard(
    comment !== '' && !isSuccess,
    t('reports.discardConfirmation', { returnObjects: true }),
  );

  // An effect, so that the guard is off when the screen closes.
  useEffect(() => {
    if (isSuccess && isFocused) {
      navigation.goBack();
    }
  }, [isFocused, isSuccess, navigation]);

  function submitReport(): void {
    setHasSubmitted(true);
    if (reason && !isTooLong) {
      mutate({ ...subject, reason, comment });
    }
  }

  return (
    <FormPage
      headerTitle={t(`reports.titles.${subject.subjectKind}`)}
      description={t('reports.description', { name })}
      onBack={navigation.goBack}
      footer={
        <>
          <InlineError
            text={
              hasSubmitted && !reason
                ? t('reports.reasonRequired')
                : error && getErrorText(error)
            }
          />
          <Button
            label={t('reports.submit')}
            isLoading={isPending}
            onPress={submitReport}
          />
        </>
      }
      testID="report-screen"
    >
      <Card
        role="radiogroup"
        aria-label={t('reports.reasonLabel')}
        hasMargin={false}
      >
        {REPORT_REASONS.map(option => (
          <Row
            key={option}
            title={t(`reports.reasons.${option}`)}
            control="radio"
            isChecked={option === reason}
            onPress={() => setReason(option)}
          />
        ))}
      </Card>
      <TextField
        label={t('reports.comment')}
        hint={t('reports.commentHint')}
        error={
          isTooLong
            ? t('common.tooLong', { limit: MAX_REPORT_COMMENT_LENGTH })
            : null
        }
        value={commentText}
        multiline
        onChangeText={setCommentText}
        inputStyle={styles.multilineInput}
      />
    </FormPage>
  );
}

const useStyles = createThemedStyles(() => ({
  multilineInput: { minHeight: 74, fieldSizing: 'content' },
}));
