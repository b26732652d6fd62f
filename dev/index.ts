import './inactive-screens.css';

import { registerRootComponent } from 'expo';
import { enableScreens } from 'react-native-screens';

import { createApp } from '@/app/entrypoint';

import appIcon from '../assets/icon.png';
import { loadFonts } from './fonts';
import { DevShell } from './panel/dev-shell';
import { reloadOnReset } from './panel/reset-state';
import { publishControls } from './panel/use-phone';
import { createPhone } from './phone/create-phone';
import { showSystemBars } from './system-ui/system-bars';
import { parseUrlParameters, type UrlParameters } from './url-parameters';

async function startApp(parameters: UrlParameters) {
  // The default on a phone. Without it, a browser keeps painting inactive tabs below the active one.
  enableScreens();
  if (parameters.systemBars === 'show') showSystemBars();
  const { adapters, controls } = await createPhone(parameters);
  publishControls(controls);
  // The first query waits until sql.js has copied the whole database file into memory.
  await adapters.database.queryRows('SELECT 1');
  // Benchmarks measure from this mark, which excludes the setup of the stand-ins.
  performance.mark('app-start');
  registerRootComponent(createApp(adapters));
}

async function startDevEntry() {
  document.querySelector('link[rel=icon]')?.setAttribute('href', appIcon.uri);
  const parameters = parseUrlParameters(window.location.search);
  reloadOnReset();
  if (parameters.panel === 'hide') return startApp(parameters);

  const wideWindowQuery = window.matchMedia('(min-width: 900px)');
  wideWindowQuery.onchange = () => window.location.reload();
  if (!wideWindowQuery.matches) return startApp(parameters);
  await loadFonts('en');
  registerRootComponent(DevShell);
}

startDevEntry().catch((error: Error) => {
  document.body.innerText = error.message;
  console.error(error);
});
