import appIcon from '../../assets/icon.png';
import { buildUrl, type UrlParameters } from '../url-parameters';
import { ChoiceField } from './choice-field';
import { DirectoryPicker } from './directory-picker';
import { PhotoEditor } from './photo-editor';
import { CloudFields, PhoneFields } from './system-fields';
import type { Phone } from './use-phone';

interface DevPanelProps {
  parameters: UrlParameters;
  phone: Phone | null;
  /** Relaunches the app with changed URL parameters. */
  onRelaunch(changes: Partial<UrlParameters>): void;
  onReset(): void;
}

export function DevPanel({
  parameters,
  phone,
  onRelaunch,
  onReset,
}: DevPanelProps) {
  const isFirstPhone = parameters.device === 'a';
  return (
    <aside className="dev-panel" aria-label="Dev panel">
      <header>
        <img src={appIcon.uri} alt="" width={40} height={40} />
        <div>
          <h1>Tabiobi</h1>
          <p>
            The app on simulated phone {parameters.device.toUpperCase()}. These
            controls stand in for its system.
          </p>
        </div>
      </header>
      <section>
        <h2>
          Photos
          {phone && (
            <small>Items: {phone.status.assetCount.toLocaleString('en')}</small>
          )}
        </h2>
        <ChoiceField
          label="Library"
          options={[
            ['sample', 'Sample'],
            ['empty', 'Empty'],
            ['large', 'Large'],
            ['directory', 'Your folder'],
          ]}
          value={parameters.library}
          onChange={(library) => onRelaunch({ library })}
        />
        <DirectoryPicker onOpen={() => onRelaunch({ library: 'directory' })} />
        {phone && <PhotoEditor {...phone} />}
      </section>
      <section>
        <h2>Phone</h2>
        <ChoiceField
          label="Language"
          options={[
            [undefined, 'Browser'],
            ['en', 'English'],
            ['ja', 'Japanese'],
          ]}
          value={parameters.language}
          onChange={(language) => onRelaunch({ language })}
        />
        {phone && <PhoneFields {...phone} />}
      </section>
      <section>
        <h2>iCloud</h2>
        {phone && <CloudFields {...phone} />}
      </section>
      <div className="dev-actions">
        <button
          className="dev-button"
          disabled={parameters.onboarding === 'skip'}
          onClick={() => onRelaunch({ onboarding: 'skip' })}
        >
          Skip onboarding
        </button>
        <a
          className="dev-button"
          target="_blank"
          rel="noreferrer"
          href={buildUrl(window.location.search, {
            device: isFirstPhone ? 'b' : undefined,
          })}
        >
          Open {isFirstPhone ? 'second' : 'first'} phone
        </a>
        <button className="dev-button dev-destructive" onClick={onReset}>
          Reset
        </button>
      </div>
    </aside>
  );
}
