import {
  MAX_CASE_FIELD_LENGTH,
  MAX_CASE_TITLE_LENGTH,
  MAX_PATIENT_REFERENCE_LENGTH,
  MAX_TAG_COUNT,
  MAX_TAG_LENGTH,
} from '@wardline/protocol';
import { t } from '../../i18n';
import type {
  CaseField,
  CaseFieldError,
} from '../../services/features/cases/caseForm';
import { createThemedStyles } from '../../theme';
import { TextField, type TextFieldProps } from '../../ui';

const SINGLE_LINE_LIMITS: Partial<Record<CaseField, number>> = {
  title: MAX_CASE_TITLE_LENGTH,
  patientReference: MAX_PATIENT_REFERENCE_LENGTH,
  tags: Infinity,
};
const COUNTER_THRESHOLD_RATIO = 0.8;

interface CaseTextFieldProps extends Pick<
  TextFieldProps,
  'ref' | 'value' | 'onChangeText'
> {
  field: CaseField;
  error: CaseFieldError | undefined;
  hasHint?: boolean;
}

export function CaseTextField({
  field,
  error,
  hasHint = true,
  ...inputProps
}: CaseTextFieldProps) {
  const styles = useStyles();
  const limit = SINGLE_LINE_LIMITS[field] ?? MAX_CASE_FIELD_LENGTH;
  const isMultiline = !(field in SINGLE_LINE_LIMITS);
  const errorTexts = {
    required: t('caseForm.titleRequired'),
    too_many: t('caseForm.tooManyTags', { limit: MAX_TAG_COUNT }),
    too_long:
      field === 'tags'
        ? t('caseForm.tagTooLong', { limit: MAX_TAG_LENGTH })
        : t('common.tooLong', { limit }),
  };
  return (
    <TextField
      {...inputProps}
      label={t(`cases.fields.${field}`)}
      hint={
        hasHint &&
        (field === 'title' || field === 'patientReference' || field === 'tags')
          ? t(`caseForm.hints.${field}`)
          : undefined
      }
      error={error && errorTexts[error]}
      characterLimit={
        inputProps.value.length > limit * COUNTER_THRESHOLD_RATIO
          ? limit
          : undefined
      }
      multiline={isMultiline}
      autoComplete="off"
      autoCorrect={field !== 'patientReference'}
      autoCapitalize={field === 'tags' ? 'none' : 'sentences'}
      inputStyle={isMultiline && styles.multilineInput}
    />
  );
}

const useStyles = createThemedStyles(() => ({
  multilineInput: { minHeight: 74, fieldSizing: 'content' },
}));
