import type { SimulatedDevice } from './environment/simulatedDevice';
import type { Checker } from './model/checker';
import { findViolations } from './model/findViolations';
import type { DeviceObservation } from './model/observation';
import type { ServerLog } from './model/serverLog';
import { observeDevice } from './observeDevice';
import type { Simulation } from './schedule/simulation';

/** A replaced device is switched off at its first check, so it is read once. */
const finalObservations = new WeakMap<SimulatedDevice, DeviceObservation>();

/** Restarts the app offline, on the disk that it had before any wipe, so that only stored data counts. */
async function observeStoredData(
  device: SimulatedDevice,
  log: ServerLog,
): Promise<DeviceObservation> {
  device.stopApp();
  device.disk = device.diskBeforeWipe ?? device.disk;
  // A notification that only this restart posts is too late to count.
  const notifications = [...device.records.notifications];
  device.setOnline(false);
  await device.startApp();
  return { ...(await observeDevice(device, log)), notifications };
}

/** Compares what every device shows with the model. */
export async function checkDevices(
  { cluster, devices, history, keyRecorder }: Simulation,
  shouldRestart: boolean,
): Promise<Checker> {
  const log = await cluster.database.readLog();

  async function readDevice(device: SimulatedDevice) {
    const observation =
      finalObservations.get(device) ??
      (await (
        shouldRestart || device.isReplaced ? observeStoredData : observeDevice
      )(device, log));
    if (device.isReplaced) {
      finalObservations.set(device, observation);
      device.stopApp();
    } else if (shouldRestart) {
      device.setOnline(true);
    }
    return observation;
  }

  return findViolations({
    devices: await Array.fromAsync(
      devices.filter(device => device.identity),
      readDevice,
    ),
    log: await cluster.database.readLog(),
    history,
    keys: keyRecorder,
    serverTimeMs: cluster.getWallTimeMs(),
  });
}

/** Adds the decrypted log, the users' requests and what each device shows to the trace. */
export function traceCheck({ trace }: Simulation, checker: Checker): void {
  for (const { conversationId, chains } of checker.conversations.values()) {
    const tracedEventIds = new Set<string>();
    const survivingEventIds = new Set(
      checker.log.branches.at(-1)!.map(row => row.eventId),
    );
    for (const [branchIndex, { controlRows, messages }] of chains.entries()) {
      const rows = [...controlRows, ...messages.map(({ row }) => row)]
        .filter(({ eventId }) => !tracedEventIds.has(eventId))
        .sort((left, right) => left.sequence - right.sequence);
      for (const row of rows) {
        tracedEventIds.add(row.eventId);
        const content = row.control
          ? row.body
          : `messageId=${row.messageId} senderId=${row.senderId} epoch=${row.epoch} ${checker.listCommits(row.messageId).find(({ eventId }) => eventId === row.eventId)!.plaintext?.json}`;
        trace.recordEvent(
          'model',
          survivingEventIds.has(row.eventId) ? 'event' : 'lost_event',
          `${conversationId} branchIndex=${branchIndex} sequence=${row.sequence} ${content}`,
        );
      }
    }
  }
  for (const { files: _files, ...request } of checker.history.requests) {
    trace.recordEvent('model', 'request', request);
  }
  for (const { name, conversations } of checker.devices) {
    for (const { timelines, states } of conversations.values()) {
      states.forEach(state =>
        trace.recordEvent(name, 'displayed_state', state),
      );
      for (const { messages, ...timeline } of timelines) {
        for (const { files: _files, ...message } of messages) {
          trace.recordEvent(name, 'displayed_message', {
            ...timeline,
            ...message,
          });
        }
      }
    }
  }
}
