import { createServer, type Server } from 'node:http';
import path from 'node:path';
import sirv from 'sirv';

const HOST = '127.0.0.1';
const PORT = 8083;

/** Set `PREVIEW_URL` to use a running preview instead of the output of `npm run build:preview`. */
export const PREVIEW_URL = process.env.PREVIEW_URL ?? `http://${HOST}:${PORT}`;

/** Serves the output of `npm run build:preview` unless `PREVIEW_URL` is set. Returns the function that stops it. */
export default function startPreviewServer(): () => void {
  if (process.env.PREVIEW_URL) return () => undefined;
  const server: Server = createServer(sirv(path.join(__dirname, '../dist'))).listen(PORT, HOST);
  return () => server.close();
}
