import { selectBannerSlides } from './banner-slides';

const createLandscape = (assetId) => ({ assetId, width: 4, height: 3 });
const createPortrait = (assetId) => ({ assetId, width: 3, height: 4 });

it('alternates trips, and uses portrait photos only for a trip without landscapes', () => {
  const slides = selectBannerSlides([
    {
      tripId: 'a',
      photos: ['a1', 'a2', 'a3', 'a4', 'a5', 'a6'].map(createLandscape),
    },
    { tripId: 'b', photos: [createPortrait('b1'), createLandscape('b2')] },
    { tripId: 'c', photos: [createPortrait('c1')] },
    { tripId: 'd', photos: [] },
  ]);
  expect(slides.map(({ photo }) => photo.assetId)).toEqual([
    'a1',
    'b2',
    'c1',
    'a3',
    'a5',
  ]);
});
