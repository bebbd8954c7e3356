import { MAX_GROUP_TITLE_LENGTH } from '@wardline/protocol';
import { groupText } from '../../i18n/groups';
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
      label={groupText.name}
      placeholder={groupText.namePlaceholder}
      hint={groupText.nameHint}
      error={
        error && (wasSubmitted || error === 'too_long')
          ? groupText.nameErrors[error]
          : null
      }
      characterLimit={MAX_GROUP_TITLE_LENGTH}
      autoFocus
      autoComplete="off"
      returnKeyType="done"
    />
  );
}
