import { SECOND_MS } from '@wardline/protocol';
import { waitUntil } from '../../support/waitUntil';
import type { ServiceName } from '../environment/clusterServices';
import { recordFault } from '../environment/environment';
import { listFeatureOperations } from '../features/features';
import { createRandom } from '../random';
import { waitForServers } from './serverOperations';
import {
  listCurrentDevices,
  type Operation,
  type ScheduleEntry,
  type Simulation,
} from './simulation';

const MAX_COMMIT_WAIT_SECONDS = 5;

const defineKill =
  (name: ServiceName): Operation =>
  async simulation => {
    await simulation.cluster.services!.killService(name);
    recordFault(simulation, 'server', `${name}_kills`);
    return true;
  };

const defineRestart =
  (name: ServiceName) =>
  async ({ cluster }: Simulation) => {
    await cluster.services!.restartService(name);
    return true;
  };

/** Sends a text, and kills the first server that commits a message before it publishes it. */
const killBeforePublication: Operation = async (simulation, random) => {
  const { cluster, clock } = simulation;
  const [, sendText] = listFeatureOperations().text!;
  await waitForServers(simulation);
  const urls = cluster.listUrls();
  // Without NATS a server signals inside its transaction.
  await cluster.services!.restartService('nats');
  for (const url of urls) {
    await waitUntil(async () => (await fetch(`${url}/health/signals`)).ok);
  }
  const listKilledUrls = () =>
    urls.filter(url => !cluster.listUrls().includes(url));
  await cluster.setKillBeforePublication(true);
  await sendText(simulation, random);
  for (
    let second = 0;
    second < MAX_COMMIT_WAIT_SECONDS && listKilledUrls().length === 0;
    second++
  ) {
    await clock.advanceTime(SECOND_MS);
    await clock.waitForOverdueWork();
  }
  await cluster.setKillBeforePublication(false);
  listKilledUrls().forEach(url =>
    recordFault(simulation, 'server', 'kills_before_publication', url),
  );
  await waitForServers(simulation);
  return true;
};

/** What `--cluster` adds to each round. */
export const CLUSTER_SCHEDULE: Readonly<Record<string, ScheduleEntry>> = {
  kill_nats: [2, defineKill('nats'), [0, 0.8]],
  restart_nats: [4, defineRestart('nats'), [0.1, 1]],
  kill_bucket: [1, defineKill('bucket'), [0, 0.8]],
  restart_bucket: [2, defineRestart('bucket'), [0.1, 1]],
  kill_before_publication: [1, killBeforePublication],
};

/** After a kill, every socket is on the surviving server, where no publication matters. */
async function redistributeSockets(simulation: Simulation): Promise<void> {
  await waitForServers(simulation);
  for (const device of listCurrentDevices(simulation)) {
    device.setOnline(false);
    device.setOnline(true);
  }
}

/**
 * The phases of a round with `--cluster`. The last kills a server while the devices are idle, so that no later event
 * of the conversation reveals the lost publication.
 */
export const listClusterPhases = (
  runRound: () => Promise<void>,
  firstIndex: number,
) => [
  async (simulation: Simulation) => {
    await runRound();
    await defineRestart('nats')(simulation);
    await defineRestart('bucket')(simulation);
  },
  redistributeSockets,
  (simulation: Simulation) =>
    killBeforePublication(
      simulation,
      createRandom(`${simulation.seed}/publication/${firstIndex}`),
    ),
];
