import { spawnSync } from 'node:child_process';

const KYOTO = {
  countryCode: 'JP',
  regionCode: 'JP-26',
  regionName: 'Kyoto',
  cityName: 'Kyoto',
  tzId: 'Asia/Tokyo',
};
const NO_LOCATION = {
  countryCode: null,
  regionCode: null,
  regionName: null,
  cityName: null,
  tzId: null,
};
const KYOTO_LINE = '{"lat":35.01,"lon":135.76}';

function runScript(name, commandArguments, input) {
  return spawnSync('npm', ['run', '-s', name, '--', ...commandArguments], {
    input,
    encoding: 'utf8',
  });
}

function locatePoints(lines, commandArguments = []) {
  const { status, stdout, stderr } = runScript(
    'locate-points',
    commandArguments,
    lines.join('\r\n')
  );
  return {
    status,
    stderr,
    results: stdout
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)),
  };
}

describe('locate-points', () => {
  test('accepts a byte order mark, CRLF, blank lines and numeric strings', () => {
    expect(
      locatePoints([
        `\ufeff${KYOTO_LINE}`,
        '',
        '{"lat":" 35.01","lon":"135.76"}',
      ])
    ).toEqual({
      status: 0,
      stderr: '',
      results: [KYOTO, KYOTO],
    });
  });

  test('prints Japanese names with --language ja', () => {
    expect(locatePoints([KYOTO_LINE], ['--language', 'ja']).results).toEqual([
      { ...KYOTO, regionName: '京都府', cityName: '京都市' },
    ]);
  });

  test('prints nulls for invalid locations', () => {
    const lines = [
      '{"lat":0,"lon":0}',
      '{"lat":91,"lon":0}',
      '{"lat":null,"lon":30}',
      '{"lat":"","lon":30}',
    ];
    expect(locatePoints(lines)).toMatchObject({
      status: 0,
      results: lines.map(() => NO_LOCATION),
    });
  });

  test('names each malformed line, keeps the output aligned and exits with 1', () => {
    expect(
      locatePoints([
        '35.01,135.76',
        '{"lat":"north","lon":1}',
        '{"lat":35}',
        KYOTO_LINE,
      ])
    ).toEqual({
      status: 1,
      stderr: expect.stringMatching(
        /^line 1: .*JSON.*\nline 2: lat must be a number.*\nline 3: lon must be a number/
      ),
      results: [NO_LOCATION, NO_LOCATION, NO_LOCATION, KYOTO],
    });
  });
});

test('generate-map-data names the package of a missing source file', () => {
  expect(runScript('generate-map-data', [__dirname])).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('Unpack conda-forge cartopy_offlinedata'),
  });
});
