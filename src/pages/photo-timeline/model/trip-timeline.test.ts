import { findSuccessor } from './trip-timeline';

/** `photosByDay` maps a day offset to its assetIds, one per character. */
function createTimeline(id, photosByDay) {
  const days = Object.entries(photosByDay).map(([day, assetIds]) => ({
    localDate: `2024-05-1${day}`,
    assetIds: [...assetIds],
  }));
  return {
    trip: { id, startDate: days[0].localDate, endDate: days.at(-1).localDate },
    days,
  };
}

test.each([
  [
    'the trip with a new ID when the first day is deleted',
    { later: { 2: 'b', 3: 'cd' } },
    'later',
  ],
  [
    'the part that keeps the ID after a split',
    { open: { 1: 'a' }, tail: { 3: 'cd' } },
    'open',
  ],
  [
    'the larger part when no part keeps the ID',
    { head: { 2: 'b' }, tail: { 3: 'cd' } },
    'tail',
  ],
  [
    'the trip that it was merged into',
    { merged: { 0: 'x', 1: 'a', 2: 'b' } },
    'merged',
  ],
  [
    'nothing when another trip has taken the ID',
    { open: { 1: 'x' } },
    undefined,
  ],
])('follows an open trip to %s', async (_name, photosByTripId, expectedId) => {
  const timelines = Object.entries(photosByTripId).map((entry) =>
    createTimeline(...entry)
  );
  const successor = await findSuccessor(
    createTimeline('open', { 1: 'a', 2: 'b', 3: 'cd' }),
    timelines.map(({ trip }) => trip),
    {
      listTripDays: async (id) =>
        timelines.find(({ trip }) => trip.id === id).days,
    }
  );
  expect(successor?.trip.id).toBe(expectedId);
});
