import { fireEvent, renderHook, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard, TextInput } from 'react-native';
import { useFocusedInputScroll } from '../src/hooks/useFocusedInputScroll';
import { renderApp, settleApp } from './support/renderApp';
import { fillFields, openDelivery, pressButton, selectOption } from './support/userActions';

describe('a scroll view that the keyboard shrinks', () => {
  const createView = (bounds) => ({ getBoundingClientRect: () => bounds });

  /** The viewport spans 100 to 400 in the window, and is scrolled by 50. */
  async function focusInput({ inputBottom, overlayHeight }) {
    const scrollTo = jest.fn();
    const { result } = await renderHook(() => useFocusedInputScroll(overlayHeight));
    const scrollProps = result.current;
    scrollProps.ref.current = {
      ...createView({ top: 100, bottom: 400 }),
      getInnerViewRef: () => createView({ top: 50 }),
      scrollTo,
    };
    scrollProps.onFocus({ target: createView({ bottom: inputBottom }) });
    return { scrollProps, scrollTo };
  }

  it.each([
    { position: 'below the viewport', inputBottom: 500, overlayHeight: 0, expectedOffset: 182 },
    { position: 'under the footer', inputBottom: 350, overlayHeight: 80, expectedOffset: 112 },
  ])('scrolls to a focused input $position', async ({ expectedOffset, ...layout }) => {
    const { scrollProps, scrollTo } = await focusInput(layout);

    scrollProps.onLayout();

    expect(scrollTo).toHaveBeenCalledWith({ y: expectedOffset, animated: false });
  });

  it('scrolls when the keyboard has finished opening', async () => {
    const { scrollTo } = await focusInput({ inputBottom: 500 });

    DeviceEventEmitter.emit('keyboardDidShow', {});

    expect(scrollTo).toHaveBeenCalledWith({ y: 182, animated: false });
  });

  it('does not scroll when the focused input is visible', async () => {
    const { scrollProps, scrollTo } = await focusInput({ inputBottom: 350 });

    scrollProps.onLayout();

    expect(scrollTo).not.toHaveBeenCalled();
  });

  it('does not scroll to an input that has lost the focus', async () => {
    const { scrollProps, scrollTo } = await focusInput({ inputBottom: 500 });

    scrollProps.onBlur();
    scrollProps.onLayout();

    expect(scrollTo).not.toHaveBeenCalled();
  });
});

it('gives each field of the editor the keypad that it needs', async () => {
  await renderApp({ deliveries: [], readings: [] });

  await pressButton('Add your first delivery');

  expect(screen.getByLabelText('Amount in a box')).toHaveProp('inputMode', 'decimal');
  expect(screen.getByLabelText('Amount left now')).toHaveProp('inputMode', 'decimal');
  expect(screen.getByLabelText('Daily use (optional)')).toHaveProp('inputMode', 'decimal');
  expect(screen.getByLabelText('Price per box')).toHaveProp('inputMode', 'decimal');
  expect(screen.getByLabelText('A box every')).toHaveProp('inputMode', 'numeric');
  expect(screen.getByLabelText('Subscription page (optional)')).toHaveProp('inputMode', 'url');
});

it('moves from Unit to the usage field that is shown on the return key', async () => {
  await renderApp();
  await openDelivery();
  await pressButton('Edit');
  await selectOption('Days per box');

  await fireEvent(screen.getByLabelText('Unit'), 'submitEditing');
  await settleApp();

  const focusedInputs = TextInput.prototype.focus.mock.contexts;
  expect(focusedInputs.map(({ props }) => props['aria-label'])).toEqual([
    'One box lasts me (optional)',
  ]);
});

it('dismisses the keyboard before the code field takes the focus', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await renderApp({ isSignedIn: false });
  await pressButton('No password? Email me a code');
  await fillFields({ Email: 'user@example.com' });

  await pressButton('Send code');

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

// With selectTextOnFocus, Android selects the text again when the focused input's frame changes.
describe('text that is being typed', () => {
  it('is not selected in the interval field, whose suffix resizes it', async () => {
    await renderApp({ deliveries: [], readings: [] });

    await pressButton('Add your first delivery');

    expect(screen.getByLabelText('A box every')).not.toHaveProp('selectTextOnFocus');
  });

  it.each(['1', '12345', '1234567'])(
    'does not resize the input of the dial at %s',
    async (text) => {
      await renderApp();
      await pressButton('Record level for Coffee');

      await fillFields({ 'Amount left': text });

      expect(screen.getByLabelText('Amount left')).toHaveStyle({ height: 60 });
    },
  );
});
