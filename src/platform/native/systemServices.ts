import NativeClipboard from '@react-native-clipboard/clipboard';
import { AppState, Linking } from 'react-native';
import { getDeviceName, getVersion } from 'react-native-device-info';
import { trigger } from 'react-native-haptic-feedback';
import Share from 'react-native-share';
import type {
  AppLifecycle,
  AppLifecycleState,
  Clipboard,
  DeviceInfo,
  Haptics,
  Links,
  ShareSheet,
} from '../system';

const FEEDBACK_TYPE_BY_KIND = {
  selection: 'selection',
  light: 'impactLight',
  longPress: 'impactMedium',
  success: 'notificationSuccess',
  error: 'notificationError',
} as const;

/** An unknown state counts as inactive, so content stays covered. */
function toLifecycleState(
  status: string | null | undefined,
): AppLifecycleState {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

export const appLifecycle: AppLifecycle = {
  getState: () => toLifecycleState(AppState.currentState),
  addListener(listener) {
    const subscription = AppState.addEventListener('change', status =>
      listener(toLifecycleState(status)),
    );
    return () => subscription.remove();
  },
};

export const shareSheet: ShareSheet = {
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },
};

export const clipboard: Clipboard = {
  copyText: text => NativeClipboard.setString(text),
};

export const haptics: Haptics = {
  triggerFeedback: kind => trigger(FEEDBACK_TYPE_BY_KIND[kind]),
};

export const links: Links = {
  openUrl: url => Linking.openURL(url),
  openAppSettings: () => Linking.openSettings(),
};

export function createDeviceInfo(): DeviceInfo {
  // Every row reads the locale, and building a formatter is slow. The user must leave the app to change it.
  let locale: string | null = null;
  appLifecycle.addListener(() => {
    locale = null;
  });
  return {
    getDeviceName,
    getAppVersion: getVersion,
    getLocale: () =>
      (locale ??= new Intl.DateTimeFormat().resolvedOptions().locale),
  };
}
