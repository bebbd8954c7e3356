import type { Contact } from '@wardline/protocol';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { getAccountCode } from '../../services/account/contacts/nameDetail';
import { formatPhone } from '../../services/account/phoneNumbers/phoneNumber';
import { spacing } from '../../theme';
import { AppText, Card, Row } from '../../ui';

export function ProfileDetails({
  profile,
  phone,
}: Pick<Contact, 'profile' | 'phone'>) {
  const fields = [
    {
      title: t('profile.profession'),
      value: t(`names.professions.${profile.profession}`),
    },
    { title: t('profile.specialisation'), value: profile.specialisation },
    { title: t('profile.organisation'), value: profile.organisation },
    {
      title: t('profile.phone'),
      value: phone && formatPhone(phone),
    },
    {
      title: t('names.accountCode'),
      value: t('names.accountCodeValue', {
        code: getAccountCode(profile.userId),
      }),
    },
  ];
  return (
    <View style={styles.details}>
      <Card>
        {fields.map(({ title, value }) =>
          value ? <Row key={title} title={title} value={value} /> : null,
        )}
      </Card>
      <AppText variant="subtitle" tone="secondary" style={styles.explanation}>
        {profile.isVerified
          ? t('profile.verifiedExplanation')
          : t('profile.selfDeclaredExplanation')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.sm },
  explanation: { paddingHorizontal: spacing.sectionLabelMargin },
});
