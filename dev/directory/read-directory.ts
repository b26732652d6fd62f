import compact from 'lodash/compact';
import pLimit from 'p-limit';

import {
  loadBundledRegionIndex,
  type RegionIndex,
} from '@/entities/region/index.domain';

import { isPhotoFileName, readExifAsset } from '../exif';
import type { DirectoryPhoto } from './directory-storage';

const MAX_PREVIEW_SIZE = 1024;
const CONCURRENT_FILE_COUNT = 4;

/** A downscaled copy, because the originals of a large directory exceed the browser's storage quota. */
async function createPreview(file: File): Promise<Blob> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(
    1,
    MAX_PREVIEW_SIZE / Math.max(bitmap.width, bitmap.height)
  );
  const canvas = new OffscreenCanvas(
    Math.ceil(bitmap.width * scale),
    Math.ceil(bitmap.height * scale)
  );
  const context = canvas.getContext('2d')!;
  context.imageSmoothingQuality = 'medium';
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  bitmap.close();
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 });
}

async function readPhoto(
  file: File,
  regionIndex: RegionIndex
): Promise<DirectoryPhoto> {
  return {
    ...readExifAsset(
      file.webkitRelativePath,
      await file.arrayBuffer(),
      regionIndex
    ),
    // Chromium cannot decode HEIC.
    preview: await createPreview(file).catch(() => null),
  };
}

/** Reads the JPEG and HEIC files among `files`. An unreadable one is counted and skipped. */
export async function readDirectory(
  files: readonly File[],
  onProgress: (readCount: number, totalCount: number) => void
) {
  const regionIndex = loadBundledRegionIndex();
  const photoFiles = files.filter((file) => isPhotoFileName(file.name));
  const limitConcurrency = pLimit(CONCURRENT_FILE_COUNT);
  let readCount = 0;
  const results = await Promise.all(
    photoFiles.map(async (file) => {
      const photo = await limitConcurrency(readPhoto, file, regionIndex).catch(
        () => null
      );
      onProgress(++readCount, photoFiles.length);
      return photo;
    })
  );
  const photos = compact(results);
  return { photos, unreadableCount: photoFiles.length - photos.length };
}
