import { MINUTE_MS } from '@wardline/protocol';
import { createLocalCalendar } from '../localCalendar';

const london = createLocalCalendar('Europe/London');

test.each([
  ['Europe/London', '2027-03-28T00:59:59.999Z', 0],
  ['Europe/London', '2027-03-28T01:00Z', 60],
  ['Asia/Kathmandu', '2027-01-07T18:15Z', 345],
  ['America/St_Johns', '2027-03-14T05:29Z', -210],
  ['America/St_Johns', '2027-03-14T05:30Z', -150],
  ['Pacific/Kiritimati', '2026-12-31T10:00Z', 840],
])('the offset of %s at %s is %d minutes', (timeZone, time, minuteCount) => {
  expect(createLocalCalendar(timeZone).getOffsetMs(Date.parse(time))).toBe(
    minuteCount * MINUTE_MS,
  );
});

test.each([
  ['Asia/Tokyo', '2027-01-07T15:00Z', '2027-01-08T00:00+09:00'],
  ['Europe/London', '2027-10-31T23:59Z', '2027-10-31T00:00+01:00'],
  ['America/Havana', '2027-03-14T12:00Z', '2027-03-14T01:00-04:00'],
])('in %s, the day of %s starts at %s', (timeZone, time, expectedTime) => {
  expect(createLocalCalendar(timeZone).getStartOfDayMs(Date.parse(time))).toBe(
    Date.parse(expectedTime),
  );
});

test.each([
  ['2027-03-27T08:00Z', 1, '2027-03-28T08:00+01:00'],
  ['2027-03-27T01:30Z', 1, '2027-03-28T02:30+01:00'],
  ['2027-11-01T01:30Z', -1, '2027-10-31T01:30+01:00'],
])('addDays(%s, %d) is %s', (time, dayCount, expectedTime) => {
  expect(london.addDays(Date.parse(time), dayCount)).toBe(
    Date.parse(expectedTime),
  );
});

test.each([
  ['2027-03-27T07:59Z', '2027-03-27T08:00Z'],
  ['2027-03-27T08:00Z', '2027-03-28T08:00+01:00'],
])('the next 08:00 after %s is %s', (time, expectedTime) => {
  expect(london.getNextHourMs(Date.parse(time), 8)).toBe(
    Date.parse(expectedTime),
  );
});
