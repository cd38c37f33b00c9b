const START_TIME = '2027-01-08T06:00:00.000Z';
const MS_PER_DAY = 24 * 60 * 60 * 1000;

/** Returns a clock that shows 11:30 India time and moves only by `advanceDays`. */
export function createTestClock() {
  let nowMs = Date.parse(START_TIME);
  return {
    getNow: () => new Date(nowMs).toISOString(),
    advanceDays(dayCount) {
      nowMs += dayCount * MS_PER_DAY;
    },
  };
}
