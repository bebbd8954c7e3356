import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Info from 'lucide-react-native/icons/info';
import { Fragment } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { t } from '../i18n';
import type { MainScreenProps } from '../navigation/routes/types';
import { spacing } from '../theme';
import { AppText, Card, Row, Screen, SectionLabel, StackHeader } from '../ui';

const SECTIONS = [
  { name: 'hidden', icon: EyeOff, iconColor: 'green' },
  { name: 'visible', icon: Eye, iconColor: 'amber' },
  { name: 'limits', icon: Info, iconColor: 'grey' },
] as const;

export function ServerPrivacyScreen({
  navigation,
}: MainScreenProps<'ServerPrivacy'>) {
  return (
    <Screen background="grouped">
      <StackHeader
        title={t('settings.serverPrivacy')}
        onBack={navigation.goBack}
      />
      {/* With no focusable content, a keyboard could not otherwise scroll this view. */}
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <AppText tone="secondary" style={styles.introduction}>
          {t('serverPrivacy.introduction')}
        </AppText>
        {SECTIONS.map(({ name, ...iconProps }) => (
          <Fragment key={name}>
            <SectionLabel>
              {t(`serverPrivacy.sections.${name}.title`)}
            </SectionLabel>
            <Card>
              {Object.values(
                t(`serverPrivacy.sections.${name}.items`, {
                  returnObjects: true,
                }),
              ).map(item => (
                <Row key={item} title={item} {...iconProps} />
              ))}
            </Card>
          </Fragment>
        ))}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.sm, paddingBottom: spacing.xxl },
  introduction: { paddingHorizontal: spacing.sectionLabelMargin },
});
