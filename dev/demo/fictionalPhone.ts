/** Ofcom reserves 496 0000 to 496 0999 in each of these areas for drama, so no subscriber has them. */
const AREA_CODES = [113, 114, 116, 117, 118, 121, 131, 141, 151, 161];
const NUMBERS_PER_AREA = 1000;

/** Returns an E.164 number that is distinct for each `index` below 10,000. */
export function getFictionalPhone(index: number): string {
  const areaCode =
    AREA_CODES[Math.floor(index / NUMBERS_PER_AREA) % AREA_CODES.length];
  return `+44${areaCode}4960${String(index % NUMBERS_PER_AREA).padStart(3, '0')}`;
}
