import { fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Text } from 'react-native';
import { i18n } from '../locales/i18n.js';
import { CrashBoundary } from './CrashBoundary.js';

test('after a render error, the button mounts the children again', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const Child = jest.fn(() => {
    throw new Error('Render failed');
  });
  await renderAsync(
    <I18nextProvider i18n={i18n}>
      <CrashBoundary>
        <Child />
      </CrashBoundary>
    </I18nextProvider>,
  );
  Child.mockImplementation(() => <Text>Home</Text>);

  await fireEventAsync.press(screen.getByText('Go to Home'));

  expect(screen.getByText('Home')).toBeOnTheScreen();
});
