import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import { sync as findExecutable } from 'which';

const PREVIEW_PORT = 8790;
export const API_PORT = 8791;

export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_COMMAND = `npx sirv dev/preview/dist --host 127.0.0.1 --port ${PREVIEW_PORT} --quiet`;

export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-US',
  timezoneId: 'America/Chicago',
} satisfies BrowserContextOptions;

/** Uses the browser at `CHROMIUM_PATH`, or else `chromium` on the PATH. */
export function getLaunchOptions(): LaunchOptions {
  return {
    executablePath: process.env.CHROMIUM_PATH ?? findExecutable('chromium'),
    args: ['--disable-quic'],
  };
}
