import { registerRootComponent } from 'expo';

import { createApp } from '@/app/entrypoint';

import { createPhone } from './phone/create-phone';
import { showSystemBars } from './system-ui/system-bars';
import { parseUrlParameters } from './url-parameters';

async function startDevEntry() {
  const parameters = parseUrlParameters(window.location.search);
  if (parameters.systemBars === 'show') showSystemBars();
  const { adapters, controls } = await createPhone(parameters);
  window.devControls = controls;
  // Benchmarks measure from this mark, which excludes the setup of the stand-ins.
  performance.mark('app-start');
  registerRootComponent(createApp(adapters));
}

startDevEntry().catch((error: Error) => {
  document.body.innerText = error.message;
  throw error;
});
