import { execFileSync } from 'node:child_process';

import range from 'lodash/range';

import { DAY_MS, MINUTE_MS } from './durations';

const ZONES = [
  'Asia/Tokyo',
  'Asia/Kathmandu',
  'America/New_York',
  'America/St_Johns',
  'America/Santiago',
  'Europe/London',
  'Africa/Casablanca',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
];

const CHILD_SCRIPT = `
  const { getUtcOffsetMs } = require('./utc-offset.ts');
  const samples = JSON.parse(require('node:fs').readFileSync(0, 'utf8'));
  console.log(JSON.stringify(samples.filter(
    ({ utcMs, tzId, offsetMs }) => getUtcOffsetMs(utcMs, tzId) !== offsetMs
  )));
`;

/** Samples 1970 to 2099, and both sides of each half hour on the days of 2024 with a transition. */
function sampleOffsets(tzId) {
  const format = new Intl.DateTimeFormat('en-US', {
    timeZone: tzId,
    timeZoneName: 'longOffset',
  });
  const readOffsetMs = (utcMs) =>
    -Date.parse(
      `1970-01-01T00:00:00${format.format(utcMs).split('GMT')[1] || 'Z'}`
    );
  const transitionTimes = range(Date.UTC(2024, 0), Date.UTC(2025, 0), DAY_MS)
    .filter((dayMs) => readOffsetMs(dayMs) !== readOffsetMs(dayMs + DAY_MS))
    .flatMap((dayMs) => range(dayMs, dayMs + DAY_MS, 30 * MINUTE_MS))
    .flatMap((utcMs) => [utcMs - 1, utcMs]);
  return [
    ...range(0, Date.UTC(2100, 0), 199.3 * DAY_MS).map(Math.round),
    ...transitionTimes,
  ].map((utcMs) => ({
    utcMs,
    tzId,
    offsetMs: readOffsetMs(utcMs),
  }));
}

const input = JSON.stringify(ZONES.flatMap(sampleOffsets));

test.each(['UTC', 'America/New_York', 'Europe/London', 'Australia/Lord_Howe'])(
  'getUtcOffsetMs agrees with Intl when the system zone is %s',
  (systemZone) => {
    const mismatches = execFileSync(
      process.execPath,
      ['--require', 'tsx/cjs', '--eval', CHILD_SCRIPT],
      {
        cwd: __dirname,
        env: { ...process.env, TZ: systemZone },
        encoding: 'utf8',
        input,
      }
    );
    expect(JSON.parse(mismatches)).toEqual([]);
  }
);
