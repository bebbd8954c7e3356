import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { saveOrShowError } from '../components/groups/saveOrShowError';
import { useLiveQuery } from '../hooks/useLiveQuery';
import { useSession } from '../hooks/useServices';
import { safetyCodeText } from '../i18n/chatInfo';
import { getPersonName } from '../i18n/names';
import type { MainScreenProps } from '../navigation/types';
import { computeSafetyCode } from '../services/e2ee/safetyCode';
import { COMPACT_MAX_FONT_SCALE, spacing } from '../theme';
import { AppText, Avatar, Card, FormPage, Notice, Row } from '../ui';

export function SafetyCodeScreen({
  navigation,
  route,
}: MainScreenProps<'SafetyCode'>) {
  const { userId, identityPublicKey } = route.params;
  const { crypto, identity, pinnedKeys } = useSession();
  const { name, isChecked } = useLiveQuery(
    session => ({
      name: getPersonName(session, userId),
      isChecked: session.pinnedKeys.isKeyChecked(userId, identityPublicKey),
    }),
    [identityPublicKey, userId],
  );
  const digitGroups = useMemo(
    () => computeSafetyCode(crypto, identity, { userId, identityPublicKey }),
    [crypto, identity, identityPublicKey, userId],
  );

  return (
    <FormPage
      headerTitle={safetyCodeText.title}
      background="grouped"
      onBack={navigation.goBack}
      testID="safety-code-screen"
    >
      <View style={styles.avatar}>
        <Avatar id={userId} name={name} size={84} />
      </View>
      <AppText align="center">
        {safetyCodeText.formatInstructions(name)}
      </AppText>
      <Card isPadded hasMargin={false} style={styles.code} testID="safety-code">
        {digitGroups.map((digits, index) => (
          <AppText
            key={index}
            // Spaces make a screen reader speak digits rather than one number.
            role="img"
            aria-label={[...digits].join(' ')}
            variant="title"
            weight="600"
            align="center"
            hasTabularNumerals
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            style={styles.digits}
          >
            {digits}
          </AppText>
        ))}
      </Card>
      <Card hasMargin={false}>
        <Row
          title={safetyCodeText.checked}
          subtitle={safetyCodeText.checkedHint}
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
      <Notice text={safetyCodeText.explanation} />
    </FormPage>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center' },
  code: { flexDirection: 'row', flexWrap: 'wrap' },
  digits: { width: '33.3%', paddingVertical: spacing.sm, letterSpacing: 0.5 },
});
