import { expect } from '@playwright/test';
import { test } from './support/fixtures.js';

test.beforeEach(async ({ app, email }) => {
  await app.signUpWithDelivery(email);
  await app.goBack();
  await app.waitUntilSynced();
});

test('adds a fourth delivery after a purchase at the free limit', async ({
  app,
  secondApp,
  email,
}) => {
  await app.openTab('Shelf');
  for (const name of ['Dog food', 'Razors']) {
    await app.pressButton('Add delivery');
    await app.saveDelivery(name);
    await app.getButton('Record level').waitFor();
    await app.goBack();
  }

  await app.pressButton('Add delivery');
  await app.pressButton('Purchase');
  await app.pressButton('Add your delivery');
  await app.saveDelivery('Vitamins');
  await app.getButton('Record level').waitFor();
  await app.goBack();
  await app.waitUntilSynced();

  await secondApp.signIn(email);
  await secondApp.openTab('Shelf');
  await expect(secondApp.getButton(/^Vitamins/)).toBeVisible();
});

test('ignores a tap that lands on a confirmation as it opens', async ({ app }) => {
  await app.openTab('Settings');
  await app.page.clock.pauseAt('2027-03-01T13:00:00Z');
  await app.pressButton('Delete account');

  await app.getButton('Delete for good').click({ force: true });
  await app.page.clock.resume();
  await app.pressButton('Cancel');

  await expect(app.getText('Signed in as')).toBeVisible();
});

test('recovers an account by email code after a forgotten password', async ({
  secondApp,
  server,
  email,
}) => {
  await secondApp.pressButton('No password? Email me a code');
  await secondApp.fillField('Email', ` ${email.toUpperCase()} `);
  await secondApp.pressButton('Send code');
  await secondApp.getText('Check your email').waitFor();
  await secondApp.fillField('6-digit code', server.getSignInCode(email));
  await secondApp.pressButton('Continue');
  await secondApp.pressButton('I don’t know it');

  await expect(secondApp.getText('Push back by 18 days')).toBeVisible();
});
