import { parseArgs } from 'node:util';

import { z } from 'zod';

import { loadBundledCatalog } from '../../src/services/catalog/loadBundledCatalog';
import { createFakeServerData } from './routeRequest';
import { BODY_FAULTS, startFakeServer } from './startFakeServer';

const USAGE = `Usage: npx tsx dev/fakeServer/main.ts [options]
  --port NUMBER       Listen on this loopback port (default 8000)
  --delay-ms NUMBER   Delay each response
  --offline           Close each connection without a response
  --refuse STATUS     Answer each request with this status (400 to 599)
  --body-fault KIND   One of: ${BODY_FAULTS.join(', ')}
  --weather-error     Answer GET /weather with 502
  --help              Print this text`;

const optionsSchema = z.object({
  port: z.coerce.number().int().min(0).max(65_535).default(8000),
  'delay-ms': z.coerce.number().nonnegative().default(0),
  refuse: z.coerce.number().int().min(400).max(599).optional(),
  'body-fault': z.enum(BODY_FAULTS).optional(),
});

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: {
      port: { type: 'string' },
      'delay-ms': { type: 'string' },
      offline: { type: 'boolean', default: false },
      refuse: { type: 'string' },
      'body-fault': { type: 'string' },
      'weather-error': { type: 'boolean' },
      help: { type: 'boolean' },
    },
  });
  if (values.help) return console.log(USAGE);
  const { data: options, error } = optionsSchema.safeParse(values);
  if (error) throw new Error(z.prettifyError(error));

  const data = createFakeServerData(loadBundledCatalog());
  if (values['weather-error']) data.weather = null;
  const { switches, url } = await startFakeServer(data, options.port);
  switches.delayMs = options['delay-ms'];
  switches.isOffline = values.offline;
  switches.refusalStatus = options.refuse ?? null;
  switches.bodyFault = options['body-fault'] ?? null;
  console.log(`Fake server listening on ${url}`);
}

main().catch((error: Error) => {
  console.error(`${error.message}\n\n${USAGE}`);
  process.exitCode = 1;
});
