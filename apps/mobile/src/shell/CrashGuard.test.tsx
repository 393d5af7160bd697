import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { renderInApp } from '../testing/renderInApp';
import CrashGuard from './CrashGuard';

test('a screen that crashes shows no stack, and can be tried again', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let isBroken = true;
  const Fragile = () => {
    if (isBroken) throw new Error('Internal detail');
    return <Text>Mended</Text>;
  };
  await renderInApp(
    <CrashGuard>
      <Fragile />
    </CrashGuard>,
  );
  expect(screen.queryByText(/Internal detail/)).toBeNull();
  isBroken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(screen.getByText('Mended')).toBeOnTheScreen();
});
