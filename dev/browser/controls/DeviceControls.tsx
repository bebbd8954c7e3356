import { useQuery } from '@tanstack/react-query';
import { MINUTE_MS } from '@wardline/protocol';
import type { ReactNode } from 'react';
import type { DeviceHandle } from '../deviceHandle';
import { AlertControls } from './AlertControls';

const POLL_INTERVAL_MS = 500;
const BACKGROUND_DISPLAY_MS = 800;

async function readStatus({
  platform,
  services,
  getGalleryCount,
}: DeviceHandle) {
  const session = services.sessionManager.getSession();
  return {
    isOffline: !platform.networkMonitor.isOnline(),
    isPermissionDenied:
      (await platform.camera.requestPermission()) === 'denied',
    latestConversationId:
      session?.conversationActivity.listConversationIds()[0],
    details: {
      'Photos in gallery': String(getGalleryCount()),
      'Screen capture':
        platform.screenCaptureGuard.getBlockCount() > 0 ? 'Blocked' : 'Allowed',
      'Last shared': platform.shareSheet.sharedTexts.at(-1),
      'Last copied': platform.clipboard.copiedTexts.at(-1),
      'Last link': platform.links.openedUrls.at(-1),
    },
  };
}

function backgroundDevice(device: DeviceHandle, durationMs: number) {
  device.setBackgrounded(true);
  device.platform.clock.advanceTime(
    Math.max(0, durationMs - BACKGROUND_DISPLAY_MS),
  );
  setTimeout(() => device.setBackgrounded(false), BACKGROUND_DISPLAY_MS);
}

interface DeviceControlsProps {
  readonly frameTitle: string;
  /** Further toggle buttons. */
  readonly children: ReactNode;
}

export function DeviceControls({ frameTitle, children }: DeviceControlsProps) {
  const getFrameWindow = () =>
    document.querySelector<HTMLIFrameElement>(`iframe[title="${frameTitle}"]`)
      ?.contentWindow;
  const { data: status, refetch } = useQuery({
    queryKey: ['device', frameTitle],
    refetchInterval: POLL_INTERVAL_MS,
    queryFn() {
      const device = getFrameWindow()?.wardline;
      return device ? readStatus(device) : null;
    },
  });

  function controlDevice(action: (device: DeviceHandle) => void) {
    const device = getFrameWindow()?.wardline;
    if (device) {
      action(device);
      void refetch();
    }
  }

  function toggleOffline({ platform: { networkMonitor } }: DeviceHandle) {
    networkMonitor.setOnline(!networkMonitor.isOnline());
  }

  function togglePermissions({ platform }: DeviceHandle) {
    const permission = status?.isPermissionDenied ? 'granted' : 'denied';
    platform.camera.setPermission(permission);
    platform.photoPicker.setPermission(permission);
  }

  function fireWake({ platform }: DeviceHandle) {
    if (status?.latestConversationId) {
      platform.pushChannel.fireWake(status.latestConversationId);
    }
  }

  return (
    <>
      <fieldset disabled={!status}>
        <legend>Device</legend>
        <div className="button-row">
          <button
            className="button"
            aria-pressed={status?.isOffline ?? false}
            onClick={() => controlDevice(toggleOffline)}
          >
            Offline
          </button>
          {children}
          <button
            className="button"
            aria-pressed={status?.isPermissionDenied ?? false}
            onClick={() => controlDevice(togglePermissions)}
          >
            Deny permissions
          </button>
          <button
            className="button"
            onClick={() => getFrameWindow()?.location.reload()}
          >
            Restart
          </button>
          <button
            className="button"
            disabled={!status?.latestConversationId}
            title="Wakes the latest chat. A banner appears if it has unread messages or the phone is offline."
            onClick={() => controlDevice(fireWake)}
          >
            Fire a wake
          </button>
          <form
            className="button-row"
            onSubmit={event => {
              event.preventDefault();
              const minuteCount = Number(
                new FormData(event.currentTarget).get('minutes'),
              );
              controlDevice(device =>
                backgroundDevice(device, minuteCount * MINUTE_MS),
              );
            }}
          >
            <button className="button">Background for</button>
            <label>
              <input
                name="minutes"
                type="number"
                required
                min={0}
                max={100_000}
                step="any"
                defaultValue={3}
              />{' '}
              minutes
            </label>
          </form>
        </div>
      </fieldset>
      <AlertControls
        frameTitle={frameTitle}
        getDevice={() => getFrameWindow()?.wardline}
      />
      <dl>
        {Object.entries(status?.details ?? {}).map(
          ([label, value]) =>
            value && (
              <div key={label}>
                <dt>{label}</dt>
                <dd>{value}</dd>
              </div>
            ),
        )}
      </dl>
    </>
  );
}
