import { ProgressRing } from '../../ui';
import { PhotoOverlay } from './PhotoOverlay';

interface ProgressOverlayProps {
  label: string;
  /** Null before the transfer starts. */
  progress: number | null;
}

export function ProgressOverlay({ label, progress }: ProgressOverlayProps) {
  return (
    <PhotoOverlay>
      <ProgressRing label={label} progress={progress ?? 0} />
    </PhotoOverlay>
  );
}
