import { expect } from '@playwright/test';
import { test } from './support/fixtures.js';

test.beforeEach(({ app, email }) => app.signUpWithDelivery(email));

test('gives a new user the verdict on their first delivery', async ({ app }) => {
  await expect(app.getText('Push back by 18 days')).toBeVisible();
});

test('scrolls to a missing date when Save fails', async ({ app }) => {
  await app.goBack();
  await app.openTab('Shelf');
  await app.pressButton('Add delivery');
  await app.fillDelivery('Tea');
  await app.getText('Name').scrollIntoViewIfNeeded();
  await expect(app.getText('Next order date')).not.toBeInViewport();

  await app.pressButton('Save');

  await expect(app.getText('Choose the date of the next order.')).toBeInViewport();
});

test('updates the timeline after a drag of the dial', async ({ app }) => {
  await expect(app.getTimeline()).toHaveAccessibleName('Timeline. Runs out Mar 31. Arrives Mar 11');

  await app.openSheet('Record level');
  await app.dragDialToHalfBox();
  await app.pressButton('Confirm');

  await expect(app.getTimeline()).toHaveAccessibleName('Timeline. Runs out Mar 16. Arrives Mar 11');
});

test('ignores a tap that lands on Undo as it appears', async ({ app }) => {
  await expect(app.getButton('Turn on reminders')).toBeHidden();
  await app.page.clock.pauseAt('2027-03-01T13:00:00Z');
  await app.pressButton('I paused it');

  await app.getButton('Undo').click({ force: true });
  await app.page.clock.resume();

  await expect(app.getButton('Resume')).toBeVisible();
});

test('follows a delivery through a deferral and an arrival into its next cycle', async ({
  app,
}) => {
  await app.openSheet('I deferred');
  await app.pressButton('Save');
  await app.goBack();
  await app.waitUntilSynced();
  await expect(app.getTimeline()).toHaveAccessibleName('Timeline. Runs out Mar 31. Arrives Mar 29');

  await app.relaunchAt('2027-03-29T12:00:00Z');
  await app.openSheet('Box arrived');
  await app.pressButton('Confirm');

  await expect(app.getText('About 32 pods left')).toBeVisible();
  await expect(app.getTimeline()).toHaveAccessibleName('Timeline. Runs out Apr 30. Arrives Apr 28');
});

test('shows the saved verdict after a relaunch with no server', async ({ app, server }) => {
  await app.page.route(`${server.url}/**`, (route) => route.abort());

  await app.relaunchAt('2027-03-02T12:00:00Z');

  await expect(app.getText('Push back by 18 days')).toBeVisible();
});

test('imports a JSON export into another account', async ({ app, secondApp, email }) => {
  await app.goBack();
  await app.openTab('Settings');
  const downloadEvent = app.page.waitForEvent('download');
  await app.pressButton(/^Export JSON/);
  const filePath = await (await downloadEvent).path();

  await secondApp.signUp(`other-${email}`);
  await secondApp.openTab('Settings');
  const fileChooserEvent = secondApp.page.waitForEvent('filechooser');
  await secondApp.pressButton(/^Import a backup/);
  await (await fileChooserEvent).setFiles(filePath);
  await secondApp.waitForSheet();
  await secondApp.pressButton('Import');
  await secondApp.openTab('Today');

  await expect(secondApp.getText('Push back by 18 days')).toBeVisible();
});
