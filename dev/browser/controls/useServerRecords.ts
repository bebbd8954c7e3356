import { useQuery } from '@tanstack/react-query';
import type { AppConfig } from '../../../src/config/appConfig';
import type { DeliveredCode } from '../../server/recordingCodeDelivery';
import type { DeliveredPage } from '../../server/recordingPageGateway';
import { fetchJson } from '../fetchJson';

const POLL_INTERVAL_MS = 1000;

interface ServerRecords {
  codes: DeliveredCode[];
  pages: DeliveredPage[];
  ciphertexts: {
    conversationId: string;
    sequence: number;
    epoch: number;
    ciphertext: string;
  }[];
}

/** Polls one of the dev server's `/dev/` routes. Records are newest first. */
export function useServerRecords<Name extends keyof ServerRecords>(name: Name) {
  return useQuery({
    queryKey: ['server', name],
    refetchInterval: POLL_INTERVAL_MS,
    async queryFn() {
      const { serverUrl } = await fetchJson<AppConfig>('/api/config');
      return (await fetchJson<ServerRecords>(`${serverUrl}/dev/${name}`))[name];
    },
  });
}
