import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import type { DevControls, PhoneSetup } from '../../../dev/phone/types';
import { buildUrl, type UrlParameters } from '../../../dev/url-parameters';

const STARTUP_TIMEOUT_MS = 80_000;

export interface OpenAppOptions
  extends PhoneSetup, Partial<Omit<UrlParameters, 'onboarding' | 'panel'>> {
  /** Defaults to 'skip'. */
  onboarding?: 'skip' | 'show';
}

/** `window.devControls`, called from Node. */
export type RemoteControls = {
  [Name in Exclude<keyof DevControls, 'subscribeToStatus'>]: (
    ...parameters: Parameters<DevControls[Name]>
  ) => Promise<Awaited<ReturnType<DevControls[Name]>>>;
};

function createRemoteControls(page: Page): RemoteControls {
  async function callControl(name: string, ...parameters: unknown[]) {
    const handle = await page.waitForFunction(() => window.devControls!);
    return handle.evaluate(
      (controls, call) => Reflect.get(controls, call.name)(...call.parameters),
      { name, parameters }
    );
  }
  return new Proxy({} as RemoteControls, {
    // Without the exception, `await` would treat the proxy as a promise.
    get: (_target, name: string) =>
      name === 'then' ? undefined : callControl.bind(null, name),
  });
}

/** Loads the app without the panel, and resolves when it starts. The context needs a `baseURL`. */
export async function openApp(
  page: Page,
  options: OpenAppOptions = {}
): Promise<RemoteControls> {
  const {
    library = options.assets && 'custom',
    access,
    language,
    device,
    photoCount,
    seed,
    systemBars,
    onboarding = 'skip',
    ...setup
  } = options;
  await page.addInitScript(
    (devSetup) => {
      window.devSetup = devSetup;
    },
    { ...setup, setupId: randomUUID() }
  );
  await page.goto(
    buildUrl('', {
      library,
      access,
      language,
      device,
      photoCount,
      seed,
      systemBars,
      onboarding: onboarding === 'skip' ? onboarding : undefined,
      panel: 'hide',
    })
  );
  await page.waitForFunction(() => window.devControls, null, {
    timeout: STARTUP_TIMEOUT_MS,
  });
  return createRemoteControls(page);
}
