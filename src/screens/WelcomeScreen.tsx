import Images from 'lucide-react-native/icons/images';
import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { ScrollView, StyleSheet, View } from 'react-native';
import { PendingSignOutNotice } from '../components/onboarding/PendingSignOutNotice';
import { OperatorSummary } from '../components/policy/OperatorSummary';
import { useAppSelector } from '../hooks/useAppSelector';
import { useServices } from '../hooks/useServices';
import { t } from '../i18n';
import type { OnboardingScreenProps } from '../navigation/routes/types';
import { MAX_PIN_CODE_ATTEMPT_COUNT } from '../services/account/lock/pinCodeVerifier';
import { getLocaleCountryCode } from '../services/account/phoneNumbers/countries';
import { spacing } from '../theme';
import {
  AppText,
  Button,
  Card,
  Logo,
  Notice,
  Row,
  Screen,
  ScreenFooter,
} from '../ui';

export function WelcomeScreen({
  navigation,
}: OnboardingScreenProps<'Welcome'>) {
  const { deviceInfo } = useServices().platform;
  const wipeReason = useAppSelector(state => state.session.wipeReason);
  const hasGroupLink = useAppSelector(state => !!state.groupLink.pendingUrl);
  const wipeExplanation =
    wipeReason &&
    wipeReason !== 'registration_cancelled' &&
    t(`welcome.wipeExplanations.${wipeReason}`, {
      limit: MAX_PIN_CODE_ATTEMPT_COUNT,
    });

  function openPhoneEntry() {
    navigation.navigate('PhoneEntry', {
      countryCode: getLocaleCountryCode(deviceInfo.getLocale()),
    });
  }

  return (
    <Screen testID="welcome-screen">
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.introduction}>
          <Logo size={84} hasShadow />
          <AppText role="heading" variant="tabTitle" style={styles.name}>
            {t('common.appName')}
          </AppText>
          <AppText variant="bubble" tone="secondary" align="center">
            {t('welcome.tagline')}
          </AppText>
        </View>
        <PendingSignOutNotice />
        {hasGroupLink && (
          <Notice tone="accent" text={t('groupCodes.linkSaved')} />
        )}
        {wipeExplanation ? (
          <Notice title={t('welcome.wipeTitle')} text={wipeExplanation} />
        ) : (
          <Card hasMargin={false}>
            <Row
              icon={ShieldCheck}
              iconColor="green"
              title={t('welcome.encryptionFeature')}
            />
            <Row
              icon={Images}
              iconColor="blue"
              title={t('welcome.vaultFeature')}
            />
            <Row
              icon={KeyRound}
              iconColor="violet"
              title={t('welcome.lockFeature')}
            />
          </Card>
        )}
        <OperatorSummary />
      </ScrollView>
      <ScreenFooter>
        <Button label={t('welcome.start')} onPress={openPhoneEntry} />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.formMargin,
    paddingTop: spacing.sm,
  },
  introduction: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  name: { marginTop: spacing.sm },
});
