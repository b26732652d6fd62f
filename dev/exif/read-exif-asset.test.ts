import { readFileSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

import { loadBundledRegionIndex } from '@/entities/region/index.domain';

import { readExifAsset } from './read-exif-asset';

const regionIndex = loadBundledRegionIndex();
const NEW_YORK_TAGS = {
  GPSLatitudeRef: 'N',
  GPSLatitude: '40/1 45/1 17/3',
  GPSLongitudeRef: 'W',
  GPSLongitude: '73/1 59/1 0/1',
  GPSAltitude: '77/2',
};

function readBytes(bytes) {
  return readExifAsset('photo', new Uint8Array(bytes).buffer, regionIndex);
}

function readFixture(fileName) {
  return readFileSync(
    path.join(__dirname, '../../test/fixtures/exif', fileName)
  );
}

function createJpeg(exifTags, imageTags = {}) {
  return sharp({
    create: { width: 8, height: 8, channels: 3, background: 'gray' },
  })
    .withExif({ IFD0: imageTags, IFD2: exifTags, IFD3: NEW_YORK_TAGS })
    .jpeg()
    .toBuffer();
}

/** Overwrites a little-endian rational with 0/0. */
function clearRational(bytes, numerator, denominator) {
  const offset = bytes.indexOf(
    Buffer.from(Uint32Array.of(numerator, denominator).buffer)
  );
  return bytes.fill(0, offset, offset + 8);
}

test.each([
  [
    'the offset, sub-seconds and orientation of a JPEG',
    'offset.jpg',
    {
      takenAtMs: Date.parse('2024-05-03T03:00:00.045Z'),
      width: 64,
      height: 96,
      mediaSubtype: 'photo',
    },
  ],
  [
    'south, west and local time in a HEIC',
    'southwest.HEIC',
    {
      takenAtMs: Date.parse('2024-06-24T17:00:00Z'),
      lat: expect.closeTo(-13.517, 6),
      lon: expect.closeTo(-71.978, 6),
      altitude: 3400,
    },
  ],
  [
    'the GPS time when the date is zeroed, and an altitude below sea level',
    'nested/gps-time.jpeg',
    { takenAtMs: Date.parse('2024-03-01T22:30:15.5Z'), altitude: -390 },
  ],
  [
    'an iOS screenshot',
    'screenshot.jpg',
    { mediaSubtype: 'screenshot', lat: null, lon: null },
  ],
])('reads %s', (_, fileName, expected) => {
  expect(readBytes(readFixture(fileName))).toMatchObject(expected);
});

test.each([
  ['standard time', '2024:03:10 01:59:00', '2024-03-10T06:59Z'],
  ['daylight saving time', '2024:03:10 03:00:00', '2024-03-10T07:00Z'],
  ['a skipped hour', '2024:03:10 02:30:00', '2024-03-10T07:30Z'],
  ['a repeated hour', '2024:11:03 01:30:00', '2024-11-03T05:30Z'],
  ['ISO notation', '2024-01-05T12:00:00', '2024-01-05T17:00Z'],
])(
  'a time with a blank offset is local to the photo in %s',
  async (_, DateTimeOriginal, expected) => {
    const bytes = await createJpeg({
      DateTimeOriginal,
      OffsetTimeOriginal: '   :  ',
    });
    expect(readBytes(bytes).takenAtMs).toBe(Date.parse(expected));
  }
);

test.each(['    :  :     :  :  ', '2024:02:30 12:00:00'])(
  'the time is null when the only date is "%s"',
  async (DateTimeOriginal) => {
    expect(
      readBytes(await createJpeg({ DateTimeOriginal })).takenAtMs
    ).toBeNull();
  }
);

test('DateTimeDigitized applies without DateTimeOriginal', async () => {
  const bytes = await createJpeg({
    DateTimeDigitized: '2024:01:05 12:00:00',
    OffsetTimeDigitized: '-03:30',
  });
  expect(readBytes(bytes).takenAtMs).toBe(Date.parse('2024-01-05T15:30Z'));
});

test.each([
  ['applies to an unedited photo', '2024:01:05 12:00:00', '2024-01-05T03:00Z'],
  ['is ignored after an edit', '2024:02:01 08:00:00', '2024-01-05T17:00Z'],
])('OffsetTime %s', async (_, DateTime, expected) => {
  const bytes = await createJpeg(
    { DateTimeOriginal: '2024:01:05 12:00:00', OffsetTime: '+09:00' },
    { DateTime }
  );
  expect(readBytes(bytes).takenAtMs).toBe(Date.parse(expected));
});

test.each([
  ['seconds count as zero', [17, 3], { lat: 40.75 }],
  ['degrees give no latitude', [40, 1], { lat: null }],
  ['altitude is unknown', [77, 2], { altitude: null }],
])('0/0 %s', async (_, rational, expected) => {
  expect(
    readBytes(clearRational(await createJpeg({}), ...rational))
  ).toMatchObject(expected);
});

test.each([0, 4])('a file cut to %i bytes throws', (byteCount) => {
  expect(() =>
    readBytes(readFixture('offset.jpg').subarray(0, byteCount))
  ).toThrow();
});
