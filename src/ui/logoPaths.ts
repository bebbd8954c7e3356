/** Wardline's mark: a speech bubble crossed by a pulse trace that forms a W. Coordinates are in a square view box. */
export const LOGO_VIEW_BOX_SIZE = 100;

/** Corner radius of the accent tile behind the mark. */
export const LOGO_TILE_RADIUS = 31;

/** Filled white. */
export const LOGO_BUBBLE_PATH =
  'M39 23H61A21 21 0 0 1 82 44V51A21 21 0 0 1 61 72H45L31.6 81.6C29.9 82.8 27.7 81.5 27.9 79.4L28.7 69.3A21 21 0 0 1 18 51V44A21 21 0 0 1 39 23Z';

/** Stroked in the tile's colour, with round caps and joins. */
export const LOGO_PULSE_PATH = 'M28 44H36L42.5 59L50 36L57.5 59L64 44H72';
export const LOGO_PULSE_STROKE_WIDTH = 5.5;
