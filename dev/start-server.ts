import { parseArgs } from 'node:util';

import { startDevelopmentServer } from './server/development-server';
import { startProductionServer } from './server/production-server';

const DEFAULT_PORT = 8081;

async function startServer() {
  const { values } = parseArgs({
    options: { production: { type: 'boolean' } },
  });
  const port = Number(process.env.PORT || DEFAULT_PORT);
  if (!Number.isInteger(port) || port < 1 || port > 65_535) {
    throw new Error(`PORT must be from 1 to 65535: PORT=${process.env.PORT}`);
  }
  console.log('Building Tabiobi. The first build can take a minute.');
  await (values.production
    ? startProductionServer(port)
    : startDevelopmentServer(port));
  const url = `http://localhost:${port}`;
  console.log(`\nTabiobi is ready at ${url}`);
  console.log(`To start on the calendar, open ${url}/?onboarding=skip\n`);
}

// Exiting explicitly runs the 'exit' handlers that stop child processes.
process.on('SIGINT', () => process.exit());
process.on('SIGTERM', () => process.exit());

startServer().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
