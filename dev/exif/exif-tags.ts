import { load } from 'exifreader';
import { z } from 'zod';

/** A tag that is absent, damaged or of another type reads as null. */
function defineTag<Value>(valueSchema: z.ZodType<Value>) {
  return z
    .object({ computed: valueSchema })
    .transform((tag): Value => tag.computed)
    .nullable()
    .default(null)
    .catch(null);
}

const textTag = defineTag(z.string().trim());
const numberTag = defineTag(z.number());

/** Degrees or hours from three rationals. Some cameras write 0/0 for unused minutes and seconds. */
const sexagesimalTag = defineTag(
  z.union([
    z
      .tuple([z.number()], z.number().nullable())
      .transform(
        ([units, minutes, seconds]) =>
          units + (minutes ?? 0) / 60 + (seconds ?? 0) / 3600
      ),
    z.number(),
  ])
);

const exifTagsSchema = z.object({
  DateTime: textTag,
  OffsetTime: textTag,
  DateTimeOriginal: textTag,
  OffsetTimeOriginal: textTag,
  SubSecTimeOriginal: textTag,
  DateTimeDigitized: textTag,
  OffsetTimeDigitized: textTag,
  SubSecTimeDigitized: textTag,
  GPSDateStamp: textTag,
  GPSTimeStamp: sexagesimalTag,
  GPSLatitude: sexagesimalTag,
  GPSLatitudeRef: textTag,
  GPSLongitude: sexagesimalTag,
  GPSLongitudeRef: textTag,
  GPSAltitude: numberTag,
  GPSAltitudeRef: numberTag,
  Orientation: numberTag,
  PixelXDimension: numberTag,
  PixelYDimension: numberTag,
  UserComment: z.object({ description: z.string() }).nullish().catch(null),
});

export type ExifTags = z.output<typeof exifTagsSchema>;

/** Throws when `bytes` is not an image. The size is that of the stored, unrotated pixels. */
export function readExifTags(bytes: ArrayBuffer | Uint8Array): {
  tags: ExifTags;
  width: number;
  height: number;
} {
  const { exif, file } = load(bytes, {
    expanded: true,
    computed: true,
    includeTags: { file: true, exif: Object.keys(exifTagsSchema.shape) },
  });
  const width = file?.['Image Width']?.value;
  const height = file?.['Image Height']?.value;
  if (exif === undefined && width === undefined)
    throw new Error('The file has neither an image header nor EXIF data');
  const tags = exifTagsSchema.parse(exif ?? {});
  return {
    tags,
    width: width ?? tags.PixelXDimension ?? 0,
    height: height ?? tags.PixelYDimension ?? 0,
  };
}
