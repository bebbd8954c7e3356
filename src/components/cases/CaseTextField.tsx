import {
  MAX_CASE_FIELD_LENGTH,
  MAX_CASE_TITLE_LENGTH,
  MAX_PATIENT_REFERENCE_LENGTH,
} from '@wardline/protocol';
import { caseFieldLabels, caseFormText } from '../../i18n/cases';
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
}

export function CaseTextField({
  field,
  error,
  ...inputProps
}: CaseTextFieldProps) {
  const styles = useStyles();
  const limit = SINGLE_LINE_LIMITS[field] ?? MAX_CASE_FIELD_LENGTH;
  const isMultiline = !(field in SINGLE_LINE_LIMITS);
  const errorTexts = {
    required: caseFormText.titleRequired,
    too_many: caseFormText.tooManyTags,
    too_long:
      field === 'tags'
        ? caseFormText.tagTooLong
        : caseFormText.formatTooLong(limit),
  };
  return (
    <TextField
      {...inputProps}
      label={caseFieldLabels[field]}
      hint={caseFormText.hints[field]}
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
