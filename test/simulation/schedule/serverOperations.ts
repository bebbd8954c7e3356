import { waitUntil } from '../../support/waitUntil';
import { recordFault } from '../environment/environment';
import type { Operation, Simulation } from './simulation';

/** A starting server is meant to exit when it cannot migrate, so database faults wait for it. */
export async function waitForServers({
  cluster,
  signal,
}: Simulation): Promise<void> {
  await waitUntil(() => signal.aborted || cluster.isReady());
  signal.throwIfAborted();
}

/** The processes are alike, so it kills the newest, and the other keeps its optimised code. */
export const killServer: Operation = async simulation => {
  const { cluster } = simulation;
  await waitForServers(simulation);
  const url = cluster.listUrls().at(-1)!;
  cluster.replaceServer(url);
  recordFault(simulation, 'server', 'server_kills', url);
  return true;
};

export const terminateConnections: Operation = async simulation => {
  await waitForServers(simulation);
  if ((await simulation.cluster.database.terminateConnections()) > 0) {
    recordFault(simulation, 'server', 'database_terminations');
  }
  return true;
};

export const backUpDatabase: Operation = async simulation => {
  const { cluster, devices, trace } = simulation;
  if (cluster.database.hasBackup()) {
    return false;
  }
  await waitForServers(simulation);
  devices.forEach(device => (device.isInBackup = !!device.identity));
  await cluster.database.createBackup();
  trace.recordEvent('server', 'backup_created');
  return true;
};

/** Follows docs/operations.md. The devices keep running, with whatever faults are in effect. */
export const restoreDatabase: Operation = async simulation => {
  const { cluster, devices, history } = simulation;
  if (!cluster.database.hasBackup()) {
    return false;
  }
  await waitForServers(simulation);
  cluster.setReachable(false);
  await cluster.restoreBackup();
  recordFault(simulation, 'server', 'database_restores');
  history.restoreCount += 1;
  const restoredUserIds = devices.flatMap(({ isInBackup, identity }) =>
    isInBackup ? identity!.userId : [],
  );
  for (const device of devices) {
    device.isSessionLost ||= !device.isInBackup;
    if (device.identity && !restoredUserIds.includes(device.identity.userId)) {
      history.deletedUserIds.add(device.identity.userId);
    }
  }
  await waitForServers(simulation);
  await cluster.runOperatorCommand('reapply-audit');
  cluster.setReachable(true);
  return true;
};
