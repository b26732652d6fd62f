import assert from 'node:assert/strict';

import * as fc from 'fast-check';

import { MINUTE_MS } from '@/shared/lib/date';

import { createFakeCloud } from '../fake-cloud';
import { createEditHistory, readNoteText } from './edit-history';
import { SimulatedWriteError } from './faulty-ports';
import { launchPhone, type SimulatedPhone } from './simulated-phone';
import { createPhoto } from './simulated-photos';
import {
  ACTIONS,
  listTargets,
  RELIABLE_CONDITIONS,
  stepArbitrary,
  type Step,
} from './simulation-steps';
import { createVirtualClock } from './virtual-clock';

/** Three photos with different assetIds on each phone, and a cloud ID on all phones, one, and none. */
function createPhotos(name: string) {
  return ['cloud-1', name === 'a' ? 'cloud-2' : undefined, undefined].map(
    (cloudId, index) =>
      createPhoto(`${name}/${index}`, { cloudId, takenAtMs: index * MINUTE_MS })
  );
}

function readVisibleState(phone: SimulatedPhone) {
  return {
    syncState: phone.statusStore.getState().status.state,
    texts: listTargets(phone).map((target) => readNoteText(phone, target)),
    unmatchedNotes: phone.noteStore.getState().unmatchedPhotoNotes,
    skipPlaces: phone.skipPlaceStore.getState().skipPlaces,
    preferences: phone.preferenceStore.getState().preferences,
  };
}

async function clearFaults(phone: SimulatedPhone) {
  if (phone.faults.hasCrashed) await phone.restartApp();
  phone.faults.writeCountUntilCrash = Infinity;
  phone.faults.writeCountUntilFailure = Infinity;
  phone.syncStore.setConditions(RELIABLE_CONDITIONS);
  phone.setOnline(true);
}

/** Applies `steps` to three phones, clears the faults, and asserts convergence without loss. */
async function runScenario(steps: readonly Step[]) {
  const clock = createVirtualClock();
  const cloud = createFakeCloud();
  const history = createEditHistory();
  const addPhone = (name: string) =>
    launchPhone({ name, cloud, clock, photos: createPhotos(name) });
  const phones = await Promise.all(['a', 'b', 'c'].map(addPhone));

  for (const { phoneIndex, action, variant, delayMs } of steps) {
    await clock.advanceTime(delayMs);
    const phone = phones[phoneIndex];
    if (phone.faults.hasCrashed) await phone.restartApp();
    try {
      await ACTIONS[action]({ phone, cloud, history, variant });
    } catch (error) {
      if (!(error instanceof SimulatedWriteError)) throw error;
    }
  }

  await Promise.all(phones.map(clearFaults));
  // A phone that has only the server's records must reach the same state.
  phones.push(await addPhone('d'));
  for (let scanCount = 0; scanCount < 2; scanCount++) {
    await clock.advanceTime(3 * MINUTE_MS);
    for (const { noteStore, photoSource } of phones) {
      await noteStore.getState().resolvePhotoNotes(photoSource);
    }
  }

  const expected = {
    ...readVisibleState(phones[0]),
    syncState: 'synced',
    unmatchedNotes: [],
  };
  phones.forEach((phone) =>
    assert.deepEqual(readVisibleState(phone), expected)
  );
  assert.deepEqual(await cloud.listRecords('other'), []);
  history.assertNoLoss(expected.texts);
  return {
    savedTextCount: history.countSavedTexts(),
    replacedTextCount: phones.flatMap(
      ({ noteStore }) => noteStore.getState().replacedNotes
    ).length,
  };
}

/** Rejects with the seed and a shrunk scenario when a run diverges or loses text. */
export async function simulateSync(runCount: number, seed: number) {
  const totals = { stepCount: 0, savedTextCount: 0, replacedTextCount: 0 };
  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { maxLength: 100, size: 'max' }),
      async (steps) => {
        const { savedTextCount, replacedTextCount } = await runScenario(steps);
        totals.stepCount += steps.length;
        totals.savedTextCount += savedTextCount;
        totals.replacedTextCount += replacedTextCount;
      }
    ),
    { numRuns: runCount, seed, unbiased: true }
  );
  return totals;
}
