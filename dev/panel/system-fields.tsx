import { DEFAULT_ACCOUNT_ID } from '../sync';
import { ChoiceField } from './choice-field';
import type { Phone } from './use-phone';

const SPACE_OPTIONS: [boolean, string][] = [
  [false, 'Available'],
  [true, 'Full'],
];

export function PhoneFields({ controls, isRunning, status }: Phone) {
  return (
    <fieldset disabled={!isRunning}>
      <ChoiceField
        label="Photo access"
        options={[
          ['undetermined', 'Not asked'],
          ['granted', 'Full'],
          ['limited', 'Limited'],
          ['denied', 'Denied'],
        ]}
        value={status.access}
        onChange={controls.setAccess}
      />
      <ChoiceField
        label="Network"
        options={[
          [true, 'Online'],
          [false, 'Offline'],
        ]}
        value={status.isOnline}
        onChange={controls.setOnline}
      />
      <ChoiceField
        label="App state"
        options={[
          [true, 'Foreground'],
          [false, 'Background'],
        ]}
        value={status.isForeground}
        onChange={controls.setForeground}
      />
      <ChoiceField
        label="Phone storage"
        options={SPACE_OPTIONS}
        value={status.isStorageFull}
        onChange={controls.setStorageFull}
      />
    </fieldset>
  );
}

export function CloudFields({ controls, isRunning, status }: Phone) {
  return (
    <fieldset disabled={!isRunning}>
      <ChoiceField
        label="Account"
        options={[
          [DEFAULT_ACCOUNT_ID, 'Signed in'],
          ['other', 'Other account'],
          [null, 'Signed out'],
        ]}
        value={status.accountId}
        onChange={controls.setAccount}
      />
      <ChoiceField
        label="iCloud storage"
        options={SPACE_OPTIONS}
        value={status.isQuotaExceeded}
        onChange={controls.setQuotaExceeded}
      />
    </fieldset>
  );
}
