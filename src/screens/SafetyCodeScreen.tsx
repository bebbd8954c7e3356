import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { StyleSheet, View } from 'react-native';
import { FingerprintCard } from '../components/safetyCode/FingerprintCard';
import { saveOrShowError } from '../hooks/errorToasts';
import { useLiveQuery } from '../hooks/useLiveQuery';
import { useSession } from '../hooks/useServices';
import { t } from '../i18n';
import type { MainScreenProps } from '../navigation/routes/types';
import { computeSafetyCode } from '../services/infrastructure/e2ee/safetyCode';
import { AppText, Avatar, Card, FormPage, Notice, Row } from '../ui';

/** A new device has no colleague's key until it is confirmed, so until then both devices show only its fingerprint. */
export function SafetyCodeScreen({
  navigation,
  route,
}: MainScreenProps<'SafetyCode'>) {
  const { userId, identityPublicKey, confirmerId } = route.params;
  const { platform, identity, pinnedKeys } = useSession();
  const { crypto } = platform;
  const { name, confirmerName, isChecked, isNewDevice } = useLiveQuery(
    session => ({
      confirmerName:
        confirmerId &&
        !session.directConversations.findDirectConversation(confirmerId) &&
        session.names.getPersonName(confirmerId),
      name: session.names.getPersonName(userId),
      isChecked: session.pinnedKeys.isKeyChecked(userId, identityPublicKey),
      isNewDevice: session.approvals.isAwaitingConfirmation(userId),
    }),
    [confirmerId, identityPublicKey, userId],
  );
  const isOwnCode = userId === identity.userId;
  const safetyCode =
    isOwnCode || isNewDevice
      ? computeSafetyCode(crypto, route.params)
      : computeSafetyCode(crypto, route.params, identity);
  const instructions = isNewDevice
    ? t('safetyCode.newPhoneInstructions', { name })
    : t('safetyCode.instructions', { name });

  return (
    <FormPage
      headerTitle={t('safetyCode.title')}
      background="grouped"
      onBack={navigation.goBack}
      testID="safety-code-screen"
    >
      {confirmerName && (
        <Notice
          tone="warning"
          title={t('reregistration.confirmerTitle', { name: confirmerName })}
          text={t('reregistration.confirmerText')}
        />
      )}
      <View style={styles.avatar}>
        <Avatar id={userId} name={name} size={84} />
      </View>
      <AppText align="center">
        {isOwnCode ? t('safetyCode.ownInstructions') : instructions}
      </AppText>
      {safetyCode.map(part => (
        <FingerprintCard
          key={part.userId}
          label={
            part.userId === identity.userId
              ? t('safetyCode.ownPhone')
              : t('safetyCode.phoneLabel', { name })
          }
          digitGroups={part.digitGroups}
        />
      ))}
      {!isOwnCode && (
        <>
          <Card hasMargin={false}>
            <Row
              title={t('safetyCode.checked')}
              subtitle={t('safetyCode.checkedHint')}
              icon={ShieldCheck}
              iconColor="green"
              control="switch"
              isChecked={isChecked}
              onPress={() =>
                saveOrShowError(() =>
                  pinnedKeys.setCheckedKey(
                    userId,
                    isChecked ? null : identityPublicKey,
                  ),
                )
              }
            />
          </Card>
          <Notice text={t('safetyCode.explanation')} />
        </>
      )}
    </FormPage>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center' },
});
