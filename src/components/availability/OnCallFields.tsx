import {
  MAX_PROFILE_FIELD_LENGTH,
  type OnCallDetails,
} from '@wardline/protocol';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { t } from '../../i18n';
import { parseOnCallDraft } from '../../services/account/availability/onCallDraft';
import { Card, Notice, Row, TextField } from '../../ui';

interface OnCallFieldsProps {
  /** The values as typed. */
  draft: OnCallDetails;
  onChange: (draft: OnCallDetails) => void;
}

export function OnCallFields({ draft, onChange }: OnCallFieldsProps) {
  const navigation = useMainNavigation();
  const isListed = useLiveQuery(
    ({ profiles }) => profiles.getAccount()?.isListed,
    [],
  );
  const issues = parseOnCallDraft(draft).error?.issues ?? [];
  const getFieldProps = (field: 'role' | 'bleep') => ({
    label: t(`availability.${field}`),
    value: draft[field] ?? '',
    error: issues.some(({ path }) => path[0] === field)
      ? t('profileForm.errors.too_long', { limit: MAX_PROFILE_FIELD_LENGTH })
      : undefined,
    onChangeText: (text: string) =>
      onChange({ ...draft, [field]: text || null }),
  });

  return (
    <>
      <TextField
        {...getFieldProps('role')}
        placeholder={t('availability.rolePlaceholder')}
      />
      <TextField
        {...getFieldProps('bleep')}
        keyboardType="numbers-and-punctuation"
      />
      <Card hasMargin={false}>
        <Row
          title={t('availability.acceptsVerified')}
          subtitle={t('availability.acceptsVerifiedExplanation')}
          control="switch"
          isChecked={draft.acceptsVerified}
          onPress={() =>
            onChange({ ...draft, acceptsVerified: !draft.acceptsVerified })
          }
        />
      </Card>
      {!isListed && (
        <Notice
          text={t('availability.unlisted')}
          action={{
            label: t('availability.editProfile'),
            onPress: () => navigation.navigate('EditProfile'),
          }}
        />
      )}
    </>
  );
}
