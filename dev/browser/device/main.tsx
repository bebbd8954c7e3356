// Query parameters of device.html:
//   device=NAME      selects the device; a new NAME is a fresh install
//   storage=memory   keeps nothing across reloads
//   alerts=ask       starts without the permissions for alerts, as a new Android installation does
//   snapshotUrl=URL  replaces the device's storage with that StorageSnapshot
//   pin=DIGITS       unlocks the device
// The last two are removed from the address, so that a reload is an ordinary cold start.
import { createRef } from 'react';
import { AccessibilityInfo, AppRegistry } from 'react-native';
import { App } from '../../../App';
import {
  createServices,
  type Services,
} from '../../../src/bootstrap/createServices';
import { createNotificationFormatter } from '../../../src/components/app/notificationFormatter';
import type { AppConfig } from '../../../src/config/appConfig';
import type { MemoryPlatform } from '../../standIns/createMemoryPlatform';
import {
  createMemoryDisk,
  type MemoryDisk,
  type StorageSnapshot,
} from '../../standIns/memoryDisk';
import { fetchJson } from '../fetchJson';
import { ClosableApp } from './ClosableApp';
import { createBrowserPlatform } from './createBrowserPlatform';
import { galleryImages } from './gallery';
import { openPersistentDisk, type PersistentDisk } from './persistentDisk';

const rootElement = document.getElementById('root');
const parameters = new URLSearchParams(location.search);
const deviceName = parameters.get('device') ?? 'default';
const announcements: string[] = [];
const closeScreensRef = createRef<() => void>();

// react-native-web implements this as a no-op.
AccessibilityInfo.announceForAccessibility = text =>
  void announcements.push(text);

/** Holds the lock until the page unloads, because two tabs would overwrite each other's keys and cursors. */
async function acquireDeviceLock() {
  rootElement?.toggleAttribute('data-waiting', true);
  await new Promise<void>(resolve =>
    navigator.locks.request(
      `device:${deviceName}`,
      () => new Promise(() => resolve()),
    ),
  );
  rootElement?.toggleAttribute('data-waiting', false);
}

async function openDisk(): Promise<MemoryDisk & Partial<PersistentDisk>> {
  if (parameters.get('storage') === 'memory') {
    return createMemoryDisk();
  }
  await acquireDeviceLock();
  return openPersistentDisk(deviceName);
}

/** A device that is offline stays offline when the app restarts. */
function persistNetworkState({ networkMonitor }: MemoryPlatform) {
  const storageKey = `wardline-online:${deviceName}`;
  networkMonitor.setOnline(sessionStorage.getItem(storageKey) !== 'false');
  networkMonitor.addListener(isOnline =>
    sessionStorage.setItem(storageKey, String(isOnline)),
  );
}

/** The system holds the notifications, so they outlive the app's process. */
function persistNotificationState({ systemNotifications }: MemoryPlatform) {
  const storageKey = `wardline-notifications:${deviceName}`;
  const storedState = sessionStorage.getItem(storageKey);
  if (storedState) {
    systemNotifications.updateState(JSON.parse(storedState));
  } else if (parameters.get('alerts') === 'ask') {
    systemNotifications.updateState({
      restrictions: ['permission_missing', 'battery_restricted'],
    });
  }
  systemNotifications.onStateChange(state =>
    sessionStorage.setItem(storageKey, JSON.stringify(state)),
  );
}

function takeQueryParameter(name: string): string | null {
  const url = new URL(location.href);
  const value = url.searchParams.get(name);
  url.searchParams.delete(name);
  history.replaceState(null, '', url);
  return value;
}

async function publishHandle(platform: MemoryPlatform, services: Services) {
  const pinCode = takeQueryParameter('pin');
  if (pinCode && services.sessionManager.getSession()) {
    await services.appLock.unlockWithPinCode(pinCode);
  }
  const getPhoneNumber = () =>
    services.sessionManager.getSession()?.profiles.getAccount()?.phone;
  let closedApp: { phoneNumber?: string } | null = null;

  function setBackgrounded(isBackgrounded: boolean) {
    if (!closedApp) {
      platform.appLifecycle.setState('inactive');
      platform.appLifecycle.setState(isBackgrounded ? 'background' : 'active');
    }
  }

  window.wardline = {
    platform,
    services,
    announcements,
    getGalleryCount: () => galleryImages.length,
    setBackgrounded,
    getPhoneNumber: () => closedApp?.phoneNumber ?? getPhoneNumber(),
    async closeApp(system) {
      if (system === 'ios') {
        await platform.pushChannel.unregister();
      }
      setBackgrounded(true);
      closedApp ??= { phoneNumber: getPhoneNumber() };
      closeScreensRef.current?.();
    },
    tapNotification(id) {
      platform.systemNotifications.tapNotification(id);
      if (closedApp) {
        setTimeout(() => location.reload());
      }
    },
    setAlertRestrictions(restrictions) {
      setBackgrounded(true);
      platform.systemNotifications.updateState({ restrictions });
      setBackgrounded(false);
    },
  };
}

async function startDevice() {
  const [config, disk] = await Promise.all([
    fetchJson<AppConfig>('/api/config'),
    openDisk(),
  ]);
  const snapshotUrl = takeQueryParameter('snapshotUrl');
  if (snapshotUrl) {
    disk.importSnapshot(await fetchJson<StorageSnapshot>(snapshotUrl));
    await disk.flushWrites?.();
  }

  const platform = createBrowserPlatform(disk);
  persistNetworkState(platform);
  persistNotificationState(platform);
  const services = createServices(
    platform,
    config,
    createNotificationFormatter,
  );
  const handleReady = () => publishHandle(platform, services);
  AppRegistry.registerComponent('Wardline', () => () => (
    <ClosableApp ref={closeScreensRef}>
      <App services={services} onReady={handleReady} />
    </ClosableApp>
  ));
  // react-native-web takes a DOM element where React Native's types declare a native root tag.
  AppRegistry.runApplication('Wardline', {
    initialProps: {},
    rootTag: rootElement as never,
  });
}

void startDevice();
