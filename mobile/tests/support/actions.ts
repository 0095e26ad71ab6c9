import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

const SETTLE_MILLISECONDS = 50;

/** Runs timers and the promises that they start. The default lets queries and renders finish. */
export async function advanceTime(milliseconds = SETTLE_MILLISECONDS) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime();
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime();
}

/** Opens a `PickerField` and returns its labels, with a function that selects one by index. */
async function openPicker(label) {
  const isWheel = Platform.OS === 'ios';
  if (isWheel) await pressButton(new RegExp(`^${label}: `));
  const picker = await screen.findByLabelText(label);
  const selectIndex = async (index) => {
    const nativeEvent = { newValue: picker.props.items[index].value, newIndex: index };
    if (isWheel) fireEvent(picker, 'change', { nativeEvent });
    else fireEvent(picker, 'select', { nativeEvent: { position: index } });
    if (isWheel) await pressButton('Done');
  };
  return { optionLabels: picker.props.items.map((item) => item.label), selectIndex };
}

export async function listOptions(label) {
  return (await openPicker(label)).optionLabels;
}

export async function chooseOption(label, optionLabel) {
  const { optionLabels, selectIndex } = await openPicker(label);
  expect(optionLabels).toContain(optionLabel);
  await selectIndex(optionLabels.indexOf(optionLabel));
}

/** Sets a `DateTimeField` to `text`, which is YYYY-MM-DD or HH:mm. */
export async function chooseDateOrTime(label, text) {
  await pressButton(new RegExp(`^${label}: `));
  await typeText('Picker value', text);
  await pressButton(/confirm picker/i);
}
