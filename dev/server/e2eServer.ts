import { execFileSync } from 'node:child_process';

import { PYTHON_ENVIRONMENT, PYTHON_PATH } from './python';

type WebServerConfig = { command: string; env: Record<string, string>; url: string };

/** A Playwright `webServer` entry that serves a recreated database to the page at `origin`. */
export function createE2eServerConfig(port: number, origin: string): WebServerConfig {
  return {
    command: `"${PYTHON_PATH}" -m dev.server serve-e2e --port ${port} --origin ${origin}`,
    env: PYTHON_ENVIRONMENT,
    url: `http://127.0.0.1:${port}/health`,
  };
}

/** Executes and commits `sql` in the end-to-end database, and returns the first statement's rows. */
export function executeReviewerSql(sql: string): Record<string, unknown>[] {
  const output = execFileSync(PYTHON_PATH, ['-m', 'dev.server', 'execute-e2e-sql', '--', sql], {
    env: { ...process.env, ...PYTHON_ENVIRONMENT },
    encoding: 'utf8',
  });
  return JSON.parse(output);
}
