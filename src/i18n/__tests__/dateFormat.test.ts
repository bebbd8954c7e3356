import { createLocalCalendar } from '../../services/infrastructure/time/localCalendar';
import { createDateFormatter } from '../dateFormat';

const createFormatter = ({
  locale = 'en-GB',
  is24HourClock = true,
  timeZone,
} = {}) =>
  createDateFormatter({
    locale,
    is24HourClock,
    calendar: createLocalCalendar(timeZone),
  });

// Date.parse reads a date-time without an offset as local time. The date is a Wednesday.
const nowMs = Date.parse('2027-03-31T00:10');
const formatter = createFormatter();

test.each([
  ['2027-03-31T00:05', 'Today', '00:05'],
  ['2027-03-30T23:59', 'Yesterday', 'Yesterday'],
  ['2027-03-29T23:59', 'Monday', 'Mon'],
  ['2027-03-25T00:00', 'Thursday', 'Thu'],
  ['2027-03-24T23:59', '24 March', '24 Mar'],
  ['2026-12-31T12:00', '31 December 2026', '31/12/2026'],
  ['2027-04-02T12:00', '2 April', '2 Apr'],
])('labels %s as %j and %j', (time, expectedDayLabel, expectedListTime) => {
  expect(formatter.formatDayLabel(Date.parse(time), nowMs)).toBe(
    expectedDayLabel,
  );
  expect(formatter.formatListTime(Date.parse(time), nowMs)).toBe(
    expectedListTime,
  );
});

test.each([
  ['2027-03-31T20:00', '20:00'],
  ['2027-04-01T08:00', 'tomorrow at 08:00'],
  ['2027-04-06T08:00', 'Tuesday at 08:00'],
  ['2027-04-07T08:00', '7 April at 08:00'],
])('formatUntil formats %s as %j', (time, expectedText) => {
  expect(formatter.formatUntil(Date.parse(time), nowMs)).toBe(expectedText);
});

test.each([
  ['en-GB', true, /^3 March at 00:05$/],
  ['en-GB', false, /^3 March at 12:05\sam$/],
  ['en-US', true, /^March 3 at 00:05$/],
  ['en-US', false, /^March 3 at 12:05\sAM$/],
])(
  'locale=%s is24HourClock=%s gives %s',
  (locale, is24HourClock, expectedPattern) => {
    expect(
      createFormatter({ locale, is24HourClock }).formatDateTime(
        Date.parse('2027-03-03T00:05'),
        nowMs,
      ),
    ).toMatch(expectedPattern);
  },
);

test.each([
  ['Europe/London', 'Today at 14:30'],
  ['Asia/Tokyo', 'Yesterday at 23:30'],
])('the time and the day follow the time zone %s', (timeZone, expectedText) => {
  expect(
    createFormatter({ timeZone }).formatDateTime(
      Date.parse('2027-01-08T14:30Z'),
      Date.parse('2027-01-08T15:30Z'),
    ),
  ).toBe(expectedText);
});
