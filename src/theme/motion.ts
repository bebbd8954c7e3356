export const springs = {
  pressRelease: { damping: 14, stiffness: 380, mass: 0.6 },
  emphasis: { damping: 13, stiffness: 240, mass: 0.7 },
  panel: { damping: 26, stiffness: 260, mass: 0.8 },
  dialog: { damping: 18, stiffness: 280, mass: 0.7 },
} as const;

export const durationsMs = {
  pressIn: 90,
  emphasis: 110,
  fadeOut: 150,
  fadeIn: 200,
  transition: 220,
  sheetEnter: 280,
  sheetExit: 200,
  toast: 2800,
} as const;

export const pressScales = {
  row: 0.985,
  card: 0.98,
  button: 0.96,
  chip: 0.93,
  headerIcon: 0.86,
  composerIcon: 0.82,
} as const;
