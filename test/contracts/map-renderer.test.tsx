import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef, type ReactElement } from 'react';
import { GestureHandlerRootView, State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import { createAppleMapRenderer } from '@/app/adapters/apple-map/apple-map-renderer';
import { loadBundledRegionIndex, RegionIndexContext } from '@/entities/region';
import { svgMapRenderer } from '@/features/render-svg-map';
import { AdaptersContext } from '@/shared/dependencies';
import { LocaleProvider } from '@/shared/i18n';
import { getResolution, type Bounds } from '@/shared/lib/geo';
import type {
  InteractiveMapProps,
  MapHandle,
  MapRenderer,
  MapViewport,
} from '@/shared/ports';

import { createFakeMaps } from '../../dev/native-fakes/maps';
import { createTestAdapters } from '../support';

const SIZE = { width: 400, height: 600 };
const KYOTO = { lat: 35, lon: 135.75 };
const KYOTO_BOUNDS = { west: 135.5, south: 34.9, east: 136, north: 35.1 };
const FIJI_BOUNDS = { west: 178, south: -19, east: 183, north: -16 };
const AREA = { code: 'JP-26', color: '#2F62D9' };
const CARD_PROPS = {
  width: 200,
  height: 120,
  bounds: KYOTO_BOUNDS,
  area: AREA,
  dot: KYOTO,
};
const regionIndex = loadBundledRegionIndex();

const runTimers = () => act(() => jest.advanceTimersByTimeAsync(2000));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function renderMap(element: ReactElement) {
  render(
    <AdaptersContext value={createTestAdapters()}>
      <RegionIndexContext value={regionIndex}>
        <LocaleProvider languageSetting="en">
          <GestureHandlerRootView>{element}</GestureHandlerRootView>
        </LocaleProvider>
      </RegionIndexContext>
    </AdaptersContext>
  );
  await runTimers();
}

/** Returns a getter for the last reported viewport. */
async function renderInteractiveMap(
  { InteractiveMap }: MapRenderer,
  props: Partial<InteractiveMapProps>
) {
  const onViewportChange = jest.fn<void, [MapViewport]>();
  await renderMap(
    <InteractiveMap
      accessibilityLabel="Map"
      initialBounds={KYOTO_BOUNDS}
      onViewportChange={onViewportChange}
      {...props}
    />
  );
  fireEvent(screen.getByLabelText('Map'), 'layout', {
    nativeEvent: { layout: SIZE },
  });
  await runTimers();
  return () => onViewportChange.mock.lastCall![0];
}

const queryDecoration = (testId: string) =>
  screen.queryByTestId(testId, { includeHiddenElements: true });

function expectFit({ bounds, zoom }: MapViewport, expected: Bounds) {
  expect(bounds.west).toBeLessThan(expected.west);
  expect(bounds.south).toBeLessThan(expected.south);
  expect(bounds.east).toBeGreaterThan(expected.east);
  expect(bounds.north).toBeGreaterThan(expected.north);
  expect(bounds.east - bounds.west).toBeLessThan(
    1.5 * (expected.east - expected.west)
  );
  expect(bounds.east - bounds.west).toBeCloseTo(
    360 * SIZE.width * getResolution(zoom)
  );
}

const createCoordinateEvent = (lon: number) => ({
  nativeEvent: { coordinate: { latitude: KYOTO.lat, longitude: lon } },
});

/** Each input ends `deltaX` points right of the center of the view, at longitude `lon`. */
type Input = (target: { deltaX: number; lon: number }) => void;

describe.each<{ name: string; renderer: MapRenderer; tap: Input; drag: Input }>(
  [
    {
      name: 'SVG',
      renderer: svgMapRenderer,
      tap: ({ deltaX }) =>
        fireGestureHandler(getByGestureTestId('map-tap'), [
          {
            state: State.ACTIVE,
            x: SIZE.width / 2 + deltaX,
            y: SIZE.height / 2,
          },
        ]),
      drag: ({ deltaX }) =>
        fireGestureHandler(
          getByGestureTestId('map-pin-drag'),
          [0, 0, deltaX].map((translationX) => ({ translationX }))
        ),
    },
    {
      name: 'Apple',
      renderer: createAppleMapRenderer(createFakeMaps().maps),
      tap: ({ lon }) =>
        fireEvent.press(
          screen.getByTestId('native-map'),
          createCoordinateEvent(lon)
        ),
      drag: ({ lon }) =>
        fireEvent(
          screen.getByLabelText('Pin'),
          'dragEnd',
          createCoordinateEvent(lon)
        ),
    },
  ]
)('$name MapRenderer', ({ renderer, ...inputs }) => {
  it('reports the initial viewport, and the one after fitting bounds across the antimeridian', async () => {
    const ref = createRef<MapHandle>();
    const getViewport = await renderInteractiveMap(renderer, { ref });
    expectFit(getViewport(), KYOTO_BOUNDS);

    act(() => ref.current?.fitBounds(FIJI_BOUNDS));
    await runTimers();

    expectFit(getViewport(), FIJI_BOUNDS);
  });

  it('centers bounds between the insets', async () => {
    const ref = createRef<MapHandle>();
    const getViewport = await renderInteractiveMap(renderer, {
      ref,
      initialBounds: FIJI_BOUNDS,
      insets: { top: 0, bottom: SIZE.height / 2 },
    });

    act(() => ref.current?.fitBounds(KYOTO_BOUNDS));
    await runTimers();

    const { south, north } = getViewport().bounds;
    expect((north - KYOTO.lat) / (north - south)).toBeCloseTo(0.25);
  });

  it('shades the areas in view and ignores an unknown code', async () => {
    const codes = ['JP-26', 'FJ', 'XX-99'];

    await renderInteractiveMap(renderer, {
      areas: codes.map((code) => ({ ...AREA, code })),
    });

    expect(
      codes.filter(
        (code) =>
          screen.queryAllByTestId(`map-area-${code}`, {
            includeHiddenElements: true,
          }).length > 0
      )
    ).toEqual(['JP-26']);
  });

  it('reports a press on a marker', async () => {
    const onPress = jest.fn();
    await renderInteractiveMap(renderer, {
      markers: [
        {
          ...KYOTO,
          id: 'a',
          accessibilityLabel: 'Marker',
          content: null,
          onPress,
        },
      ],
    });

    fireEvent.press(screen.getByLabelText('Marker'));

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it.each(['tap', 'drag'] as const)(
    'moves the pin on a %s',
    async (inputName) => {
      const onMove = jest.fn();
      const getViewport = await renderInteractiveMap(renderer, {
        pin: { ...KYOTO, radiusM: 500, accessibilityLabel: 'Pin', onMove },
      });
      const lon = KYOTO.lon + 360 * 100 * getResolution(getViewport().zoom);

      inputs[inputName]({ deltaX: 100, lon });
      await runTimers();

      expect(onMove.mock.calls).toEqual([
        [{ lat: expect.closeTo(KYOTO.lat, 3), lon: expect.closeTo(lon, 6) }],
      ]);
    }
  );

  it('draws the area and the dot of a static map', async () => {
    await renderMap(
      <renderer.StaticMap {...CARD_PROPS} insets={{ left: 100 }} />
    );

    expect(queryDecoration('map-area-JP-26')).not.toBeNull();
    expect(queryDecoration('map-dot')?.props).toMatchObject({
      cx: expect.closeTo(150),
      cy: expect.closeTo(60, 1),
    });
  });
});

describe('Apple static map', () => {
  it('replaces the map view with a snapshot, which it takes once', async () => {
    const { maps, calls } = createFakeMaps();
    const { StaticMap } = createAppleMapRenderer(maps);

    await renderMap(<StaticMap {...CARD_PROPS} />);
    await renderMap(<StaticMap {...CARD_PROPS} />);

    expect(queryDecoration('map-snapshot')).not.toBeNull();
    expect(queryDecoration('native-map')).toBeNull();
    expect(calls.snapshotCount).toBe(1);
  });

  it('keeps the dot and releases the map view when offline', async () => {
    const { StaticMap } = createAppleMapRenderer(
      createFakeMaps({ isOnline: false }).maps
    );

    await renderMap(<StaticMap {...CARD_PROPS} />);

    expect(queryDecoration('map-dot')).not.toBeNull();
    expect(queryDecoration('map-snapshot')).toBeNull();
    expect(queryDecoration('native-map')).toBeNull();
  });
});
