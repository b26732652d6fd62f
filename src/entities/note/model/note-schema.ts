import { z } from 'zod';

import { isWithinLengthLimit } from './note-text';

export const NOTE_COLLECTIONS = { day: 'dayNote', photo: 'photoNote' } as const;

/** Bounds the record size, because a grapheme can hold any number of combining marks. */
const MAX_CODE_UNIT_COUNT = 10_000;

export const localDateSchema = z.iso.date();

/** The record key is the local date. */
export const dayNoteSchema = z.object({
  text: z
    .string()
    .min(1)
    .max(MAX_CODE_UNIT_COUNT, { abort: true })
    .refine(isWithinLengthLimit),
});

/** Identifies a photo on any of the user's phones. */
const photoKeySchema = z.object({
  cloudId: z.string().nullable(),
  /** The photo's assetId on the phones that saved the note. */
  assetIds: z.array(z.string()),
  takenAtMs: z.number(),
  lat: z.number(),
  lon: z.number(),
  localDate: localDateSchema,
  /** Index by assetId among the `burstSize` photos with this time and location. */
  burstIndex: z.int().min(0),
  burstSize: z.int().min(1),
});

export const photoNoteSchema = dayNoteSchema.extend({ photo: photoKeySchema });

export type NoteValue = z.infer<typeof dayNoteSchema>;
export type PhotoKey = z.infer<typeof photoKeySchema>;
export type PhotoNoteValue = z.infer<typeof photoNoteSchema>;
