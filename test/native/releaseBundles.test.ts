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

beforeAll(async () => {
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  await runCommand(
    PROJECT_ROOT,
    ['expo', 'export', '--source-maps', '--dump-assetmap', '--output-dir', OUTPUT_DIRECTORY],
    { EXPO_PUBLIC_API_URL: 'https://api.example.com', TMPDIR: CACHE_DIRECTORY },
  );
});

afterAll(() => removeDirectory(OUTPUT_DIRECTORY));

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  function getBundlePath(): string {
    return readOutputJson('metadata.json').fileMetadata[platform].bundle;
  }

  test('is Hermes bytecode under 7 MB', () => {
    const bundlePath = path.join(OUTPUT_DIRECTORY, getBundlePath());

    expect(path.extname(bundlePath)).toBe('.hbc');
    expect(statSync(bundlePath).size).toBeLessThan(MAX_BUNDLE_SIZE_BYTES);
  });

  test('holds the device adapters and no module from dev/ or test/', () => {
    const sources: string[] = readOutputJson(`${getBundlePath()}.map`).sources;

    expect(sources).toContain('/src/services/device/adapters/createDevice.ts');
    expect(sources.filter((source) => /^\/(dev|test)\//.test(source))).toEqual([]);
  });
});

test('the only fonts are those in assets/fonts and MaterialCommunityIcons', () => {
  const assets: { name: string; type: string }[] = Object.values(readOutputJson('assetmap.json'));
  const fontFileNames = assets
    .filter((asset) => ['ttf', 'otf'].includes(asset.type))
    .map((asset) => `${asset.name}.${asset.type}`);
  const appFontFileNames = readdirSync(FONTS_DIRECTORY).filter((name) => name.endsWith('.ttf'));

  expect(fontFileNames.sort()).toEqual([...appFontFileNames, 'MaterialCommunityIcons.ttf'].sort());
});
