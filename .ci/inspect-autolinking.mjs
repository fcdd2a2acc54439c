// Usage: node .ci/inspect-autolinking.mjs CONFIG_PATH, where CONFIG_PATH holds the output of `react-native config`.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';

const readJson = (filePath) => JSON.parse(readFileSync(filePath, 'utf8'));
const hasPodspec = (packageName) =>
  readdirSync(`node_modules/${packageName}`).some((name) => name.endsWith('.podspec'));

const { project, dependencies } = readJson(process.argv[2]);
const nativePackageNames = Object.keys(readJson('package.json').dependencies).filter(
  (packageName) => packageName !== 'react-native' && hasPodspec(packageName),
);

for (const platform of ['ios', 'android']) {
  assert.ok(project[platform], `Autolinking found no project for platform=${platform}`);
  const unlinkedNames = nativePackageNames.filter((packageName) => !dependencies[packageName]?.platforms[platform]);
  assert.deepEqual(unlinkedNames, [], `Native packages are not autolinked for platform=${platform}`);
}
console.log(`${nativePackageNames.length} native packages are autolinked on both platforms`);
