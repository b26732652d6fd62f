import { createSubjectSegmenter } from '@/app/adapters';

import { createFakeVision } from '../../dev/native-fakes/vision';
import { createSampleSegmenter } from '../../dev/sample-library';
import cutoutBounds from '../../dev/sample-library/cutout-bounds.json';

const [[imageName, bounds]] = Object.entries(cutoutBounds);
const SUBJECT_ASSET_ID = 'ph://1/L0/001';
const vision = createFakeVision({ '1/L0/001': bounds });

describe.each([
  [
    'dev stand-in',
    createSampleSegmenter((assetId) =>
      assetId === SUBJECT_ASSET_ID ? imageName : null
    ),
  ],
  ['Vision', createSubjectSegmenter(vision)],
])('SubjectSegmenter: %s', (_, segmenter) => {
  test('returns an image and its bounds for a photo with a subject', async () => {
    expect(await segmenter.segmentSubject(SUBJECT_ASSET_ID)).toEqual({
      source: expect.any(Object),
      bounds,
    });
  });

  test('returns no cut-out for any other photo', async () => {
    expect([null, 'unsupported']).toContain(
      await segmenter.segmentSubject('ph://2/L0/001')
    );
  });
});

test.each([
  ['the module is missing', null],
  ['iOS is older than 17', { ...vision, isSupported: false }],
])('the Vision adapter is unsupported when %s', async (_, visionModule) => {
  expect(
    await createSubjectSegmenter(visionModule).segmentSubject(SUBJECT_ASSET_ID)
  ).toBe('unsupported');
});
