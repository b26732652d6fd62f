import { countCharacters, MAX_NOTE_LENGTH } from '@/entities/note/index.domain';
import { DAY_MS } from '@/shared/lib/date';

import {
  DAY,
  getNotes,
  launchPhones,
  listReplacedTexts,
  NEXT_DAY,
  readNoteText,
} from './support';

describe('note text', () => {
  test.each(['👨‍👩‍👧‍👦', '🇯🇵', '👍🏽', 'か\u3099', '𠮷'])(
    'counts %s as one character',
    (text) => {
      expect(countCharacters(text)).toBe(1);
    }
  );

  test('accepts 200 emoji sequences and rejects 201', async () => {
    const { phoneA } = await launchPhones();
    const text = '👨‍👩‍👧‍👦'.repeat(MAX_NOTE_LENGTH);
    await getNotes(phoneA).saveNote(DAY, text);
    await expect(getNotes(phoneA).saveNote(DAY, `${text}a`)).rejects.toThrow(
      'MAX_NOTE_LENGTH'
    );
    await phoneA.restartApp();
    expect(readNoteText(phoneA, DAY)).toBe(text);
  });

  test.each(['', ' \n\t', '\u3000\u3000', '\u200B'])(
    'deletes the note when the text is %j',
    async (text) => {
      const { phoneA } = await launchPhones();
      await getNotes(phoneA).saveNote(DAY, 'ramen');
      await getNotes(phoneA).saveNote(DAY, text);
      expect(getNotes(phoneA).dayNotes.size).toBe(0);
    }
  );

  test('rejects and keeps the previous text when storage fails', async () => {
    const { phoneA } = await launchPhones({ isOnline: false });
    await getNotes(phoneA).saveNote(DAY, 'first');
    phoneA.faults.writeCountUntilFailure = 0;
    await expect(getNotes(phoneA).saveNote(DAY, 'second')).rejects.toThrow();
    expect(readNoteText(phoneA, DAY)).toBe('first');
    await getNotes(phoneA).saveNote(DAY, 'third');
    expect(readNoteText(phoneA, DAY)).toBe('third');
  });

  test('keeps the identity of a note when another is saved and synced', async () => {
    const { phoneA, waitForSync } = await launchPhones();
    await getNotes(phoneA).saveNote(DAY, 'first');
    const note = getNotes(phoneA).dayNotes.get(DAY.localDate);
    await getNotes(phoneA).saveNote(NEXT_DAY, 'second');
    await waitForSync();
    expect(getNotes(phoneA).dayNotes.get(DAY.localDate)).toBe(note);
  });
});

describe('edits on two phones', () => {
  /** Phone A uploads its text, and then offline phone B saves `laterText`. */
  async function createConflict(laterText) {
    const phones = await launchPhones();
    const { phoneA, phoneB, waitForSync, connectPhones } = phones;
    await getNotes(phoneA).saveNote(DAY, 'base');
    await waitForSync();
    phoneB.setOnline(false);
    await getNotes(phoneA).saveNote(DAY, 'earlier');
    await waitForSync();
    await getNotes(phoneB).saveNote(DAY, laterText);
    await connectPhones();
    return phones;
  }

  test.each([
    ['edit', 'later', 'later'],
    ['deletion', '', undefined],
  ])(
    'offers uploaded text, also after a restart, when a concurrent %s replaces it',
    async (_, text, expected) => {
      const { phoneA, phoneB } = await createConflict(text);
      await phoneA.restartApp();
      expect(readNoteText(phoneA, DAY)).toBe(expected);
      expect(getNotes(phoneA).replacedNotes).toMatchObject([
        { text: 'earlier', target: DAY },
      ]);
      expect(listReplacedTexts(phoneB)).toEqual([]);
    }
  );

  test.each([
    ['restoreReplacedNote', 'earlier'],
    ['dismissReplacedNote', 'later'],
  ])(
    '%s removes the offer and leaves "%s" on both phones',
    async (action, expected) => {
      const { phoneA, phoneB, waitForSync } = await createConflict('later');
      await getNotes(phoneA)[action](getNotes(phoneA).replacedNotes[0].id);
      await phoneA.restartApp();
      await waitForSync();
      for (const phone of [phoneA, phoneB]) {
        expect(readNoteText(phone, DAY)).toBe(expected);
        expect(listReplacedTexts(phone)).toEqual([]);
      }
    }
  );

  test('offers nothing when the concurrent texts are equal', async () => {
    const { phoneA } = await createConflict('earlier');
    expect(listReplacedTexts(phoneA)).toEqual([]);
  });

  test('applies sequential edits without an offer when their clock is a year behind', async () => {
    const { phoneA, phoneB, waitForSync } = await launchPhones();
    phoneB.faults.clockSkewMs = -365 * DAY_MS;
    await getNotes(phoneA).saveNote(DAY, 'first');
    await waitForSync();
    await getNotes(phoneB).saveNote(DAY, 'second', 'first');
    await getNotes(phoneB).saveNote(DAY, 'third', 'first');
    await waitForSync();
    expect(readNoteText(phoneA, DAY)).toBe('third');
    expect([phoneA, phoneB].flatMap(listReplacedTexts)).toEqual([]);
  });

  test('tells sequential from concurrent edits on a phone restored from the other one', async () => {
    const { phoneA, phoneB, waitForSync } = await launchPhones();
    await getNotes(phoneA).saveNote(DAY, 'first');
    await waitForSync();
    phoneA.storedEntries.forEach((value, key) =>
      phoneB.storedEntries.set(key, value)
    );
    await phoneB.restartApp();
    for (const text of ['sec', 'second'])
      await getNotes(phoneB).saveNote(DAY, text);
    await waitForSync();
    await getNotes(phoneA).saveNote(DAY, 'concurrent');
    for (const text of ['thi', 'third'])
      await getNotes(phoneB).saveNote(DAY, text);
    await waitForSync();
    expect([phoneA, phoneB].map(listReplacedTexts)).toEqual([
      ['concurrent'],
      [],
    ]);
  });

  test('offers text that arrived while the other phone was typing', async () => {
    const { phoneA, phoneB, waitForSync } = await launchPhones();
    await getNotes(phoneA).saveNote(DAY, 'unseen');
    await waitForSync();
    await getNotes(phoneB).saveNote(DAY, 'draft', '');
    await waitForSync();
    expect(readNoteText(phoneA, DAY)).toBe('draft');
    expect(listReplacedTexts(phoneA)).toEqual(['unseen']);
  });

  test('picks the greater device ID when the timestamps are equal', async () => {
    const { phoneA, phoneB, waitForSync } = await launchPhones();
    await getNotes(phoneB).saveNote(DAY, 'by b');
    await getNotes(phoneA).saveNote(DAY, 'from a');
    await waitForSync();
    expect([readNoteText(phoneA, DAY), readNoteText(phoneB, DAY)]).toEqual([
      'by b',
      'by b',
    ]);
  });

  test('keeps a real edit when an offline phone later saves unchanged text', async () => {
    const { phoneB } = await createConflict('base');
    expect(readNoteText(phoneB, DAY)).toBe('earlier');
  });
});
