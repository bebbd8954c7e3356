export const DATE_ORDERS = ['dmy', 'mdy'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
/** Earlier years are what spreadsheets and databases write for an empty date. */
const MIN_YEAR = 2000;
/** A time with a zone is matched only at midnight, because any other could belong to the adjacent day. */
const TIME_SUFFIX =
  /[t\s](00:00(:00(\.0+)?)?(z|[+-]\d\d:?\d\d)|\d\d?:\d\d(:\d\d(\.\d+)?)?( ?[ap]m)?)$/;
const WEEKDAY_PREFIX = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const FORMAT_ERROR = 'expected a date such as 2027-03-31';

function parseMonth(text: string): number {
  return /^[a-z]{3,}$/.test(text)
    ? MONTH_NAMES.findIndex(name => name.startsWith(text)) + 1
    : Number(text);
}

/** Returns the parts as year, month and day. */
function sortDateParts(
  [first = '', second = '', third = '']: readonly string[],
  dateOrder: DateOrder | undefined,
): [string, string, string] {
  if (/^\d{4}$/.test(first)) {
    return [first, second, third];
  }
  const year = third.length === 2 ? `20${third}` : third;
  const hasMonthName = /[a-z]/.test(first + second);
  const isMonthFirst = /[a-z]/.test(first) || Number(second) > 12;
  const isDayFirst = /[a-z]/.test(second) || Number(first) > 12;
  const isEvident =
    isMonthFirst || isDayFirst || Number(first) === Number(second);
  if (!dateOrder && !(isEvident && year === third)) {
    throw new Error(
      'the date is ambiguous; write it as YYYY-MM-DD, or pass --date-order dmy or mdy',
    );
  }
  return (dateOrder && !hasMonthName ? dateOrder === 'mdy' : isMonthFirst)
    ? [year, first, second]
    : [year, second, first];
}

/** Returns YYYY-MM-DD, or throws the cause. The order of day and month is never inferred from other rows. */
export function parseRosterDate(
  cell: string,
  dateOrder: DateOrder | undefined,
): string {
  const parts = cell
    .normalize('NFKC')
    .toLowerCase()
    .replace(TIME_SUFFIX, '')
    .replace(WEEKDAY_PREFIX, '')
    .replace(/(?<=\d)(st|nd|rd|th)\b/, '')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')
    .split(/[\s,./\p{Pd}]+/u)
    .filter(Boolean);
  if (!/^(\d+|[a-z]+) (\d+|[a-z]+) \d{1,4}$/.test(parts.join(' '))) {
    throw new Error(FORMAT_ERROR);
  }
  const [year, month, day] = sortDateParts(parts, dateOrder);
  const monthIndex = parseMonth(month) - 1;
  const date = new Date(Date.UTC(Number(year), monthIndex, Number(day)));
  if (
    Number(year) < MIN_YEAR ||
    date.getUTCMonth() !== monthIndex ||
    date.getUTCDate() !== Number(day)
  ) {
    throw new Error(
      dateOrder
        ? `${FORMAT_ERROR}, or one in the order ${dateOrder}`
        : FORMAT_ERROR,
    );
  }
  return date.toISOString().slice(0, 10);
}
