import { MAX_PROFILE_FIELD_LENGTH, PROFESSIONS } from '@wardline/protocol';
import Hospital from 'lucide-react-native/icons/hospital';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import UserRound from 'lucide-react-native/icons/user-round';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import {
  AppText,
  Card,
  Chip,
  ChipRow,
  InlineError,
  Row,
  TextField,
} from '../../ui';
import type { ProfileForm } from './useProfileForm';

export function ProfileFields({ form }: { form: ProfileForm }) {
  const { draft, errors, updateDraft } = form;

  function getFieldProps(
    field: 'fullName' | 'specialisation' | 'organisation',
  ) {
    const error = errors[field];
    return {
      label: t(`profileForm.${field}`),
      value: draft[field],
      error:
        error &&
        t(`profileForm.errors.${error}`, { limit: MAX_PROFILE_FIELD_LENGTH }),
      onChangeText: (text: string) => updateDraft({ [field]: text }),
    };
  }

  return (
    <>
      <TextField
        {...getFieldProps('fullName')}
        icon={UserRound}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <View style={styles.professions}>
        <AppText
          aria-hidden
          variant="sectionLabel"
          tone="secondary"
          style={styles.label}
        >
          {t('profileForm.profession')}
        </AppText>
        <ChipRow label={t('profileForm.profession')} isWrapping>
          {PROFESSIONS.map(profession => (
            <Chip
              key={profession}
              label={t(`names.professions.${profession}`)}
              isSelected={profession === draft.profession}
              onPress={() => updateDraft({ profession })}
            />
          ))}
        </ChipRow>
        <InlineError
          text={errors.profession && t('profileForm.professionRequired')}
        />
      </View>
      <TextField {...getFieldProps('specialisation')} icon={Stethoscope} />
      <TextField
        {...getFieldProps('organisation')}
        icon={Hospital}
        autoCapitalize="words"
      />
      <Card hasMargin={false}>
        <Row
          title={t('profileForm.isListed')}
          subtitle={t('profileForm.listedDescription')}
          control="switch"
          isChecked={draft.isListed}
          onPress={() => updateDraft({ isListed: !draft.isListed })}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  professions: { gap: 2 },
  label: { paddingHorizontal: spacing.xs },
});
