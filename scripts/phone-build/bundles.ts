import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import sumBy from 'lodash/sumBy';

import { PROJECT_DIRECTORY, runExpo } from './expo-cli';

const HERMES_MAGIC_NUMBER = 0x1f1903c103bc1fc6n;

/** Source map paths start at the project root. */
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|scripts|benchmarks)\//;
const REQUIRED_SOURCES = ['/index.ts', '/src/app/entrypoint/create-app.tsx'];

interface ExportedFiles {
  bundle: string;
  assets: { path: string }[];
}

function readJson<Value>(filePath: string): Value {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function hashContent(content: Buffer): string {
  return createHash('sha256').update(content).digest('hex');
}

function checkSources(platform: string, sourceMapPath: string): number {
  const { sources } = readJson<{ sources: string[] }>(sourceMapPath);
  // Also proves that the paths have the form that DEVELOPMENT_SOURCE_PATTERN assumes.
  for (const source of REQUIRED_SOURCES)
    assert.ok(
      sources.includes(source),
      `The ${platform} bundle lacks ${source}`
    );
  for (const source of sources)
    assert.doesNotMatch(
      source,
      DEVELOPMENT_SOURCE_PATTERN,
      `The ${platform} bundle contains ${source}`
    );
  assert.equal(
    sources.some((source) =>
      source.includes('/node_modules/react-native-maps/')
    ),
    platform === 'ios',
    `react-native-maps must be bundled on iOS only: platform=${platform}`
  );
  return sources.length;
}

/** Compares contents, so a sample photo that was copied out of dev/ is found too. */
function checkAssets(platform: string, assets: Buffer[]) {
  const assetHashes = new Set(assets.map(hashContent));
  const entries = readdirSync(path.join(PROJECT_DIRECTORY, 'dev/public'), {
    recursive: true,
    withFileTypes: true,
  });
  for (const entry of entries.filter((candidate) => candidate.isFile())) {
    const hash = hashContent(
      readFileSync(path.join(entry.parentPath, entry.name))
    );
    assert.ok(
      !assetHashes.has(hash),
      `The ${platform} assets contain ${entry.name} from dev/public`
    );
  }
}

function checkBundle(outputDirectory: string, platform: string) {
  const resolvePath = (relativePath: string) =>
    path.join(outputDirectory, relativePath);
  const files = readJson<{ fileMetadata: Record<string, ExportedFiles> }>(
    resolvePath('metadata.json')
  ).fileMetadata[platform];
  const bytecode = readFileSync(resolvePath(files.bundle));
  assert.equal(
    bytecode.readBigUInt64LE(),
    HERMES_MAGIC_NUMBER,
    `${files.bundle} is not Hermes bytecode`
  );
  const assets = files.assets.map((asset) =>
    readFileSync(resolvePath(asset.path))
  );
  checkAssets(platform, assets);
  return {
    platform,
    sourceCount: checkSources(platform, resolvePath(`${files.bundle}.map`)),
    bytecodeKilobytes: Math.round(bytecode.length / 1000),
    assetCount: assets.length,
    assetKilobytes: Math.round(sumBy(assets, 'length') / 1000),
  };
}

/** Exports both release bundles to a temporary directory. Returns their sizes. */
export function checkBundles() {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'tabiobi-export-'));
  try {
    runExpo('cli', [
      'export',
      '--source-maps',
      '--output-dir',
      outputDirectory,
    ]);
    return ['ios', 'android'].map((platform) =>
      checkBundle(outputDirectory, platform)
    );
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
}
