import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Modal, Platform } from 'react-native';
import { showErrorToast } from '../../mobile/src/components/ToastHost.js';
import { createBusiness, launchSignedIn } from './support/launchApp.js';
import { enterText, openTab, pressControl } from './support/userActions.js';

const DISCARD_TITLE = 'Leave without saving?';

let app;

beforeEach(async () => {
  app = await launchSignedIn((await createBusiness()).admin);
});

describe('a sheet', () => {
  const getModal = () => screen.UNSAFE_getByType(Modal);
  const pressSystemBack = () => fireEventAsync(getModal(), 'requestClose');

  beforeEach(async () => {
    await app.openScreen('Categories');
    await pressControl('New category');
  });

  test('closes on Back if nothing was typed', async () => {
    await pressSystemBack();

    expect(screen.queryByLabelText('Name')).toBeNull();
  });

  test('closes with typed text only after Discard', async () => {
    await enterText('Name', 'Soaps');
    await pressSystemBack();
    expect(screen.getByText(DISCARD_TITLE)).toBeOnTheScreen();

    await pressControl('Discard');

    expect(screen.queryByLabelText('Name')).toBeNull();
  });

  test('keeps typed text when a second Back dismisses the question', async () => {
    await enterText('Name', 'Soaps');
    await pressSystemBack();
    await pressSystemBack();

    expect(screen.queryByText(DISCARD_TITLE)).toBeNull();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Soaps');
  });

  test('repeats the error toast that it covers', async () => {
    await act(async () => showErrorToast('Storage is full'));

    expect(screen.getAllByText('Storage is full')).toHaveLength(2);
  });

  test('has no closing animation on iOS, where it would block a share sheet', async () => {
    await fireEventAsync(getModal(), 'show');

    expect(getModal().props.animationType).toBe(Platform.select({ ios: 'none', android: 'fade' }));
  });
});

test('Android stops selecting an amount once it has the focus', async () => {
  await app.openScreen('ProductForm');
  const input = await screen.findByLabelText('Price');
  expect(input).toHaveProp('selectTextOnFocus', true);

  await fireEventAsync(input, 'focus');

  expect(input).toHaveProp('selectTextOnFocus', Platform.OS !== 'android');
});

test('the chosen theme reaches the native controls', async () => {
  await app.openScreen('Settings');

  await pressControl('Dark');

  expect(app.phone.device.setNativeTheme).toHaveBeenLastCalledWith('dark');
});

if (Platform.OS === 'android') {
  test('Back closes a menu without leaving its screen', async () => {
    await openTab('Products');
    await pressControl('More actions');
    await screen.findByText('Change prices by %');

    await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(screen.queryByText('Change prices by %')).toBeNull();
    expect(screen.getByRole('tab', { name: 'Products' })).toBeSelected();
  });
}
