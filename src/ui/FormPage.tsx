import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { Screen } from './Screen';
import { ScreenFooter } from './ScreenFooter';
import { StackHeader } from './StackHeader';
import { useSurfaceColor, type Surface } from './surface';

/** Space under the caret for the rest of the field and its error. */
const CARET_CLEARANCE = 56;

export interface FormPageProps {
  /** The large title above the fields. */
  title?: string;
  description?: string;
  /** The small centred title in the header. */
  headerTitle?: string;
  onBack?: () => void;
  /** Shown above the title, such as a StepIndicator. */
  aboveTitle?: ReactNode;
  /** Buttons that stay at the bottom, above the keyboard. */
  footer?: ReactNode;
  background?: Surface;
  children: ReactNode;
  testID?: string;
}

export function FormPage({
  title,
  description,
  headerTitle,
  onBack,
  aboveTitle,
  footer,
  background = 'base',
  children,
  testID,
}: FormPageProps) {
  const insets = useSafeAreaInsets();
  const backgroundColor = useSurfaceColor(background);
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <Screen background={background} testID={testID}>
      <StackHeader title={headerTitle} onBack={onBack} />
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + CARET_CLEARANCE}
        keyboardShouldPersistTaps="handled"
      >
        <View style={styles.content}>
          {aboveTitle}
          {title || description ? (
            <View style={styles.introduction}>
              {title ? (
                <AppText role="heading" variant="formTitle">
                  {title}
                </AppText>
              ) : null}
              {description ? (
                <AppText tone="secondary">{description}</AppText>
              ) : null}
            </View>
          ) : null}
          <View style={styles.fields}>{children}</View>
        </View>
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <ScreenFooter
            style={{ backgroundColor }}
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </ScreenFooter>
        </KeyboardStickyView>
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.xxl,
    paddingHorizontal: spacing.formMargin,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xxl,
  },
  introduction: { gap: spacing.sm },
  fields: { gap: spacing.lg },
});
