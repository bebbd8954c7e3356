import { MINUTE_MS } from '@wardline/protocol';
import {
  AppState,
  Linking,
  PermissionsAndroid,
  Platform,
  type Rationale,
} from 'react-native';
import { getDeviceName, getModel, getVersion } from 'react-native-device-info';
import { trigger } from 'react-native-haptic-feedback';
import {
  getLocales,
  getTimeZone,
  uses24HourClock,
} from 'react-native-localize';
import Share from 'react-native-share';
import type {
  AppLifecycle,
  AppLifecycleState,
  Clipboard,
  DeviceInfo,
  Haptics,
  IncomingLinks,
  Links,
  ShareSheet,
} from '../system';
import PdfShareAndroid from './specs/NativePdfShareAndroid';
import SensitiveClipboard from './specs/NativeSensitiveClipboard';

const COPIED_TEXT_LIFETIME_MS = 10 * MINUTE_MS;
const LOCAL_NETWORK_PERMISSION_API_LEVEL = 37;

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

async function sharePdfOnIos(path: string): Promise<boolean> {
  const { success } = await Share.open({
    url: `file://${path}`,
    type: 'application/pdf',
    excludedActivityTypes: ['com.apple.UIKit.activity.SaveToCameraRoll'],
    failOnCancel: false,
  });
  return success;
}

export const shareSheet: ShareSheet = {
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },
  async sharePdf(path) {
    const isShared = await (PdfShareAndroid
      ? PdfShareAndroid.sharePdf(path)
      : sharePdfOnIos(path));
    return isShared ? 'shared' : 'cancelled';
  },
};

export const clipboard: Clipboard = {
  copyText: text => SensitiveClipboard.copyText(text, COPIED_TEXT_LIFETIME_MS),
};

export const haptics: Haptics = {
  triggerFeedback: kind => trigger(FEEDBACK_TYPE_BY_KIND[kind]),
};

export const links: Links = {
  openUrl: url => Linking.openURL(url),
  openAppSettings: () => Linking.openSettings(),
};

export const incomingLinks: IncomingLinks = {
  getLaunchUrl: async () => (await Linking.getInitialURL()) ?? null,
  addListener(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) =>
      listener(url),
    );
    return () => subscription.remove();
  },
};

/**
 * The server's name can resolve to a local address on one network only, so Android is asked in advance. It shows
 * `rationale` after a denial. iOS prompts by itself on the first local connection.
 */
export async function requestLocalNetworkAccess(
  rationale: Rationale,
): Promise<void> {
  if (
    Platform.OS === 'android' &&
    Platform.Version >= LOCAL_NETWORK_PERMISSION_API_LEVEL
  ) {
    await PermissionsAndroid.request(
      PermissionsAndroid.PERMISSIONS.ACCESS_LOCAL_NETWORK,
      rationale,
    );
  }
}

export const deviceInfo: DeviceInfo = {
  // From iOS 16, every name is "iPhone" to an app without a restricted entitlement.
  getDeviceName: async () =>
    Platform.OS === 'ios' ? getModel() : getDeviceName(),
  getAppVersion: getVersion,
  getLocale: () => new Intl.DateTimeFormat().resolvedOptions().locale,
  listLanguageTags: () => getLocales().map(locale => locale.languageTag),
  getTimeSettings: () => ({
    timeZone: getTimeZone(),
    is24HourClock: uses24HourClock(),
  }),
};
