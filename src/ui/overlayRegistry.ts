import { createContext, type ReactNode } from 'react';

export interface OverlayLayer {
  id: string;
  content: ReactNode;
  isClosing: boolean;
}

export type OverlayAction =
  { type: 'set'; layer: OverlayLayer } | { type: 'remove'; id: string };

/** Layers are ordered bottom to top, by the time they were first set. */
export function reduceOverlayLayers(
  layers: readonly OverlayLayer[],
  action: OverlayAction,
): readonly OverlayLayer[] {
  if (action.type === 'remove') {
    return layers.filter(layer => layer.id !== action.id);
  }
  return layers.some(layer => layer.id === action.layer.id)
    ? layers.map(layer => (layer.id === action.layer.id ? action.layer : layer))
    : [...layers, action.layer];
}

/** True for the screens while a sheet, menu or confirmation is open above them. */
export const BeneathOverlayContext = createContext(false);

export const OverlayDispatchContext = createContext<
  (action: OverlayAction) => void
>(() => {
  throw new Error('Overlay requires an OverlayProvider ancestor');
});
