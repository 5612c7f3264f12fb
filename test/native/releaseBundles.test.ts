import { mkdirSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { PROJECT_ROOT, removeDirectory, runCommand } from './expoProject';

const MAX_BUNDLE_SIZE_BYTES = 7_000_000;
const OUTPUT_DIRECTORY = path.join(__dirname, 'dist');
const FONTS_DIRECTORY = path.join(PROJECT_ROOT, 'assets/fonts');

// Metro caches inlined environment values under TMPDIR. A separate directory keeps this test's
// server URL out of a later export.
const CACHE_DIRECTORY = path.join(tmpdir(), 'tankside-release-bundles');

function readOutputJson(filePath: string) {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, filePath), 'utf8'));
}

function exportBundles(outputDirectory: string, ...flags: string[]) {
  return runCommand(PROJECT_ROOT, ['expo', 'export', ...flags, '--output-dir', outputDirectory], {
    EXPO_PUBLIC_API_URL: 'https://api.example.com',
    TMPDIR: CACHE_DIRECTORY,
  });
}

beforeAll(async () => {
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  await exportBundles(OUTPUT_DIRECTORY, '--source-maps', '--dump-assetmap');
  // Without source maps the bytecode keeps its debug information, which makes it larger.
  await exportBundles(path.join(OUTPUT_DIRECTORY, 'no-source-maps'));
});

afterAll(() => removeDirectory(OUTPUT_DIRECTORY));

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  function getBundlePath(subdirectory = ''): string {
    const { fileMetadata } = readOutputJson(path.join(subdirectory, 'metadata.json'));
    return path.join(subdirectory, fileMetadata[platform].bundle);
  }

  test('is Hermes bytecode under 7 MB', () => {
    const bundlePath = path.join(OUTPUT_DIRECTORY, getBundlePath('no-source-maps'));

    expect(path.extname(bundlePath)).toBe('.hbc');
    expect(statSync(bundlePath).size).toBeLessThan(MAX_BUNDLE_SIZE_BYTES);
  });

  test('holds the device adapters and no module from dev/ or test/', () => {
    const sources: string[] = readOutputJson(`${getBundlePath()}.map`).sources;

    expect(sources).toContain('/src/services/device/adapters/createDevice.ts');
    expect(sources.filter((source) => /^\/(dev|test)\//.test(source))).toEqual([]);
  });
});

test('the only fonts are those in assets/fonts', () => {
  const assets: { name: string; type: string }[] = Object.values(readOutputJson('assetmap.json'));
  const fontFileNames = assets
    .filter((asset) => ['ttf', 'otf'].includes(asset.type))
    .map((asset) => `${asset.name}.${asset.type}`);
  const appFontFileNames = readdirSync(FONTS_DIRECTORY).filter((name) => name.endsWith('.ttf'));

  expect(fontFileNames.sort()).toEqual(appFontFileNames.sort());
});
