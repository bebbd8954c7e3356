import type { Contact } from '@wardline/protocol';
import { StyleSheet, View } from 'react-native';
import { profileText } from '../../i18n/contacts';
import { nameText, professionLabels } from '../../i18n/names';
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
      title: profileText.profession,
      value: professionLabels[profile.profession],
    },
    { title: profileText.specialisation, value: profile.specialisation },
    { title: profileText.organisation, value: profile.organisation },
    {
      title: profileText.phone,
      value: phone && formatPhone(phone),
    },
    {
      title: nameText.accountCode,
      value: nameText.formatAccountCode(getAccountCode(profile.userId)),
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
          ? profileText.verifiedExplanation
          : profileText.selfDeclaredExplanation}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.sm },
  explanation: { paddingHorizontal: spacing.sectionLabelMargin },
});
