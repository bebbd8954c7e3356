import type { ComponentProps, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useIsWindowShort } from '../../hooks/useIsWindowShort';
import { useScreenCaptureBlock } from '../../hooks/useScreenCaptureBlock';
import { spacing } from '../../theme';
import {
  AppText,
  CompactTextScope,
  PinDots,
  PinKeypad,
  useAnnouncement,
} from '../../ui';
import { type SubmitPinCode, usePinCodeInput } from './usePinCodeInput';

export interface PinPromptProps {
  title: string;
  hint?: string;
  /** Shown above the title when the window is tall enough. */
  header?: ReactNode;
  footer?: ReactNode;
  /** Shown in the error line while the last submission has no error of its own. */
  warningText?: string | null;
  extraKey?: ComponentProps<typeof PinKeypad>['extraKey'];
  onSubmit: SubmitPinCode;
}

export function PinPrompt({
  title,
  hint,
  header,
  footer,
  warningText,
  extraKey,
  onSubmit,
}: PinPromptProps) {
  const pinCodeInput = usePinCodeInput(onSubmit);
  const isWindowShort = useIsWindowShort();
  const isLandscape = useIsLandscape();
  const alertText = pinCodeInput.errorText ?? warningText ?? undefined;
  useAnnouncement(alertText);
  useScreenCaptureBlock(true);

  return (
    <CompactTextScope>
      <ScrollView
        contentContainerStyle={[
          styles.content,
          isLandscape && styles.landscapeContent,
        ]}
      >
        <View style={isLandscape ? styles.landscapePrompt : styles.prompt}>
          <View style={styles.introduction}>
            {!isWindowShort && header && (
              <View style={styles.header}>{header}</View>
            )}
            <AppText role="heading" variant="profileName" align="center">
              {title}
            </AppText>
            {hint ? (
              <AppText variant="secondary" tone="secondary" align="center">
                {hint}
              </AppText>
            ) : null}
          </View>
          <PinDots
            filledCount={pinCodeInput.filledCount}
            status={pinCodeInput.status}
          />
          <View style={styles.alertLine}>
            {alertText ? (
              <AppText
                role="alert"
                variant="secondary"
                tone="danger"
                align="center"
              >
                {alertText}
              </AppText>
            ) : null}
          </View>
          {isLandscape && footer}
        </View>
        <PinKeypad
          onDigitPress={pinCodeInput.appendDigit}
          onDeletePress={pinCodeInput.deleteDigit}
          isDisabled={pinCodeInput.status === 'verifying'}
          extraKey={extraKey}
        />
        {!isLandscape && <View style={styles.footer}>{footer}</View>}
      </ScrollView>
    </CompactTextScope>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 360,
    paddingHorizontal: spacing.formMargin,
    paddingVertical: spacing.sm,
  },
  landscapeContent: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    maxWidth: 640,
    paddingVertical: 0,
  },
  prompt: { flexGrow: 1 },
  landscapePrompt: { flex: 1 },
  introduction: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: 6,
    paddingBottom: spacing.lg,
  },
  header: { alignItems: 'center', paddingBottom: spacing.lg },
  // Reserved for two lines, so that an error does not move the keypad.
  alertLine: { minHeight: 52, justifyContent: 'center' },
  footer: { minHeight: '14%', paddingTop: spacing.md },
});
