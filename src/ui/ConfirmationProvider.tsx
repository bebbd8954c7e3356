import {
  createContext,
  useCallback,
  useContext,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import {
  ConfirmationSheet,
  type ConfirmationOptions,
} from './ConfirmationSheet';

export type RequestConfirmation = (
  options: ConfirmationOptions,
) => Promise<boolean>;

interface ConfirmationRequest {
  id: number;
  options: ConfirmationOptions;
  resolve: (isConfirmed: boolean) => void;
}

const ConfirmationContext = createContext<RequestConfirmation>(() => {
  throw new Error('useConfirmation requires an OverlayProvider ancestor');
});

/** Shows confirmations one at a time, in the order requested. */
export function ConfirmationProvider({ children }: { children: ReactNode }) {
  const [queue, setQueue] = useState<readonly ConfirmationRequest[]>([]);
  const nextRequestId = useRef(0);
  const requestConfirmation = useCallback<RequestConfirmation>(
    options =>
      new Promise(resolve => {
        const id = nextRequestId.current++;
        setQueue(requests => [...requests, { id, options, resolve }]);
      }),
    [],
  );
  const dequeueRequest = useCallback(
    () => setQueue(requests => requests.slice(1)),
    [],
  );
  const [request] = queue;

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {request && (
        <ConfirmationSheet
          key={request.id}
          options={request.options}
          onResult={request.resolve}
          onDidClose={dequeueRequest}
        />
      )}
    </ConfirmationContext>
  );
}

/** Returns `requestConfirmation`, which resolves to false when the sheet is cancelled or dismissed. */
export function useConfirmation(): RequestConfirmation {
  return useContext(ConfirmationContext);
}
