import { once } from 'node:events';
import { createServer, type IncomingMessage, type RequestListener, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { EMULATOR_HOST } from './settings';

export interface TestServer {
  port: number;
  close(): void;
}

/** Starts an HTTP server on a free loopback port, to take the place of an emulator in a test. */
export async function startTestServer(handleRequest: RequestListener): Promise<TestServer> {
  const server = createServer(handleRequest).listen(0, EMULATOR_HOST);
  await once(server, 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    close: () => server.close().closeAllConnections(),
  };
}

export function sendResponse(
  response: ServerResponse,
  status: number,
  contentType: string,
  body: string,
): void {
  response.writeHead(status, { 'Content-Type': contentType }).end(body);
}

/** Repeats a JSON `request` against the emulator on `port`, and returns the response body. */
export async function forwardRequest(request: IncomingMessage, port: number): Promise<string> {
  const response = await fetch(`http://${EMULATOR_HOST}:${port}${request.url}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: await text(request),
  });
  return response.text();
}
