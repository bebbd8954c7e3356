import { View } from 'react-native';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useOpenLink } from '../../hooks/useOpenLink';
import { t } from '../../i18n';
import { AppText, Button } from '../../ui';

/** Says who receives the user's number before the user enters it. */
export function OperatorSummary() {
  const { operatorName, supportContact, privacyNoticeUrl } = useAppSelector(
    state => state.policy,
  );
  const openLink = useOpenLink();
  if (!operatorName && !supportContact && !privacyNoticeUrl) {
    return null;
  }
  return (
    <View>
      {operatorName ? (
        <AppText variant="secondary" weight="600" align="center">
          {t('policy.providedBy', { operatorName })}
        </AppText>
      ) : null}
      {supportContact ? (
        <AppText variant="secondary" tone="secondary" align="center">
          {t('policy.supportLine', { supportContact })}
        </AppText>
      ) : null}
      {privacyNoticeUrl ? (
        <Button
          variant="text"
          size="small"
          label={t('policy.privacyNotice')}
          onPress={() => openLink(privacyNoticeUrl)}
        />
      ) : null}
    </View>
  );
}
