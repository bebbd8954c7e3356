import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Info from 'lucide-react-native/icons/info';
import { Fragment } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { serverPrivacyText, settingsText } from '../i18n/settings';
import type { MainScreenProps } from '../navigation/types';
import { spacing } from '../theme';
import { AppText, Card, Row, Screen, SectionLabel, StackHeader } from '../ui';

const { hidden, visible, limits } = serverPrivacyText.sections;
const SECTIONS = [
  { ...hidden, icon: EyeOff, iconColor: 'green' },
  { ...visible, icon: Eye, iconColor: 'amber' },
  { ...limits, icon: Info, iconColor: 'grey' },
] as const;

export function ServerPrivacyScreen({
  navigation,
}: MainScreenProps<'ServerPrivacy'>) {
  return (
    <Screen background="grouped">
      <StackHeader
        title={settingsText.serverPrivacy}
        onBack={navigation.goBack}
      />
      {/* With no focusable content, a keyboard could not otherwise scroll this view. */}
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <AppText tone="secondary" style={styles.introduction}>
          {serverPrivacyText.introduction}
        </AppText>
        {SECTIONS.map(({ title, items, ...iconProps }) => (
          <Fragment key={title}>
            <SectionLabel>{title}</SectionLabel>
            <Card>
              {items.map(item => (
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
