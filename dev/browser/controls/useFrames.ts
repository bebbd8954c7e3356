import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { DemoClinicianId } from '../../demo/clinicians';
import type { DemoClaim, DemoDirectory } from '../../demo/demoAccounts';
import { openPersistentDisk } from '../device/persistentDisk';
import { fetchJson } from '../fetchJson';

export const FRAME_IDS = ['A', 'B'] as const;
export type FrameId = (typeof FRAME_IDS)[number];

interface FrameContent {
  readonly deviceName: string;
  /** Changes whenever the frame must load again. */
  readonly loadId: string;
  readonly demo?: {
    readonly clinicianId: DemoClinicianId;
    readonly pinCode: string;
  };
}

type Frames = Readonly<Record<FrameId, FrameContent>>;

const STORAGE_KEY = 'wardline-frames';

function createFrameContent(
  deviceName: string,
  demo?: FrameContent['demo'],
): FrameContent {
  return { deviceName, demo, loadId: crypto.randomUUID() };
}

function loadFrames(): Frames {
  const storedFrames = localStorage.getItem(STORAGE_KEY);
  return storedFrames
    ? JSON.parse(storedFrames)
    : { A: createFrameContent('phone-A'), B: createFrameContent('phone-B') };
}

/** Reuses this browser's copy of the clinician's device while it is signed in, and claims one otherwise. */
async function loadDemoDevice(
  clinicianId: DemoClinicianId,
): Promise<FrameContent> {
  const { pinCode, userIds } = await fetchJson<DemoDirectory>('/api/demo');
  let deviceName = `demo-${userIds[clinicianId]}`;
  if (
    (await openPersistentDisk(deviceName)).listKeys('keychain').length === 0
  ) {
    const { userId, snapshot } = await fetchJson<DemoClaim>(
      `/api/demo/${clinicianId}`,
      'POST',
    );
    deviceName = `demo-${userId}`;
    const disk = await openPersistentDisk(deviceName);
    disk.importSnapshot(snapshot);
    await disk.flushWrites();
  }
  return createFrameContent(deviceName, { clinicianId, pinCode });
}

async function assignDevice(
  frames: Frames,
  frameId: FrameId,
  clinicianId: DemoClinicianId | null,
): Promise<Frames> {
  if (!clinicianId) {
    return { ...frames, [frameId]: createFrameContent(`phone-${frameId}`) };
  }
  const nextFrames = {
    ...frames,
    [frameId]: await loadDemoDevice(clinicianId),
  };
  const otherFrameId = frameId === 'A' ? 'B' : 'A';
  const { demo, deviceName } = frames[otherFrameId];
  if (demo?.clinicianId === clinicianId) {
    return assignDevice(nextFrames, otherFrameId, null);
  }
  // The claim may have created the demo again, and both frames must show accounts of the same demo.
  const otherContent = demo && (await loadDemoDevice(demo.clinicianId));
  return otherContent && otherContent.deviceName !== deviceName
    ? assignDevice(
        { ...nextFrames, [otherFrameId]: otherContent },
        frameId,
        clinicianId,
      )
    : nextFrames;
}

/** Which device each frame shows. A null `clinicianId` selects the frame's own device. */
export function useFrames() {
  const [frames, setFrames] = useState(loadFrames);
  const deviceSelection = useMutation({
    mutationFn: (selection: {
      frameId: FrameId;
      clinicianId: DemoClinicianId | null;
    }) => assignDevice(frames, selection.frameId, selection.clinicianId),
    onSuccess(nextFrames) {
      localStorage.setItem(STORAGE_KEY, JSON.stringify(nextFrames));
      setFrames(nextFrames);
    },
  });
  return { frames, deviceSelection };
}
