import { fireEvent, render, screen } from '@testing-library/react-native';

import { Touchable } from './touchable';

test('a button ignores presses until the promise from onPress settles', async () => {
  const promise = Promise.resolve();
  const onPress = jest.fn(() => promise);
  render(<Touchable onPress={onPress} />);
  const pressButton = () => fireEvent.press(screen.getByRole('button'));

  pressButton();
  pressButton();
  expect(onPress).toHaveBeenCalledTimes(1);

  await promise;
  pressButton();
  expect(onPress).toHaveBeenCalledTimes(2);
});
