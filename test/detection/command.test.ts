import { spawnSync } from 'node:child_process';
import { cpSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { parseScenario } from '../../scripts/detect-trips/scenario';
import { createTemporaryDirectory } from '../contracts/temporary-directory';
import scenarios from '../fixtures/trip-scenarios.json';
import { KYOTO, regionIndex, TOKYO } from './support';

const PHOTO = { assetId: 'a', takenAtUtc: '2024-06-01T20:00:00Z', ...KYOTO };
const directory = createTemporaryDirectory();

function runCommand(...args) {
  return spawnSync('npm', ['run', '-s', 'detect-trips', '--', ...args], {
    encoding: 'utf8',
    env: { ...process.env, TZ: 'America/Los_Angeles' },
  });
}

function runOnText(text, ...args) {
  const filePath = path.join(directory, 'scenario.json');
  writeFileSync(filePath, text);
  return runCommand(filePath, ...args);
}

describe('detect-trips', () => {
  test('prints only the result for a scenario with a byte order mark', () => {
    const { status, stdout } = runOnText(
      `\ufeff${JSON.stringify(scenarios[2])}`
    );
    expect(status).toBe(0);
    expect(JSON.parse(stdout)).toEqual({
      ...scenarios[2].expected,
      localDates: expect.any(Object),
    });
  });

  test('reads a nested directory, and counts unreadable and excluded files', () => {
    const photoDirectory = path.join(directory, 'photos');
    cpSync(path.join(__dirname, '../fixtures/exif'), photoDirectory, {
      recursive: true,
    });
    writeFileSync(path.join(photoDirectory, 'damaged.JPG'), 'not an image');
    writeFileSync(path.join(photoDirectory, 'notes.txt'), 'ignored');
    const { stdout, stderr } = runCommand(photoDirectory, '--home', 'jp-13');
    expect(JSON.parse(stdout).trips).toMatchObject([
      {
        groupingKey: 'IL',
        startDate: '2024-03-02',
        photoIds: ['nested/gps-time.jpeg'],
      },
      { groupingKey: 'FR', startDate: '2024-05-03', photoIds: ['offset.jpg'] },
      {
        groupingKey: 'PE',
        startDate: '2024-06-24',
        photoIds: ['southwest.HEIC'],
      },
    ]);
    expect(stderr).toContain('Excluded (screenshot): 1');
    expect(stderr).toContain('Unreadable files: 1\n  damaged.JPG');
  });

  test('--home overrides the settings of the scenario', () => {
    const { stdout } = runOnText(JSON.stringify(scenarios[2]), '--home', 'us');
    expect(JSON.parse(stdout).trips).toMatchObject([
      { groupingKey: 'JP', kind: 'abroad' },
    ]);
  });

  test('--apply-suggested-skip-places leaves only the real trip, with the home taken from the photos', () => {
    const photos = Array.from({ length: 60 }, (_, index) => ({
      assetId: `p${index}`,
      takenAtUtc: new Date(Date.UTC(2024, 0, 1 + 3 * index)),
      ...(index === 30 ? KYOTO : TOKYO),
    }));
    const { stdout } = runOnText(
      JSON.stringify({ photos }),
      '--apply-suggested-skip-places'
    );
    expect(JSON.parse(stdout).trips).toMatchObject([
      { groupingKey: 'JP-26', photoIds: ['p30'] },
    ]);
  });

  test.each([
    ['a syntax error', '{"photos": [,', [], 'JSON'],
    [
      'a wrong type',
      JSON.stringify({ photos: [{ ...PHOTO, lat: 'north' }] }),
      [],
      'photos[0].lat',
    ],
    ['a UTF-16 file', Buffer.from('\ufeff{}', 'utf16le'), [], 'utf-8'],
    ['an unknown home', '{"photos": []}', ['--home', 'JP-99'], 'JP-99'],
  ])(
    'exits with 1 and names the cause of %s',
    (_, text, args, expectedMessage) => {
      expect(runOnText(text, ...args)).toMatchObject({
        status: 1,
        stdout: '',
        stderr: expect.stringContaining(expectedMessage),
      });
    }
  );
});

describe('parseScenario', () => {
  const parseFields = (fields) =>
    parseScenario(JSON.stringify({ photos: [], ...fields }), regionIndex);
  const point = { type: 'point', ...TOKYO, radiusM: 500 };

  test.each([
    ['photos', { photos: undefined }],
    ['photos[1].assetId', { photos: [PHOTO, PHOTO] }],
    ['photos[0].mediaSubtype', { photos: [{ ...PHOTO, mediaSubtype: 'gif' }] }],
    ['settings.homeCountry', { settings: { homeCountry: 'Japan' } }],
    [
      'settings.homeRegion',
      { settings: { homeCountry: 'JP', homeRegion: 'US-TX' } },
    ],
    ['skipPlaces[0].radiusM', { skipPlaces: [{ ...point, radiusM: -1 }] }],
    [
      'skipPlaces[0].regionCode',
      { skipPlaces: [{ type: 'region', regionCode: 'JP-99' }] },
    ],
    [
      'skipPlaces[0].validTo',
      {
        skipPlaces: [
          { ...point, validFrom: '2024-02-01', validTo: '2024-01-01' },
        ],
      },
    ],
  ])('names an invalid %s', (field, fields) => {
    expect(() => parseFields(fields)).toThrow(`at ${field}`);
  });

  test('accepts null for the unused fields of a place', () => {
    const place = { ...point, label: null, regionCode: null, validTo: null };
    expect(parseFields({ skipPlaces: [place] }).skipPlaces).toMatchObject([
      point,
    ]);
  });

  test.each([
    '2024-06-01T20:00:00',
    '2024-06-01 20:00',
    '2024-06-02T05:00:00+09:00',
    ' 2024-06-01t20:00:00.000z ',
  ])('reads "%s" as 20:00 UTC', (takenAtUtc) => {
    const { assets } = parseFields({ photos: [{ ...PHOTO, takenAtUtc }] });
    expect(assets[0].takenAtMs).toBe(Date.parse(PHOTO.takenAtUtc));
  });

  test.each([
    undefined,
    null,
    '',
    'yesterday',
    '2024-02-30T00:00:00Z',
    '06/01/2024',
    '2024',
    '1717272000',
  ])('keeps a photo whose time is %p, for the app to exclude', (takenAtUtc) => {
    const { assets } = parseFields({ photos: [{ assetId: 'a', takenAtUtc }] });
    expect(assets).toMatchObject([{ takenAtMs: null, lat: null, lon: null }]);
  });
});
