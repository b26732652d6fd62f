import type { PhotoAccess, PhotoLibrary } from '@/shared/ports';

import type { LibraryPrompts } from '../adapters/fake-photo-library';
import { showDialog } from './show-dialog';
import type { SystemStrings } from './strings';

const MAX_PICKER_ASSET_COUNT = 360;

export function createLibraryPrompts(
  strings: SystemStrings,
  getImageUri: PhotoLibrary['getImageUri']
): LibraryPrompts {
  return {
    async requestAccess() {
      const { buttonValue } = await showDialog(
        'alert',
        strings.accessTitle,
        <>
          <h2>{strings.accessTitle}</h2>
          <p>{strings.accessMessage}</p>
          <button value="limited">{strings.allowLimited}</button>
          <button value="granted">{strings.allowFull}</button>
          <button value="denied">{strings.deny}</button>
        </>
      );
      return (buttonValue || 'denied') as PhotoAccess;
    },

    async confirmMutation(type, assetId) {
      const { title, message, confirm } = strings[type];
      const { buttonValue } = await showDialog(
        'alert',
        title,
        <>
          <h2>{title}</h2>
          <p>{message}</p>
          <img alt="" src={getImageUri(assetId, 'thumbnail')} />
          <div className="system-button-row">
            <button>{strings.deny}</button>
            <button value={type}>{confirm}</button>
          </div>
        </>
      );
      return buttonValue === type;
    },

    async pickAssets(assets, selectedAssetIds) {
      const { buttonValue, formData } = await showDialog(
        'screen',
        strings.pickerTitle,
        <>
          <div className="system-navigation-bar">
            <button>{strings.cancel}</button>
            <h2>{strings.pickerTitle}</h2>
            <button value="done">{strings.done}</button>
          </div>
          <div className="system-photo-grid">
            {assets
              .slice(0, MAX_PICKER_ASSET_COUNT)
              .map(({ assetId }, index) => (
                <label key={assetId}>
                  <img
                    alt={`${strings.photo} ${index + 1}`}
                    loading="lazy"
                    src={getImageUri(assetId, 'thumbnail')}
                  />
                  <input
                    type="checkbox"
                    name="assetId"
                    value={assetId}
                    defaultChecked={selectedAssetIds.includes(assetId)}
                  />
                </label>
              ))}
          </div>
        </>
      );
      return buttonValue === 'done'
        ? formData.getAll('assetId').map(String)
        : null;
    },
  };
}
