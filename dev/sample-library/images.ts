import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';

import type { ImageSize, LibraryAsset } from '@/shared/ports';

import { hashToIndex } from './hash';
import imageSizes from './image-sizes.json';

type Dimensions = Pick<LibraryAsset, 'width' | 'height'>;

/** Pixel dimensions of the full-size file, by image name. */
export const IMAGE_DIMENSIONS: Record<string, Dimensions> = imageSizes;

/** Space-separated subjects that show no landmark, by the setting in which they are plausible. */
const SUBJECTS_BY_THEME: Record<string, string> = {
  farm: 'alpaca calf dandelions german-shepherd goat horse prairie-horses sheep',
  food: 'citrus fig living-room',
  home: 'apple-blossom balcony-dogs bee citrus dandelions fig german-shepherd kitten living-room wildflowers',
  mountain:
    'autumn-mountains forest-stream mountain-trail pika summit-sunset wildflowers',
  park: 'apple-blossom balcony-dogs bee butterfly dandelions heron kingfisher kitten spoonbills swans wildflowers',
  sea: 'coral crab dolphin seabed underwater-arch bridge-cables sunset-clouds',
  shore: 'bridge-cables crab heron spoonbills sunset-clouds',
  tropics: 'bee butterfly chameleon flying-fox forest-stream heron kingfisher',
  work: 'apple-blossom bee citrus fig swans wildflowers',
  zoo: 'bison camels chameleon cheetah flying-fox gibbon giraffe gorilla ibex kangaroos koala lemurs macaque macaw meerkats penguin pika polar-bear red-panda rhinoceros toucan',
};

/** An image is named `subject`, and its crops `subject-2`, `subject-3` and so on. */
export function getSubject(imageName: string): string {
  return imageName.replace(/-\d+$/, '');
}

const imageNamesBySubject = groupBy(Object.keys(IMAGE_DIMENSIONS), getSubject);

/** A subject's image followed by its crops, or a single crop when `name` is a crop's name. */
export function getSubjectImages(name: string): string[] {
  if (!(name in IMAGE_DIMENSIONS)) {
    throw new Error(`Unknown sample image: ${name}`);
  }
  return imageNamesBySubject[name] ?? [name];
}

export function getThemeImages(theme: string): string[] {
  if (!(theme in SUBJECTS_BY_THEME)) {
    throw new Error(`Unknown sample image theme: ${theme}`);
  }
  return SUBJECTS_BY_THEME[theme].split(' ').flatMap(getSubjectImages);
}

export function getSampleImageUri(
  imageName: string,
  variant: ImageSize | 'cutout'
): string {
  return `/photos/${variant}/${imageName}.webp`;
}

function isLandscape({ width, height }: Dimensions): boolean {
  return width > height;
}

const [genericLandscapeImages, genericPortraitImages] = partition(
  ['farm', 'food', 'mountain', 'park', 'sea'].flatMap(getThemeImages),
  (imageName) => isLandscape(IMAGE_DIMENSIONS[imageName])
);

/** The name of an image without a landmark that has the orientation of `asset`. Stable per `assetId`. */
export function pickGenericImage(
  asset: Pick<LibraryAsset, 'assetId' | 'width' | 'height'>
): string {
  const imageNames = isLandscape(asset)
    ? genericLandscapeImages
    : genericPortraitImages;
  return imageNames[hashToIndex(asset.assetId, imageNames.length)];
}
