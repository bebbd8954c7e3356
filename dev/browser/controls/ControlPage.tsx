import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { DemoDirectory } from '../../demo/demoAccounts';
import { fetchJson } from '../fetchJson';
import { AccountButtons } from './AccountButtons';
import { Card } from './Card';
import { DeviceControls } from './DeviceControls';
import { DeliveredCodesCard, StoredCiphertextCard } from './ServerCards';
import { FRAME_IDS, useFrames, type FrameId } from './useFrames';

const isSystemDark = matchMedia('(prefers-color-scheme: dark)').matches;

export function ControlPage() {
  const { frames, deviceSelection } = useFrames();
  const [isDarkByFrame, setIsDarkByFrame] = useState({
    A: isSystemDark,
    B: isSystemDark,
  });
  const demoDirectory = useQuery({
    queryKey: ['demo'],
    queryFn: () => fetchJson<DemoDirectory>('/api/demo'),
  });

  function renderFrame(frameId: FrameId) {
    const { deviceName, loadId, demo } = frames[frameId];
    const query = new URLSearchParams({
      device: deviceName,
      ...(demo ? { pin: demo.pinCode } : { alerts: 'ask' }),
    });
    // A frame's prefers-color-scheme follows the color-scheme of its iframe element.
    const colorScheme = isDarkByFrame[frameId] ? 'dark' : 'light';
    return (
      <iframe
        key={loadId}
        title={`Phone ${frameId}`}
        src={`/device.html?${query}`}
        style={{ colorScheme }}
      />
    );
  }

  function renderControls(frameId: FrameId) {
    const title = `Phone ${frameId}`;
    const isDark = isDarkByFrame[frameId];
    return (
      <Card
        key={frameId}
        title={title}
        error={
          deviceSelection.variables?.frameId === frameId
            ? deviceSelection.error
            : null
        }
      >
        <AccountButtons
          selectedId={frames[frameId].demo?.clinicianId}
          isDisabled={deviceSelection.isPending}
          onSelect={clinicianId =>
            deviceSelection.mutate({ frameId, clinicianId })
          }
        />
        <DeviceControls frameTitle={title}>
          <button
            className="button"
            aria-pressed={isDark}
            onClick={() =>
              setIsDarkByFrame({ ...isDarkByFrame, [frameId]: !isDark })
            }
          >
            Dark mode
          </button>
        </DeviceControls>
      </Card>
    );
  }

  return (
    <>
      {FRAME_IDS.map(renderFrame)}
      <div className="controls">
        <header>
          <h1>Wardline</h1>
          <p className="hint">
            The real app and server, with stand-ins for the phone’s hardware.
            {demoDirectory.data &&
              ` The demo PIN is ${demoDirectory.data.pinCode}.`}
          </p>
        </header>
        <DeliveredCodesCard />
        <StoredCiphertextCard />
        {FRAME_IDS.map(renderControls)}
      </div>
    </>
  );
}
