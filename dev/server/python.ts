import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');

export const PYTHON_PATH = path.join(REPOSITORY_DIRECTORY, 'server/.venv/bin/python');

/** Makes the `tankside` and `dev.server` packages importable from any working directory. */
export const PYTHON_ENVIRONMENT = {
  PYTHONPATH: [REPOSITORY_DIRECTORY, path.join(REPOSITORY_DIRECTORY, 'server')].join(
    path.delimiter,
  ),
};
