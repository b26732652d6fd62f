import type { PhotoAccess } from '@/shared/ports';

import { showDialog } from './show-dialog';
import type { SystemStrings } from './strings';

/** Shows the app's page in the system Settings. Resolves to the access level on return. */
export async function showSystemSettings(
  strings: SystemStrings,
  access: PhotoAccess
): Promise<PhotoAccess> {
  const { formData } = await showDialog(
    'screen',
    strings.settingsTitle,
    <>
      <div className="system-navigation-bar">
        <h2>{strings.settingsTitle}</h2>
      </div>
      <h3>{strings.settingsSection}</h3>
      <div className="system-list">
        {Object.entries(strings.accessLevels).map(([level, label]) => (
          <label key={level}>
            {label}
            <input
              type="radio"
              name="access"
              value={level}
              defaultChecked={level === access}
            />
          </label>
        ))}
      </div>
      <div className="system-list">
        <button>{strings.returnToApp}</button>
      </div>
    </>
  );
  return (formData.get('access') ?? access) as PhotoAccess;
}
