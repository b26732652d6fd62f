import * as fc from 'fast-check';

import type { NoteTarget } from '@/entities/note/index.domain';
import type { SkipPlaceFields } from '@/entities/skip-place/index.domain';
import { DAY_MS } from '@/shared/lib/date';

import type { FakeCloud } from '../fake-cloud';
import { DEFAULT_ACCOUNT_ID } from '../fake-sync-store';
import type { createEditHistory } from './edit-history';
import type { SimulatedPhone } from './simulated-phone';

interface StepContext {
  phone: SimulatedPhone;
  cloud: FakeCloud;
  history: ReturnType<typeof createEditHistory>;
  /** A random natural number from which the action takes its arguments. */
  variant: number;
}

function pickVariant<Item>(items: readonly Item[], variant: number): Item {
  return items[variant % items.length];
}

export function listTargets({ photos }: SimulatedPhone): NoteTarget[] {
  return [
    { type: 'day', localDate: '2026-05-03' },
    { type: 'day', localDate: '2026-05-04' },
    ...photos.map((photo) => ({ type: 'photo' as const, photo })),
  ];
}

function createPlaceFields(variant: number): SkipPlaceFields {
  const point = {
    lat: 35.68 + (variant % 20) / 1000,
    lon: 139.76,
    radiusM: 3000,
  };
  return {
    type: 'point',
    label: `Place ${variant}`,
    validFrom: null,
    validTo: null,
    ...point,
  };
}

export const RELIABLE_CONDITIONS = {
  accountId: DEFAULT_ACCOUNT_ID,
  isQuotaExceeded: false,
  retryAfterMs: null,
  dropsPushReplies: false,
};

const SERVER_FAULTS = [
  {},
  { deliversDuplicates: true, pageSize: 1 },
  { deliversDuplicates: true, pageSize: 3 },
  { accountId: null },
  { accountId: 'other' },
  { isQuotaExceeded: true },
  { retryAfterMs: 3000 },
  { dropsPushReplies: true },
];

export const ACTIONS = {
  editNote: ({ phone, history, variant }) =>
    history.editNote(phone, pickVariant(listTargets(phone), variant), false),
  deleteNote: ({ phone, history, variant }) =>
    history.editNote(phone, pickVariant(listTargets(phone), variant), true),
  restoreNote: ({ phone, history }) => history.restoreNote(phone),
  editPreference({ phone, variant }) {
    const { updatePreferences, applySuggestedHome } =
      phone.preferenceStore.getState();
    const home = {
      homeCountry: pickVariant(['JP', 'US', 'FR'], variant),
      homeRegion: null,
    };
    return pickVariant([updatePreferences, applySuggestedHome], variant)(home);
  },
  editPlace({ phone, variant }) {
    const state = phone.skipPlaceStore.getState();
    const fields = createPlaceFields(variant);
    const place = state.skipPlaces.at(0);
    if (!place) return state.addSuggestedSkipPlace(fields, String(variant % 2));
    return variant % 2
      ? state.updateSkipPlace(place.id, fields)
      : state.deleteSkipPlace(place.id);
  },
  setConnectivity: ({ phone, variant }) => phone.setOnline(variant % 2 === 0),
  setServerFault: ({ phone, variant }) =>
    phone.syncStore.setConditions({
      ...RELIABLE_CONDITIONS,
      ...pickVariant(SERVER_FAULTS, variant),
    }),
  resetServer: ({ cloud, variant }) =>
    pickVariant(
      [cloud.expireCursors, cloud.deleteZone],
      variant
    )(DEFAULT_ACCOUNT_ID),
  skewClock({ phone, variant }) {
    phone.faults.clockSkewMs = pickVariant(
      [-365 * DAY_MS, -5000, 0, 5000, DAY_MS],
      variant
    );
  },
  setLatency({ phone, variant }) {
    phone.faults.latencyMs = pickVariant([30, 250, 900], variant);
  },
  failWrite({ phone, variant }) {
    phone.faults.writeCountUntilFailure = variant % 5;
  },
  crashAtWrite({ phone, variant }) {
    phone.faults.writeCountUntilCrash = variant % 5;
  },
  restartApp: ({ phone }) => phone.restartApp(),
} satisfies Record<string, (context: StepContext) => unknown>;

const ACTION_NAMES = Object.keys(ACTIONS) as (keyof typeof ACTIONS)[];

export const stepArbitrary = fc.record({
  phoneIndex: fc.nat(2),
  action: fc.oneof(
    { arbitrary: fc.constant('editNote' as const), weight: 1 },
    { arbitrary: fc.constantFrom(...ACTION_NAMES), weight: 2 }
  ),
  variant: fc.nat(119),
  delayMs: fc.constantFrom(0, 1, 100, 450, 3000),
});

export type Step =
  typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
