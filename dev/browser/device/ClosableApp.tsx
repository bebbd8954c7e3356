import { useImperativeHandle, useState, type ReactNode, type Ref } from 'react';

interface ClosableAppProps {
  /** Receives the function that unmounts `children`. */
  readonly ref: Ref<() => void>;
  readonly children: ReactNode;
}

/** Replaces the app's screens with a home screen, from which the app has a cold start. */
export function ClosableApp({ ref, children }: ClosableAppProps) {
  const [isClosed, setIsClosed] = useState(false);
  useImperativeHandle(ref, () => () => setIsClosed(true), []);
  return isClosed ? (
    <div className="home-screen">
      <button className="button" onClick={() => location.reload()}>
        Open Wardline
      </button>
    </div>
  ) : (
    children
  );
}
