import { useQuery } from '@tanstack/react-query';
import type { AlertRestriction } from '../../../src/platform';
import { setListMembership } from '../../../src/services/infrastructure/runtime/lists';
import type { DeviceHandle } from '../deviceHandle';
import { useServerRecords } from './useServerRecords';

const POLL_INTERVAL_MS = 500;
const VISIBLE_PAGE_COUNT = 3;

function readAlertState(device: DeviceHandle) {
  const { getState, getRepetitionCount, listDueNotifications } =
    device.platform.systemNotifications;
  return {
    ...getState(),
    notifications: [...listDueNotifications(), ...getState().notifications],
    repetitionCount: getRepetitionCount(),
    phoneNumber: device.getPhoneNumber(),
  };
}

/** Closes the app, changes the system's alert settings, and shows the notification shade with the texts and calls. */
export function AlertControls({
  frameTitle,
  getDevice,
}: {
  readonly frameTitle: string;
  readonly getDevice: () => DeviceHandle | undefined;
}) {
  const { data: pages = [] } = useServerRecords('pages');
  const { data: state, refetch } = useQuery({
    queryKey: ['alerts', frameTitle],
    refetchInterval: POLL_INTERVAL_MS,
    queryFn() {
      const device = getDevice();
      return device ? readAlertState(device) : null;
    },
  });
  if (!state) {
    return null;
  }
  const { notifications, reminder, restrictions } = state;

  function renderButton(
    label: string,
    action: (device: DeviceHandle) => unknown,
    isPressed?: boolean,
  ) {
    async function handleClick() {
      const device = getDevice();
      await (device && action(device));
      await refetch();
    }
    return (
      <button
        className="button"
        aria-pressed={isPressed}
        onClick={() => void handleClick()}
      >
        {label}
      </button>
    );
  }

  function renderRestrictionToggle(
    label: string,
    restriction: AlertRestriction,
  ) {
    const isRestricted = restrictions.includes(restriction);
    return renderButton(
      label,
      device =>
        device.setAlertRestrictions(
          setListMembership(restrictions, restriction, !isRestricted),
        ),
      isRestricted,
    );
  }

  return (
    <fieldset>
      <legend>Alerts</legend>
      <div className="button-row">
        {renderButton('Close as Android', device => device.closeApp('android'))}
        {renderButton('Close as iPhone', device => device.closeApp('ios'))}
        {renderRestrictionToggle('Deny notifications', 'permission_missing')}
        {renderRestrictionToggle('Restrict battery', 'battery_restricted')}
      </div>
      <ul className="shade" aria-label={`Notification shade of ${frameTitle}`}>
        <li className="hint">
          Badge {state.badgeCount} · Sounds played {state.playedSounds.length}
        </li>
        {reminder && (
          <li>
            <span>
              {reminder.body}{' '}
              <span className="hint">Repetitions: {state.repetitionCount}</span>
            </span>
            {renderButton(reminder.silenceLabel, device =>
              device.platform.systemNotifications.stopReminder(),
            )}
          </li>
        )}
        {notifications.map(({ id, title, body }) => (
          <li key={id}>
            <span>
              <b>{title}</b> {body}
            </span>
            {renderButton('Open', device => device.tapNotification(id))}
          </li>
        ))}
        {pages
          .filter(({ phone }) => phone === state.phoneNumber)
          .slice(0, VISIBLE_PAGE_COUNT)
          .map(({ channel, text, deliveredAt }) => (
            <li key={`${channel}:${deliveredAt}:${text}`}>
              <span>
                <b>{channel === 'sms' ? 'Text' : 'Call'}</b> {text}
              </span>
              <time className="hint">
                {new Date(deliveredAt).toLocaleTimeString([], {
                  timeStyle: 'short',
                })}
              </time>
            </li>
          ))}
      </ul>
    </fieldset>
  );
}
