import { configure, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

configure({ asyncUtilTimeout: 15_000 });

/** Presses the last element with this text or accessibility label: the topmost, if a dialog is open. */
export async function pressControl(name) {
  const element = await waitFor(
    () => screen.queryAllByText(name).at(-1) ?? screen.getAllByLabelText(name).at(-1),
  );
  await fireEventAsync.press(element);
}

export async function enterText(label, text) {
  const inputs = await screen.findAllByLabelText(label);
  await fireEventAsync.changeText(inputs.at(-1), text);
}

export async function openTab(name) {
  await fireEventAsync.press(await screen.findByRole('tab', { name }));
}

/** Chooses in a PickerField, which is a dialog on Android and a wheel in a sheet on iOS. */
export async function choosePickerOption(label, optionLabel) {
  if (Platform.OS === 'ios') {
    await fireEventAsync.press(screen.getByRole('button', { name: label }));
  }
  const picker = screen.getAllByLabelText(label).find((element) => element.props.items);
  const optionIndex = picker.props.items.findIndex((item) => item.label === optionLabel);
  await fireEventAsync(picker, 'valueChange', optionIndex);
  if (Platform.OS === 'ios') await pressControl('Close');
}
