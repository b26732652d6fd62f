/** A day's note is a card on a light screen; a photo's note lies over the photo. */
export const NOTE_APPEARANCES = {
  day: {
    className: 'rounded-container bg-surface',
    borderClassName: 'border-separator',
    focusedBorderClassName: 'border-foreground',
    tintColor: 'accent-strong',
    textColor: 'foreground-secondary',
    hintColor: 'foreground-tertiary',
    errorColor: 'danger',
    keyboardAppearance: 'light',
  },
  photo: {
    className: 'rounded-modal bg-foreground',
    borderClassName: 'border-foreground-secondary',
    focusedBorderClassName: 'border-separator-strong',
    tintColor: 'separator-strong',
    textColor: 'surface',
    hintColor: 'separator-strong',
    errorColor: 'accent',
    keyboardAppearance: 'dark',
  },
} as const;

export type NoteAppearance =
  (typeof NOTE_APPEARANCES)[keyof typeof NOTE_APPEARANCES];
