import { MAX_GROUP_TITLE_LENGTH } from '@wardline/protocol';
import { t } from '../../i18n';
import { getGroupTitleError } from '../../services/infrastructure/e2ee/groupTitle';
import { TextField, type TextFieldProps } from '../../ui';

interface GroupNameFieldProps extends Pick<
  TextFieldProps,
  'value' | 'onChangeText' | 'onSubmitEditing' | 'readOnly'
> {
  /** An empty name is an error only after the user has tried to submit it. */
  wasSubmitted: boolean;
}

export function GroupNameField({
  wasSubmitted,
  ...fieldProps
}: GroupNameFieldProps) {
  const error = getGroupTitleError(fieldProps.value);
  return (
    <TextField
      {...fieldProps}
      label={t('groups.name')}
      placeholder={t('groups.namePlaceholder')}
      hint={t('groups.nameHint')}
      error={
        error && (wasSubmitted || error === 'too_long')
          ? t(`groups.nameErrors.${error}`, { limit: MAX_GROUP_TITLE_LENGTH })
          : null
      }
      characterLimit={MAX_GROUP_TITLE_LENGTH}
      autoFocus
      autoComplete="off"
      returnKeyType="done"
    />
  );
}
