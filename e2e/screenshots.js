import { fileURLToPath } from 'node:url';
import { test } from './support/fixtures.js';

function saveScreenshot({ page }, name) {
  return page.screenshot({
    path: fileURLToPath(new URL(`../docs/screenshots/${name}.png`, import.meta.url)),
    style: '[aria-label="Developer menu"] { visibility: hidden }',
  });
}

test('captures the screens that the README shows', async ({ app }) => {
  await app.signIn('paid@example.com', 'tideover-dev');
  await app.openSheet(/Set up reminders/);
  await app.pressButton('Turn on reminders');
  await app.getText('Not now').waitFor({ state: 'detached' });
  await saveScreenshot(app, 'today');

  await app.openTab('Ledger');
  await app.getText('Monthly commitment').hover();
  await saveScreenshot(app, 'ledger');

  await app.openTab('Today');
  await app.pressButton(/^Dog food/);
  await app.getButton('Show working').hover();
  await saveScreenshot(app, 'detail');

  await app.openSheet('Record level');
  await saveScreenshot(app, 'dial');
});
