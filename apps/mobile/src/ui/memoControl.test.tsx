import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { memoControl } from './memoControl';

test('calls the latest handler, and is drawn again only when something else changes', () => {
  const draw = jest.fn(({ label, onPress }: { label: string; onPress?: () => void }) => (
    <Text onPress={onPress}>{label}</Text>
  ));
  const Control = memoControl(draw);
  const [first, second] = [jest.fn(), jest.fn()];
  render(<Control label="Go" onPress={first} />);
  screen.rerender(<Control label="Go" onPress={second} />);
  fireEvent.press(screen.getByText('Go'));
  expect(first).not.toHaveBeenCalled();
  expect(second).toHaveBeenCalledTimes(1);
  expect(draw).toHaveBeenCalledTimes(1);

  screen.rerender(<Control label="Go" />);
  expect(screen.getByText('Go').props.onPress).toBeUndefined();
});
