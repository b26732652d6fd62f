import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import path from 'node:path';
import sirv from 'sirv';

import { PROJECT_DIRECTORY, spawnExpo } from './expo-cli';

/** Exports an optimized build, and resolves when it is being served. */
export async function startProductionServer(port: number): Promise<Server> {
  // One directory per port, so that tests and benchmarks can run at the same time.
  const outputDirectory = path.join(PROJECT_DIRECTORY, 'dist', String(port));
  const [exitCode] = await once(
    spawnExpo(
      ['export', '--platform', 'web', '--output-dir', outputDirectory],
      'inherit'
    ),
    'exit'
  );
  if (exitCode !== 0) {
    throw new Error(`expo export failed: exitCode=${exitCode}`);
  }
  const server = createServer(sirv(outputDirectory, { etag: true }));
  await once(server.listen(port, 'localhost'), 'listening');
  return server;
}
