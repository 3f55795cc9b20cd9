import { screen } from '@testing-library/react-native';
import { reconnectDevice, reopenApp } from './support/deviceEvents';
import { CORRECT_CODE, CORRECT_PASSWORD } from './support/fakeApi';
import { getButton, getFieldError, getHeading, queryHeading } from './support/queries';
import { advanceTime, renderApp } from './support/renderApp';
import {
  doublePressButton,
  fillFields,
  openDelivery,
  pressButton,
  pressLink,
  recordLevel,
} from './support/userActions';

async function signIn(email, password) {
  await fillFields({ Email: email, Password: password });
  await pressButton('Sign in');
}

describe('sign-in', () => {
  it('opens Today with the deliveries of the account', async () => {
    await renderApp({ isSignedIn: false });

    await signIn('user@example.com', CORRECT_PASSWORD);

    expect(getButton('Record level for Coffee')).toBeOnTheScreen();
  });

  it('ignores the letter case and surrounding spaces of the email', async () => {
    const { api } = await renderApp({ isSignedIn: false });

    await signIn(' User@Example.com ', CORRECT_PASSWORD);

    expect(api.listRequests('POST /auth/login')[0].input.email).toBe('user@example.com');
  });

  it('says what to enter beside each invalid field, and sends nothing', async () => {
    const { api } = await renderApp({ isSignedIn: false });

    await signIn('user', '');

    expect(getFieldError('Email')).toHaveTextContent(
      'Enter your email address, like name@example.com.',
    );
    expect(getFieldError('Password')).toHaveTextContent('Enter your password.');
    expect(api.listRequests()).toEqual([]);
  });

  it('keeps the typed text after a wrong password', async () => {
    await renderApp({ isSignedIn: false });

    await signIn('user@example.com', 'wrong-password');

    expect(screen.getByText(/^That email and password don’t match/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('user@example.com');
    expect(screen.getByLabelText('Password')).toHaveDisplayValue('wrong-password');
  });

  it('says to check the connection when offline', async () => {
    const { api } = await renderApp({ isSignedIn: false });
    api.setOffline(true);

    await signIn('user@example.com', CORRECT_PASSWORD);

    expect(screen.getByText(/^Can’t reach Tideover/)).toBeOnTheScreen();
  });

  it('sends one request for a double tap', async () => {
    const { api } = await renderApp({ isSignedIn: false });
    api.holdNextReply('POST /auth/login');
    await fillFields({ Email: 'user@example.com', Password: CORRECT_PASSWORD });

    await doublePressButton('Sign in');

    expect(api.listRequests('POST /auth/login')).toHaveLength(1);
  });

  it('reveals the password on request', async () => {
    await renderApp({ isSignedIn: false });
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

    await pressButton('Show password');

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });
});

describe('sign-up', () => {
  async function openSignUp() {
    const app = await renderApp({ isSignedIn: false });
    await fillFields({ Email: 'user@example.com' });
    await pressButton('Create an account');
    return app;
  }

  it('carries the typed email over from sign-in', async () => {
    await openSignUp();

    expect(screen.getByLabelText('Email')).toHaveDisplayValue('user@example.com');
  });

  it('refuses a short password beside the field', async () => {
    await openSignUp();

    await fillFields({ Password: 'short' });
    await pressButton('Sign up');

    expect(getFieldError('Password')).toHaveTextContent('Enter at least 8 characters.');
  });

  it('points to sign-in when the email has an account', async () => {
    const { api } = await openSignUp();
    api.failNextCall('POST /auth/signup', { status: 409, code: 'email_taken' });

    await fillFields({ Password: 'a long password' });
    await pressButton('Sign up');

    expect(
      screen.getByText('That email already has an account. Sign in instead.'),
    ).toBeOnTheScreen();
  });

  it('links to the terms and the privacy policy on the server', async () => {
    const { device } = await openSignUp();

    await pressLink('Terms of use');
    await pressLink('Privacy policy');

    expect(device.links.openedUrls).toEqual([
      'https://api.example.com/terms',
      'https://api.example.com/privacy',
    ]);
  });
});

describe('sign-in by email code', () => {
  async function requestCode() {
    const app = await renderApp({ isSignedIn: false });
    await pressButton('No password? Email me a code');
    await fillFields({ Email: 'user@example.com' });
    await pressButton('Send code');
    return app;
  }

  async function enterCode(code) {
    await fillFields({ '6-digit code': code });
    await pressButton('Continue');
  }

  async function openPasswordConfirmation() {
    const app = await requestCode();
    app.api.failNextCall('POST /auth/code/verify', {
      status: 409,
      code: 'password_confirmation_required',
    });
    await enterCode(CORRECT_CODE);
    return app;
  }

  it('signs in with a code that was pasted with a space', async () => {
    await requestCode();

    await enterCode('123 456');

    expect(getHeading('Today')).toBeOnTheScreen();
  });

  it('lets the system fill in the code', async () => {
    await requestCode();

    expect(screen.getByLabelText('6-digit code')).toHaveProp('autoComplete', 'one-time-code');
  });

  it('refuses fewer than 6 digits beside the field', async () => {
    await requestCode();

    await enterCode('123');

    expect(getFieldError('6-digit code')).toHaveTextContent('Enter the 6 digits from the email.');
  });

  it('says when the code is wrong', async () => {
    await requestCode();

    await enterCode('000000');

    expect(screen.getByText(/^That code is wrong or has expired/)).toBeOnTheScreen();
  });

  it('counts down before a new code can be sent', async () => {
    await requestCode();

    await advanceTime(10_000);

    expect(getButton('Send a new code in 20 s')).toBeDisabled();
  });

  it('sends a new code after 30 seconds, and restarts the countdown', async () => {
    const { api } = await requestCode();
    await advanceTime(30_000);

    await pressButton('Send a new code');

    expect(api.listRequests('POST /auth/code/request')).toHaveLength(2);
    expect(getButton('Send a new code in 30 s')).toBeDisabled();
  });

  it('counts the time spent in the mail app', async () => {
    const app = await requestCode();

    await reopenApp(app, '2027-03-01T08:01');
    await advanceTime(1000);

    expect(getButton('Send a new code')).toBeEnabled();
  });

  it('signs in after the existing password is confirmed', async () => {
    const { api } = await openPasswordConfirmation();

    await fillFields({ Password: CORRECT_PASSWORD });
    await pressButton('Confirm password');

    expect(api.listRequests('POST /auth/code/verify')[1].input).toEqual({
      email: 'user@example.com',
      code: '123456',
      password: 'correct-password',
    });
    expect(getHeading('Today')).toBeOnTheScreen();
  });

  it('says when the confirmed password is wrong', async () => {
    const { api } = await openPasswordConfirmation();
    api.failNextCall('POST /auth/code/verify', { status: 403, code: 'incorrect_password' });

    await fillFields({ Password: 'wrong-password' });
    await pressButton('Confirm password');

    expect(screen.getByText('That password isn’t right. Try again.')).toBeOnTheScreen();
  });

  it('resets the password for a user who does not know it', async () => {
    const { api } = await openPasswordConfirmation();

    await pressButton('I don’t know it');

    expect(api.listRequests('POST /auth/code/verify')[1].input).toEqual({
      email: 'user@example.com',
      code: '123456',
      resetPassword: true,
    });
    expect(getHeading('Today')).toBeOnTheScreen();
  });
});

describe('an expired session', () => {
  const UNAUTHORIZED = { status: 401, code: 'unauthorized' };

  it('closes the open screen and sheet, and asks to sign in again', async () => {
    const app = await renderApp();
    await openDelivery();
    await pressButton('I deferred');

    app.api.failNextCall('GET /sync', UNAUTHORIZED);
    await reconnectDevice(app);

    expect(screen.getByText(/^You were signed out/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('user@example.com');
    expect(queryHeading('What did you change?')).toBeNull();
  });

  it('sends the unsynced changes after the next sign-in', async () => {
    const { api } = await renderApp();
    api.failNextCall('POST /sync', UNAUTHORIZED);
    await recordLevel('25');

    await signIn('user@example.com', CORRECT_PASSWORD);

    expect(api.listRows('readings')).toMatchObject([{ remaining: 30 }, { remaining: 25 }]);
  });
});
