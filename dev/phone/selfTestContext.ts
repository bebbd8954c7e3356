import { Alert, Linking } from 'react-native';
import { createCrashReporter } from '../../src/platform/native/createCrashReporter';
import { createFileStorage } from '../../src/platform/native/createFileStorage';
import {
  createBiometricStorage,
  createSecureStorage,
} from '../../src/platform/native/keychain';
import type { ContractContext, ContractDriver } from '../contracts';
import { config, platform } from './devPlatform';

const DIALOG_TITLE = 'Self-test';
const NAMESPACE = 'self-test';
const EXEMPTION_NAMES = {
  permission_missing: 'notifications',
  sound_disabled: 'notification sounds',
  battery_restricted: 'unrestricted battery use',
};

function requestConfirmation(question: string): Promise<boolean> {
  return new Promise(resolve =>
    Alert.alert(DIALOG_TITLE, question, [
      { text: 'No', onPress: () => resolve(false) },
      { text: 'Yes', onPress: () => resolve(true) },
    ]),
  );
}

function showInstruction(instruction: string): Promise<void> {
  return new Promise(resolve =>
    Alert.alert(DIALOG_TITLE, instruction, [
      { text: 'Continue', onPress: () => resolve() },
    ]),
  );
}

const driver: ContractDriver = {
  confirmSharedText: text =>
    requestConfirmation(`Did the share sheet offer "${text}"?`),
  prepareShareSheet: isCompleted =>
    showInstruction(
      isCompleted
        ? 'Save the file from the next share sheet, and come back.'
        : 'Cancel the next share sheet.',
    ),
  confirmSharedPdf: () =>
    requestConfirmation('Does the saved file open as one blank page?'),
  confirmCopiedText: text =>
    requestConfirmation(
      `Paste in another app. Did "${text}" appear there, but neither in a clipboard preview nor on your other devices?`,
    ),
  confirmOpenedUrl: url => requestConfirmation(`Did the browser open ${url}?`),
  async openAppLink(url) {
    await Linking.openURL(url);
    await showInstruction('If the system asks, open the link in Wardline.');
  },
  confirmFeedback: () => requestConfirmation('Did the phone vibrate?'),
  confirmScreenAwake: () =>
    requestConfirmation(
      'Leave the phone alone past its screen timeout. Did the screen stay on?',
    ),
  confirmCaptureBlocked: () =>
    requestConfirmation('Take a screenshot now. Was it refused or blank?'),
  preparePdfSelection: isSelected =>
    showInstruction(
      isSelected
        ? 'Choose a PDF with a space in its name on the next screen.'
        : 'Cancel the next screen.',
    ),
  preparePhotoSelection: photoCount =>
    showInstruction(
      photoCount > 0
        ? `Choose ${photoCount} photos on the next screen.`
        : 'Cancel the next screen.',
    ),
  prepareBiometricPrompt: isAccepted =>
    showInstruction(
      isAccepted
        ? 'Pass the next face or fingerprint check.'
        : 'Look away, and cancel the next face or fingerprint check.',
    ),
  cycleAppState: () =>
    showInstruction('Go to the home screen and come back, then continue.'),
  cycleNetwork: () =>
    showInstruction(
      'Turn off Wi-Fi and mobile data, turn them on again, and continue once connected.',
    ),
  changeTimeSettings: ({ timeZone, is24HourClock }) =>
    showInstruction(
      `In the phone's settings, choose the time zone ${timeZone} and turn 24-hour time ${is24HourClock ? 'on' : 'off'}. Come back, then continue.`,
    ),
  grantExemption: restriction =>
    showInstruction(`Allow ${EXEMPTION_NAMES[restriction]}, then continue.`),
  confirmSound: channel =>
    requestConfirmation(
      channel === 'urgent'
        ? 'Did a different, urgent sound play?'
        : "Did the phone's usual notification sound play?",
    ),
  confirmBadgeCount: count =>
    requestConfirmation(
      `Does the app's icon show ${count || 'no number'}? On Android, where the launcher decides, choose Yes.`,
    ),
  confirmDueNotification: () =>
    requestConfirmation(
      'Wait a few seconds. Did a self-test notification appear? Leave it there.',
    ),
  tapNotification: () =>
    showInstruction('Tap the self-test notification, then continue.'),
  silenceReminder: () =>
    showInstruction(
      'Go to the home screen and wait for two reminders, 30 seconds apart. Choose Silence, come back, then continue.',
    ),
};

/** The native adapters, with separate storage so that the suites leave the signed-in account intact. */
export const selfTestContext: ContractContext = {
  ...platform,
  secureStorage: createSecureStorage(NAMESPACE),
  biometricStorage: createBiometricStorage(NAMESPACE),
  fileStorage: createFileStorage(NAMESPACE),
  crashReporter: createCrashReporter({}),
  serverUrl: config.serverUrl,
  driver,
};
