import { useState } from 'react';

import { getLocalDate } from '@/shared/lib/date';

import type { Phone } from './use-phone';

const DESTINATIONS: Record<
  string,
  { lat: number; lon: number; utcOffset: string }
> = {
  Sapporo: { lat: 43.0621, lon: 141.3544, utcOffset: '+09:00' },
  Kyoto: { lat: 35.0116, lon: 135.7681, utcOffset: '+09:00' },
  Naha: { lat: 26.2124, lon: 127.6809, utcOffset: '+09:00' },
  Honolulu: { lat: 21.3069, lon: -157.8583, utcOffset: '-10:00' },
  Lisbon: { lat: 38.7223, lon: -9.1393, utcOffset: '+00:00' },
  Nairobi: { lat: -1.2864, lon: 36.8172, utcOffset: '+03:00' },
};

/** Changes the library as the system's Photos app would. */
export function PhotoEditor({ controls, isRunning, status }: Phone) {
  const [defaultDate] = useState(() =>
    getLocalDate(
      controls.listAssets(1)[0]?.takenAtMs ?? Date.now(),
      'Asia/Tokyo'
    )
  );
  const [addedAssetIds, setAddedAssetIds] = useState<string[]>([]);

  function addPhoto(formData: FormData) {
    const { utcOffset, ...coordinates } =
      DESTINATIONS[String(formData.get('destination'))];
    const time = `${formData.get('date')}T12:00${utcOffset}`;
    setAddedAssetIds([
      ...controls.addAssets([{ time, ...coordinates }]),
      ...addedAssetIds,
    ]);
  }

  function removePhoto() {
    const assetIds = controls.listAssets().map((asset) => asset.assetId);
    controls.removeAssets([
      addedAssetIds.find((assetId) => assetIds.includes(assetId)) ??
        assetIds[0],
    ]);
  }

  return (
    <form
      inert={!isRunning}
      className="dev-actions"
      onSubmit={(event) => {
        event.preventDefault();
        addPhoto(new FormData(event.currentTarget));
      }}
    >
      <select
        className="dev-button"
        name="destination"
        aria-label="Place of the new photo"
      >
        {Object.keys(DESTINATIONS).map((name) => (
          <option key={name}>{name}</option>
        ))}
      </select>
      <input
        className="dev-button"
        type="date"
        name="date"
        aria-label="Date of the new photo"
        required
        max="9999-12-31"
        defaultValue={defaultDate}
      />
      <button className="dev-button">Add photo</button>
      <button
        className="dev-button"
        type="button"
        title="Removes the photo added last, or else the newest one"
        disabled={status.assetCount === 0}
        onClick={removePhoto}
      >
        Remove photo
      </button>
    </form>
  );
}
