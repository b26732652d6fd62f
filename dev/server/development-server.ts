import { createInterface } from 'node:readline';

import { spawnExpo } from './expo-cli';

async function fetchText(url: URL): Promise<string> {
  const response = await fetch(url);
  const body = await response.text();
  if (!response.ok) {
    throw new Error(`Request failed: url=${url}, status=${response.status}`);
  }
  return body;
}

/** Starts Metro, and resolves when it has built the first bundle. */
export async function startDevelopmentServer(port: number): Promise<void> {
  const metro = spawnExpo(['start', '--port', String(port)], 'pipe');
  metro.on('exit', (exitCode) => {
    if (exitCode)
      console.error(`Metro failed on port ${port}. Set PORT to use another.`);
    process.exit(exitCode ?? 1);
  });
  await new Promise<void>((resolve) => {
    createInterface(metro.stdout!).on('line', (line) => {
      // Expo prints its URL before any bundle exists, so that line is withheld.
      if (line.includes('Waiting on')) resolve();
      else console.log(line);
    });
  });

  const pageUrl = new URL(`http://localhost:${port}`);
  const html = await fetchText(pageUrl);
  for (const [, scriptPath] of html.matchAll(/<script src="([^"]+)"/g)) {
    await fetchText(new URL(scriptPath, pageUrl));
  }
}
