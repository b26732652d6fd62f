import assert from 'node:assert/strict';

import { runExpo } from './expo-cli';

const LOCAL_MODULE_CLASSES = [
  'TabiobiCloudKitModule',
  'TabiobiPhotoKitModule',
  'TabiobiVisionModule',
];

function runAutolinking<Output>(command: string, platform: string): Output {
  return JSON.parse(
    runExpo('autolinking', [command, '--platform', platform, '--json'])
  );
}

export function checkAutolinking() {
  const { modules: packages } = runAutolinking<{
    modules: { modules: { class: string }[] }[];
  }>('resolve', 'apple');
  const classNames = packages.flatMap(({ modules }) =>
    modules.map((module) => module.class)
  );
  for (const className of LOCAL_MODULE_CLASSES)
    assert.ok(
      classNames.includes(className),
      `Autolinking does not find ${className}`
    );

  for (const platform of ['ios', 'android']) {
    const { dependencies } = runAutolinking<{ dependencies: object }>(
      'react-native-config',
      platform
    );
    assert.equal(
      'react-native-maps' in dependencies,
      platform === 'ios',
      `react-native-maps must be linked on iOS only: platform=${platform}`
    );
  }
}
