import './dev-shell.css';

import mapKeys from 'lodash/mapKeys';
import { useState } from 'react';

import { COLORS } from '@/shared/config';

import { DIRECTORY_DATABASE_NAME } from '../directory/directory-storage';
import {
  buildUrl,
  parseUrlParameters,
  type UrlParameters,
} from '../url-parameters';
import { DevPanel } from './dev-panel';
import { resetState } from './reset-state';
import { usePhone } from './use-phone';

const COLOR_VARIABLES: object = mapKeys(COLORS, (_color, name) => `--${name}`);

function updateUrl(changes: Partial<UrlParameters>) {
  window.history.replaceState(
    null,
    '',
    buildUrl(window.location.search, changes)
  );
}

/** The dev panel beside an iframe, which gives the app the window dimensions of a phone. */
export function DevShell() {
  const [launch, setLaunch] = useState({
    index: 0,
    search: window.location.search,
  });
  const [isResetting, setIsResetting] = useState(false);
  const phone = usePhone();
  const parameters = parseUrlParameters(launch.search);

  function relaunchApp(changes: Partial<UrlParameters>) {
    updateUrl(changes);
    setLaunch(({ index }) => ({
      index: index + 1,
      search: window.location.search,
    }));
  }

  function resetPhones() {
    setIsResetting(true);
    updateUrl({ access: undefined, onboarding: undefined });
    void resetState(
      parameters.library === 'directory' ? DIRECTORY_DATABASE_NAME : undefined
    );
  }

  return (
    <main className="dev-shell" style={COLOR_VARIABLES}>
      <div className="dev-frame">
        {!isResetting && (
          <iframe
            key={launch.index}
            title="Tabiobi"
            src={buildUrl(launch.search, { panel: 'hide', systemBars: 'show' })}
          />
        )}
      </div>
      <DevPanel
        parameters={parameters}
        phone={phone}
        onRelaunch={relaunchApp}
        onReset={resetPhones}
      />
    </main>
  );
}
