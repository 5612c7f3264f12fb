import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { createProjectCopy, PROJECT_ROOT, removeDirectory, runCommand } from './expoProject';

let directory: string;

beforeEach(() => {
  directory = createProjectCopy();
});

afterEach(() => removeDirectory(directory));

async function findBillingModule(platform: string) {
  const json = await runCommand(directory, [
    'expo-modules-autolinking',
    'resolve',
    '--platform',
    platform,
    '--json',
  ]);
  const modules: { packageName: string }[] = JSON.parse(json).modules;
  return modules.find((module) => module.packageName === 'store-billing');
}

function applyDocumentedExclusion() {
  const documentation = readFileSync(path.join(PROJECT_ROOT, 'docs/store-release.md'), 'utf8');
  const exclusionLine = documentation.split('\n').find((line) => line.includes('"autolinking"'));
  const packagePath = path.join(directory, 'package.json');
  const packageJson = JSON.parse(readFileSync(packagePath, 'utf8'));
  writeFileSync(
    packagePath,
    JSON.stringify({ ...packageJson, ...JSON.parse(`{${exclusionLine}}`) }),
  );
}

test('iOS links the billing module', async () => {
  expect(await findBillingModule('apple')).toMatchObject({
    pods: [{ podName: 'StoreBilling' }],
    modules: [{ class: 'StoreBillingModule' }],
  });
});

test('Android links the billing module', async () => {
  expect(await findBillingModule('android')).toMatchObject({
    projects: [{ modules: [{ classifier: 'expo.modules.storebilling.StoreBillingModule' }] }],
  });
});

test.each(['apple', 'android'])('the documented line excludes it on %s', async (platform) => {
  applyDocumentedExclusion();

  expect(await findBillingModule(platform)).toBeUndefined();
});
