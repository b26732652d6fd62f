import {
  act,
  fireEventAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';

import { NoteEditor, ReplacedNoteAlerts } from '@/features/edit-note';

import { createTestAdapters } from '../support';
import { renderWithServices } from '../support/render-with-services';
import { launchServices } from '../support/test-services';

const MAY_3 = { type: 'day', localDate: '2024-05-03' } as const;
const MAY_4 = { type: 'day', localDate: '2024-05-04' } as const;
const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

const getField = () => screen.getByLabelText(/^Note for/);

async function renderEditor() {
  const services = await launchServices(createTestAdapters());
  await renderWithServices(<NoteEditor target={MAY_3} />, services);
  return {
    saveNote: services.noteStore.getState().saveNote,
    getStoredText: ({ localDate }) =>
      services.noteStore.getState().dayNotes.get(localDate)?.text,
  };
}

async function typeText(text) {
  await fireEventAsync(getField(), 'focus');
  await fireEventAsync.changeText(getField(), text);
}

test('saves while the field keeps the focus, and counts an emoji as one character', async () => {
  const { getStoredText } = await renderEditor();
  await typeText(`Hi ${FAMILY_EMOJI}`);
  expect(screen.getByText('4/200')).toBeVisible();
  await waitFor(() => expect(getStoredText(MAY_3)).toBe(`Hi ${FAMILY_EMOJI}`), {
    timeout: 10_000,
  });
});

test('deletes the note when its text is only full-width spaces', async () => {
  const { getStoredText, saveNote } = await renderEditor();
  await act(() => saveNote(MAY_3, 'Ramen'));
  await typeText('\u3000 \n');
  await fireEventAsync(getField(), 'blur');
  expect(getStoredText(MAY_3)).toBeUndefined();
  expect(getField()).toHaveDisplayValue('');
});

test('keeps text past the limit in the field, stores its first 200 characters and says so', async () => {
  const { getStoredText } = await renderEditor();
  await typeText(FAMILY_EMOJI.repeat(203));
  await fireEventAsync(getField(), 'blur');
  expect(getStoredText(MAY_3)).toBe(FAMILY_EMOJI.repeat(200));
  expect(getField()).toHaveDisplayValue(FAMILY_EMOJI.repeat(203));
  expect(screen.getByText('203/200')).toBeVisible();
  expect(screen.getByText(/Only the first 200 characters/)).toBeVisible();

  await typeText(FAMILY_EMOJI.repeat(200));
  expect(screen.queryByText(/Only the first 200 characters/)).toBeNull();
});

test('files pending text under its own day when the editor gets another target', async () => {
  const { getStoredText } = await renderEditor();
  await typeText('Temple');
  await screen.rerenderAsync(<NoteEditor target={MAY_4} />);
  expect(getField()).toHaveDisplayValue('');
  expect([MAY_3, MAY_4].map(getStoredText)).toEqual(['Temple', undefined]);
});

test('shows a note that changed elsewhere, except while the user is typing', async () => {
  const { getStoredText, saveNote } = await renderEditor();
  await act(() => saveNote(MAY_3, 'First'));
  expect(getField()).toHaveDisplayValue('First');

  await typeText('Typed');
  await act(() => saveNote(MAY_3, 'Second'));
  expect(getField()).toHaveDisplayValue('Typed');
  await typeText('Typed on');
  await fireEventAsync(getField(), 'blur');
  expect(getStoredText(MAY_3)).toBe('Typed on');
});

test('lists a replaced note with its date, its text and the text that replaced it', async () => {
  const services = await launchServices(createTestAdapters());
  await services.noteStore.getState().saveNote(MAY_3, 'Later');
  services.noteStore.setState({
    replacedNotes: [
      {
        id: 'replaced',
        text: 'Earlier',
        localDate: MAY_3.localDate,
        updatedAtMs: 0,
        target: MAY_3,
      },
    ],
  });
  await renderWithServices(<ReplacedNoteAlerts />, services);
  expect(
    screen.getByText(/May 3, 2024: “Earlier” It now reads “Later”/)
  ).toBeVisible();
});
