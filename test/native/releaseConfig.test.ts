import { createProjectCopy, removeDirectory, runCommand } from './expoProject';

const EXPECTED_MESSAGE = 'A release build requires EXPO_PUBLIC_API_URL';

let directory: string;

beforeAll(() => {
  directory = createProjectCopy();
});

afterAll(() => removeDirectory(directory));

test.each([undefined, 'http://api.example.com', 'api.example.com', 'https://example.com:port'])(
  'an export fails with EXPO_PUBLIC_API_URL=%s',
  async (apiUrl) => {
    const command = runCommand(directory, ['expo', 'export'], { EXPO_PUBLIC_API_URL: apiUrl });

    await expect(command).rejects.toThrow(EXPECTED_MESSAGE);
  },
);

test('the release bundling step of Xcode and Gradle fails without the URL', async () => {
  const args = '--platform ios --dev false --entry-file index.tsx --bundle-output main.jsbundle';
  const command = runCommand(directory, ['expo', 'export:embed', ...args.split(' ')]);

  await expect(command).rejects.toThrow(EXPECTED_MESSAGE);
});

test.each(['preview', 'production'])(
  'the EAS profile %s fails without the URL',
  async (profile) => {
    const command = runCommand(directory, ['expo', 'config'], { EAS_BUILD_PROFILE: profile });

    await expect(command).rejects.toThrow(EXPECTED_MESSAGE);
  },
);

test('the EAS profile development does not require the URL', async () => {
  const json = await runCommand(directory, ['expo', 'config', '--json'], {
    EAS_BUILD_PROFILE: 'development',
  });

  expect(JSON.parse(json).name).toBe('Tankside');
});
