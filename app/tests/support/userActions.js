import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getButton, listNativeViews } from './queries';
import { settleApp } from './renderApp';
import { REQUIRED_FIELDS } from './screenFixtures';

const DIAL_RADIUS = 128;

export async function pressElement(element) {
  await userEvent.press(element);
  await settleApp();
}

export const pressButton = (name) => pressElement(getButton(name));
export const pressLink = (name) => pressElement(screen.getByRole('link', { name }));
export const selectOption = (name) => pressElement(screen.getByRole('radio', { name }));
export const toggleSwitch = (name) => pressElement(screen.getByRole('switch', { name }));

/** Presses twice before the app renders, as when the JavaScript thread is busy. */
export function doublePressButton(name) {
  const { onClick } = getButton(name).props;
  return settleApp(() => {
    onClick();
    onClick();
  });
}

export function openTab(name) {
  return pressElement(
    screen.getByRole(/^(tab|button)$/, { name: new RegExp(`^${name}(, tab|$)`) }),
  );
}

/** Opens a delivery from its card on Today or its row on the Shelf. */
export function openDelivery(name = 'Coffee') {
  return pressButton(new RegExp(`^${name} `));
}

export async function fillFields(textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) {
    await fireEvent.changeText(screen.getByLabelText(label), text);
  }
  await settleApp();
}

/** Types `amountText` into the dial of a Today card, and confirms it. */
export async function recordLevel(amountText, deliveryName = 'Coffee') {
  await pressButton(`Record level for ${deliveryName}`);
  await fillFields({ 'Amount left': amountText });
  await pressButton('Confirm');
}

/** Logs a skip with its prefilled date. */
export async function recordSkip() {
  await pressButton('I skipped');
  await pressButton('Save');
}

/** Picks `date`, as YYYY-MM-DD, in the platform's picker of the date field `label`. */
export async function pickDate(label, date) {
  await pressButton(new RegExp(`^${label}: `));
  const nativePicker = Platform.select({
    ios: DateTimePicker,
    android: DateTimePickerAndroid.open,
  });
  const [{ onValueChange }] = nativePicker.mock.lastCall;
  await settleApp(() => onValueChange({}, new Date(`${date}T12:00`)));
}

/** Fills in the editor for a delivery of Tea that is ordered on `processDate`. */
export async function fillNewDelivery(textByLabel, processDate = '2027-03-08') {
  await pickDate('Next order date', processDate);
  await fillFields({ ...REQUIRED_FIELDS, ...textByLabel });
}

/** Drags the dial through `angles`, in degrees clockwise from the top, at `radius` from its centre. */
export function dragDial(angles, radius = DIAL_RADIUS) {
  const events = angles.map((angle) => ({
    x: DIAL_RADIUS + radius * Math.sin((angle * Math.PI) / 180),
    y: DIAL_RADIUS - radius * Math.cos((angle * Math.PI) / 180),
  }));
  return settleApp(() => fireGestureHandler(getByGestureTestId('level-dial'), events));
}

/** Presses Android's back button, or the back button of the iOS navigation bar. */
export async function pressBack() {
  if (Platform.OS === 'android') {
    await settleApp(() => DeviceEventEmitter.emit('hardwareBackPress'));
    return;
  }
  const topScreen = listNativeViews('RNSScreenStack')[0].children.at(-1);
  const eventName = topScreen.props.preventNativeDismiss ? 'nativeDismissCancelled' : 'dismissed';
  await fireEvent(topScreen, eventName, { nativeEvent: { dismissCount: 1 } });
  await settleApp();
}
