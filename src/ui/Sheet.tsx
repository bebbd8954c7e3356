import { useEffect, useEffectEvent, useState } from 'react';
import { durationsMs } from '../theme';
import { Overlay } from './Overlay';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

export interface SheetProps extends SheetPanelProps {
  /** Names the dialog for screen readers. */
  label: string;
  /** Called after the exit animation. */
  onDidClose?: () => void;
}

export function Sheet({ label, onDidClose, ...panelProps }: SheetProps) {
  const { isOpen, onClose } = panelProps;
  const [phase, setPhase] = useState<'open' | 'closing' | 'closed'>('closed');
  const [openCount, setOpenCount] = useState(0);

  if (isOpen && phase !== 'open') {
    setPhase('open');
    setOpenCount(openCount + 1);
  } else if (!isOpen && phase === 'open') {
    setPhase('closing');
  }

  // A timer ends the phase because the library reports no close for a sheet that has not been laid out yet.
  const finishClosing = useEffectEvent(() => {
    setPhase('closed');
    onDidClose?.();
  });
  useEffect(() => {
    if (phase !== 'closing') {
      return;
    }
    const timer = setTimeout(() => finishClosing(), durationsMs.sheetExit);
    return () => clearTimeout(timer);
  }, [phase]);

  if (phase === 'closed') {
    return null;
  }
  // The key gives a sheet that reopens during its exit animation fresh state and the top layer.
  return (
    <Overlay
      key={openCount}
      label={label}
      onClose={onClose}
      isClosing={!isOpen}
    >
      <SheetPanel {...panelProps} />
    </Overlay>
  );
}
