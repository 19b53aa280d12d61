import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Button } from '../Button';

it('ignores a second press while the first is pending', () => {
  const onPress = jest.fn(() => new Promise(() => {}));
  render(<Button label="Save" onPress={onPress} />);

  fireEvent.press(screen.getByRole('button'));
  fireEvent.press(screen.getByRole('button'));

  expect(onPress).toHaveBeenCalledTimes(1);
});

it('accepts a press again after the first has finished', async () => {
  const onPress = jest.fn(async () => {});
  render(<Button label="Save" onPress={onPress} />);

  await act(async () => fireEvent.press(screen.getByRole('button')));
  await act(async () => fireEvent.press(screen.getByRole('button')));

  expect(onPress).toHaveBeenCalledTimes(2);
});
