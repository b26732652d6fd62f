import { checkAppConfig } from './phone-build/app-config';
import { checkAutolinking } from './phone-build/autolinking';
import { checkBundles } from './phone-build/bundles';

checkAutolinking();
console.log('Autolinking finds the PhotoKit, Vision and CloudKit modules.');

checkAppConfig();
console.log(
  'Entitlements and permissions are as expected, with and without iCloud.'
);

console.table(checkBundles());
console.log('The bundles contain no development code and no sample photo.');
