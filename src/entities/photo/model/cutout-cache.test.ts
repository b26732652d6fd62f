import { createCutoutCache, MAX_CUTOUT_COUNT } from './cutout-cache';

const { signal } = new AbortController();

describe('createCutoutCache', () => {
  it('segments a photo once, and evicts the least recently used cut-out', async () => {
    const segmentSubject = jest.fn(async (assetId) => ({ source: assetId }));
    const cache = createCutoutCache({ segmentSubject });
    for (let index = 0; index < MAX_CUTOUT_COUNT; index++) {
      await Promise.all([
        cache.loadCutout('reused', signal),
        cache.loadCutout(`asset-${index}`, signal),
      ]);
    }
    expect(segmentSubject).toHaveBeenCalledTimes(MAX_CUTOUT_COUNT + 1);
    expect(cache.peekCutout('reused')).toEqual({ source: 'reused' });
    expect(cache.peekCutout('asset-0')).toBeUndefined();
  });

  it('skips a request that is aborted while queued', async () => {
    const segmentSubject = jest.fn();
    const controller = new AbortController();
    const request = createCutoutCache({ segmentSubject }).loadCutout(
      'a',
      controller.signal
    );
    controller.abort();
    await request;
    expect(segmentSubject).not.toHaveBeenCalled();
  });

  it.each([
    ['is unsupported', async () => 'unsupported'],
    ['fails', () => Promise.reject(new Error('Vision request failed'))],
  ])(
    'resolves to null when segmentation %s',
    async (_condition, segmentSubject) => {
      expect(
        await createCutoutCache({ segmentSubject }).loadCutout('a', signal)
      ).toBeNull();
    }
  );
});
