/** @jest-environment jsdom */
import times from 'lodash/times';

import { createMotionSensor } from '@/app/adapters';

import { pointerMotionSensor } from '../../dev/adapters/pointer-motion-sensor';
import { createFakeDeviceMotion } from '../../dev/native-fakes/device-motion';

const matchTilt = (x, y) => ({
  x: expect.closeTo(x, 1),
  y: expect.closeTo(y, 1),
});

function createStandIn() {
  return {
    sensor: pointerMotionSensor,
    tiltDevice: (x, y) =>
      window.dispatchEvent(
        new MouseEvent('pointermove', {
          clientX: ((x + 1) / 2) * window.innerWidth,
          clientY: ((y + 1) / 2) * window.innerHeight,
        })
      ),
  };
}

function createAdapter(restingPitchDegrees) {
  const deviceMotion = createFakeDeviceMotion();
  return {
    deviceMotion,
    sensor: createMotionSensor(deviceMotion),
    tiltDevice: (x, y) =>
      deviceMotion.emitPose(20 * x, restingPitchDegrees + 20 * y),
  };
}

describe.each([
  ['dev stand-in', createStandIn],
  ['DeviceMotion, lying flat', () => createAdapter(0)],
  ['DeviceMotion, upright', () => createAdapter(90)],
  ['DeviceMotion, overhead', () => createAdapter(175)],
])('MotionSensor: %s', (_, createFixture) => {
  test('reports tilt to the right and bottom as positive, clamped to 1', () => {
    const { sensor, tiltDevice } = createFixture();
    const tilts = [];
    const unsubscribe = sensor.subscribeToTilt((tilt) => tilts.push(tilt));
    tiltDevice(0, 0);
    tiltDevice(0.5, 0);
    tiltDevice(0, 0.5);
    tiltDevice(-2, -2);
    unsubscribe();
    tiltDevice(1, 1);
    expect(tilts).toEqual([
      matchTilt(0, 0),
      matchTilt(0.5, 0),
      matchTilt(0, 0.5),
      { x: -1, y: -1 },
    ]);
  });
});

describe('DeviceMotion adapter', () => {
  test('returns to zero when a new pose is held for 12 seconds', () => {
    const { sensor, tiltDevice } = createAdapter(45);
    const listener = jest.fn();
    sensor.subscribeToTilt(listener);
    tiltDevice(0, 0);
    times(360, () => tiltDevice(1, 1));
    expect(listener).toHaveBeenLastCalledWith(matchTilt(0, 0));
  });

  test('ignores shaking and incomplete samples', () => {
    const { sensor, deviceMotion } = createAdapter(45);
    const tilts = [];
    sensor.subscribeToTilt((tilt) => tilts.push(tilt));
    deviceMotion.emitEvent({});
    deviceMotion.emitPose(0, 45);
    deviceMotion.emitPose(0, 45, { x: 5, y: -3, z: 2 });
    expect(tilts).toEqual([matchTilt(0, 0), matchTilt(0, 0)]);
  });

  test('runs the sensor only while it has subscribers', () => {
    const { sensor, deviceMotion } = createAdapter(45);
    expect(deviceMotion.getListenerCount()).toBe(0);
    const unsubscribeFirst = sensor.subscribeToTilt(jest.fn());
    const unsubscribeSecond = sensor.subscribeToTilt(jest.fn());
    unsubscribeFirst();
    expect(deviceMotion.getListenerCount()).toBe(1);
    unsubscribeSecond();
    expect(deviceMotion.getListenerCount()).toBe(0);
  });
});
