import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import sumBy from 'lodash/sumBy';
import uniqBy from 'lodash/uniqBy';
import sharp from 'sharp';

import {
  createSampleLibrary,
  createSampleSegmenter,
  getSampleImageUri,
  pickGenericImage,
} from '.';
import cutoutBounds from './cutout-bounds.json';
import { IMAGE_DIMENSIONS } from './images';

const PUBLIC_DIRECTORY = path.join(__dirname, '../public');
const imagePaths = ['full', 'thumbnail', 'cutout'].flatMap((variant) => {
  const directory = path.join(PUBLIC_DIRECTORY, 'photos', variant);
  return readdirSync(directory).map((name) => path.join(directory, name));
});
const assets = createSampleLibrary();

function readMetadata(uri) {
  return sharp(path.join(PUBLIC_DIRECTORY, uri)).metadata();
}

describe('createSampleLibrary', () => {
  it('returns unique asset IDs', () => {
    expect(uniqBy(assets, 'assetId')).toHaveLength(assets.length);
  });

  it('returns equal assets on every call', () => {
    expect(createSampleLibrary()).toEqual(assets);
  });

  it('reports the dimensions of the image files', async () => {
    for (const { imageName, width, height } of uniqBy(assets, 'imageName')) {
      const full = await readMetadata(getSampleImageUri(imageName, 'full'));
      const thumbnail = await readMetadata(
        getSampleImageUri(imageName, 'thumbnail')
      );
      expect(full).toMatchObject({ width, height });
      expect(thumbnail.width / thumbnail.height).toBeCloseTo(width / height);
    }
  });
});

describe('image files', () => {
  it('are all credited', () => {
    const credits = readFileSync(path.join(__dirname, 'CREDITS.md'), 'utf8');
    const uncreditedPaths = imagePaths.filter(
      (imagePath) => !credits.includes(`\`${path.parse(imagePath).name}\``)
    );
    expect(uncreditedPaths).toEqual([]);
  });

  it('total at most 12 MB', () => {
    const byteCount = sumBy(
      imagePaths,
      (imagePath) => statSync(imagePath).size
    );
    expect(byteCount).toBeLessThanOrEqual(12_000_000);
  });
});

describe('pickGenericImage', () => {
  it('matches the orientation of the asset', () => {
    for (const asset of assets) {
      const { width, height } = IMAGE_DIMENSIONS[pickGenericImage(asset)];
      expect(width > height).toBe(asset.width > asset.height);
    }
  });
});

describe('createSampleSegmenter', () => {
  it('returns a transparent image of the whole frame for a prepared photo', async () => {
    for (const imageName of Object.keys(cutoutBounds)) {
      const segmenter = createSampleSegmenter(() => imageName);
      const { source } = await segmenter.segmentSubject('asset');
      expect(await readMetadata(source.uri)).toMatchObject({
        ...IMAGE_DIMENSIONS[imageName],
        hasAlpha: true,
      });
    }
  });

  it.each(['citrus', null])(
    "returns 'unsupported' when the image name is %s",
    async (imageName) => {
      const segmenter = createSampleSegmenter(() => imageName);
      expect(await segmenter.segmentSubject('asset')).toBe('unsupported');
    }
  );
});
