import { createContext, useContext } from 'react';
import { assertDefined } from '../../services/infrastructure/runtime/errors';
import type { PayloadViews } from './payloadView';

/** Its value is constant, so reading it never renders a row again. */
export const PayloadViewsContext = createContext<PayloadViews | null>(null);

export function usePayloadViews(): PayloadViews {
  return assertDefined(useContext(PayloadViewsContext), 'PayloadViewsContext');
}
