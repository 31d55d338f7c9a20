import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../directories';
import { LOOPBACK_HOST } from '../emulators/addresses';
import { waitForExitCode } from '../processes/childProcesses';
import { getDevAppEnvironment, startExpo } from '../processes/expo';
import { UsageError } from '../processes/runScript';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/dist/web');

/** A development bundle reports React's warnings, and Metro does not cache its settings. */
export async function exportPreview(): Promise<void> {
  console.log('Bundling the browser preview…');
  const exporter = startExpo(
    'dev',
    [
      'export',
      '--platform=web',
      '--dev',
      '--no-minify',
      '--max-workers=2',
      `--output-dir=${OUTPUT_DIRECTORY}`,
    ],
    { env: getDevAppEnvironment(LOOPBACK_HOST), stdio: ['ignore', 'ignore', 'inherit'] },
  );
  if ((await waitForExitCode(exporter)) !== 0) {
    throw new UsageError('The preview did not bundle; see the errors above.');
  }
}

/** Serves the exported preview on a free port, and returns its URL. */
export async function servePreview(): Promise<string> {
  const server = createServer(async (request, response) => {
    const { pathname } = new URL(request.url ?? '/', 'http://localhost');
    // Chromium asks for an icon, and would log its absence as an error.
    if (pathname === '/favicon.ico') return void response.writeHead(204).end();
    const filePath = path.join(OUTPUT_DIRECTORY, pathname === '/' ? 'index.html' : pathname);
    const content = await readFile(filePath).catch(() => null);
    response.writeHead(content ? 200 : 404, { 'Cache-Control': 'max-age=3600' }).end(content);
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  return `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`;
}
