/** `npm run dev`: the API server, Metro for a phone's development build, and the browser preview. */
import { existsSync } from 'node:fs';

import { concurrently, type ConcurrentlyCommandInput } from 'concurrently';

import { findLanAddress } from './findLanAddress';
import { PYTHON_ENVIRONMENT, PYTHON_PATH, REPOSITORY_DIRECTORY } from './server/python';

const SERVER_PORT = 8000;
const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;

// Expo reads REACT_NATIVE_PACKAGER_HOSTNAME too, so one variable overrides both addresses.
const lanHost = process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? findLanAddress() ?? 'localhost';
const previewOrigin = `http://localhost:${PREVIEW_PORT}`;

const commands: ConcurrentlyCommandInput[] = [
  {
    name: 'metro',
    command: `expo start --dev-client --port ${METRO_PORT}`,
    env: { EXPO_PUBLIC_API_URL: `http://${lanHost}:${SERVER_PORT}` },
  },
  {
    name: 'preview',
    command: `expo start dev/preview --web --port ${PREVIEW_PORT}`,
    env: { EXPO_PUBLIC_API_URL: `http://localhost:${SERVER_PORT}`, BROWSER: 'none' },
  },
];

console.log(`Browser: open ${previewOrigin}`);
console.log(`Phone:   open the development build and enter http://${lanHost}:${METRO_PORT}`);

if (existsSync(PYTHON_PATH)) {
  console.log(`API:     open http://localhost:${SERVER_PORT}/docs\n`);
  commands.push({
    name: 'server',
    command: `"${PYTHON_PATH}" -m dev.server serve-development --port ${SERVER_PORT}`,
    env: { ...PYTHON_ENVIRONMENT, PREVIEW_ORIGIN: previewOrigin },
  });
} else {
  console.log(
    'API:     server/.venv is missing (see README.md); the app uses its bundled catalog.\n',
  );
}

// A command that exits does not stop the others, so the app runs without the server.
concurrently(commands, { cwd: REPOSITORY_DIRECTORY, prefixColors: ['auto'] }).result.catch(() => {
  process.exitCode = 1;
});
