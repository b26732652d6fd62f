import { createRecordTransfer } from '@/features/transfer-records/index.domain';

import { createFakeCloud } from '../../dev/sync';
import { launchPhone } from '../../dev/sync/simulation/simulated-phone';
import { createVirtualClock } from '../../dev/sync/simulation/virtual-clock';

export { DEFAULT_ACCOUNT_ID } from '../../dev/sync';
export { readNoteText } from '../../dev/sync/simulation/edit-history';
export { createPhoto } from '../../dev/sync/simulation/simulated-photos';

export const DAY = { type: 'day', localDate: '2026-05-03' };
export const NEXT_DAY = { type: 'day', localDate: '2026-05-04' };
export const HOME = {
  type: 'point',
  label: 'Home',
  lat: 35.6812,
  lon: 139.7671,
  radiusM: 5000,
  validFrom: null,
  validTo: null,
};

/** Two phones on one account. `waitForSync` advances the clock past the delay that follows an edit. */
export async function launchPhones(optionsA = {}, optionsB = {}) {
  const clock = createVirtualClock();
  const cloud = createFakeCloud();
  const waitForSync = () => clock.advanceTime(1000);
  const phoneA = await launchPhone({ name: 'a', cloud, clock, ...optionsA });
  const phoneB = await launchPhone({ name: 'b', cloud, clock, ...optionsB });
  await waitForSync();
  async function connectPhones() {
    for (const phone of [phoneA, phoneB]) {
      phone.setOnline(true);
      await waitForSync();
    }
  }
  return { clock, cloud, phoneA, phoneB, waitForSync, connectPhones };
}

export const getNotes = (phone) => phone.noteStore.getState();
export const getPlaces = (phone) => phone.skipPlaceStore.getState();
export const getSettings = (phone) => phone.preferenceStore.getState();
export const getSync = (phone) => phone.statusStore.getState();
export const listReplacedTexts = (phone) =>
  getNotes(phone).replacedNotes.map(({ text }) => text);

function createTransfer(phone, fileTransfer) {
  return createRecordTransfer({
    ...phone,
    clock: phone.recordStore.clock,
    fileTransfer,
  });
}

export async function exportFile(phone) {
  const shareJsonFile = jest.fn();
  await createTransfer(phone, { shareJsonFile }).exportRecords();
  const [fileName, text] = shareJsonFile.mock.lastCall;
  return { fileName, text };
}

export function importFile(phone, text, fileFields = {}) {
  const file = {
    byteCount: Buffer.byteLength(text),
    readText: async () => text,
    ...fileFields,
  };
  return createTransfer(phone, { pickFile: async () => file }).importRecords();
}
