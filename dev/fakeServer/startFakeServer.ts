import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';

import { routeRequest, type FakeServerData, type Reply } from './routeRequest';

export const BODY_FAULTS = ['slow', 'truncated', 'html'] as const;

/** Each switch applies to every route, from the next request on. */
interface FakeServerSwitches {
  /** The delay between handling a request and answering it. */
  delayMs: number;
  /** Closes each connection without handling its request. */
  isOffline: boolean;
  /** Answers each request with this status, without handling it. */
  refusalStatus: number | null;
  /** `html` is a captive portal's page with status 200; the request is not handled. */
  bodyFault: (typeof BODY_FAULTS)[number] | null;
}

export interface FakeServer {
  url: string;
  switches: FakeServerSwitches;
  data: FakeServerData;
  stopServer(): Promise<void>;
}

const HOST = '127.0.0.1';
const SLOW_BODY_INTERVAL_MS = 50;
const CORS_HEADERS = {
  'Access-Control-Allow-Origin': 'http://localhost:8082',
  'Access-Control-Allow-Headers': 'Content-Type',
};

function sendReply(
  response: ServerResponse,
  { status, body }: Reply,
  bodyFault: FakeServerSwitches['bodyFault'],
): void {
  const text = body === undefined ? '' : JSON.stringify(body);
  response.writeHead(status, { ...CORS_HEADERS, 'Content-Type': 'application/json' });
  if (bodyFault === 'slow') {
    // Whitespace keeps arriving, so an idle timer never fires and only a total timeout ends it.
    const timer = setInterval(() => response.write(' '), SLOW_BODY_INTERVAL_MS);
    response.on('close', () => clearInterval(timer));
  } else {
    response.end(bodyFault === 'truncated' ? text.slice(0, text.length / 2) : text);
  }
}

async function handleRequest(
  request: IncomingMessage,
  response: ServerResponse,
  { delayMs, isOffline, refusalStatus, bodyFault }: FakeServerSwitches,
  data: FakeServerData,
): Promise<void> {
  const bodyText = await readText(request);
  if (isOffline) {
    response.destroy();
  } else if (request.method === 'OPTIONS') {
    response.writeHead(204, CORS_HEADERS).end();
  } else if (bodyFault === 'html') {
    response.writeHead(200, { ...CORS_HEADERS, 'Content-Type': 'text/html' });
    response.end('<!DOCTYPE html><h1>Sign in to this network</h1>');
  } else {
    const reply =
      refusalStatus === null
        ? routeRequest(request.method, new URL(`http://${HOST}${request.url}`), bodyText, data)
        : { status: refusalStatus, body: { detail: `refusalStatus is ${refusalStatus}` } };
    const timer = setTimeout(() => sendReply(response, reply, bodyFault), delayMs);
    response.on('close', () => clearTimeout(timer));
  }
}

/** Listens on the loopback interface. With `port` 0, the system assigns a free port. */
export async function startFakeServer(data: FakeServerData, port = 0): Promise<FakeServer> {
  const switches: FakeServerSwitches = {
    delayMs: 0,
    isOffline: false,
    refusalStatus: null,
    bodyFault: null,
  };
  const server = createServer((request, response) => {
    handleRequest(request, response, switches, data).catch(() => response.destroy());
  });
  await once(server.listen(port, HOST), 'listening');

  return {
    url: `http://${HOST}:${(server.address() as AddressInfo).port}`,
    switches,
    data,
    async stopServer() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
