import { expect } from '@playwright/test';

const PASSWORD = 'correct-password';
const DIAL_RING_RADIUS_FRACTION = 0.42;

/** What a user does in the app, on one device. */
export class AppPage {
  constructor(page) {
    this.page = page;
  }

  /** Screens below the current one stay in the document, hidden. */
  getText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).last();
  }

  getButton(name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getBackButton() {
    return this.page.getByLabel(/back$/).filter({ visible: true });
  }

  getTimeline() {
    return this.page.getByRole('img', { name: 'Timeline' });
  }

  pressButton(name) {
    return this.getButton(name).click();
  }

  fillField(label, text) {
    return this.page.getByRole('textbox', { name: label, exact: true }).fill(text);
  }

  openTab(name) {
    return this.page.getByRole('tab', { name }).click();
  }

  goBack() {
    return this.getBackButton().click();
  }

  /** A click on a sheet that is still off screen would scroll to it, which no finger can do. */
  async waitForSheet() {
    const closeButton = this.getButton('Close');
    let previousTop;
    await expect(closeButton).toBeInViewport();
    await expect(async () => {
      const expectedTop = previousTop;
      previousTop = (await closeButton.boundingBox()).y;
      expect(previousTop).toBe(expectedTop);
    }).toPass({ intervals: [200] });
  }

  async openSheet(buttonName) {
    await this.pressButton(buttonName);
    await this.waitForSheet();
  }

  waitUntilSynced() {
    return this.getText('Synced').waitFor();
  }

  async signUp(email) {
    await this.pressButton('Create an account');
    await this.fillField('Email', email);
    await this.fillField('Password', PASSWORD);
    await this.pressButton('Sign up');
    await this.waitUntilSynced();
  }

  async signIn(email, password = PASSWORD) {
    await this.fillField('Email', email);
    await this.fillField('Password', password);
    await this.pressButton('Sign in');
    await this.waitUntilSynced();
  }

  /** Fills in the editor's text fields: 30 pods at 1 a day. */
  async fillDelivery(name) {
    await this.fillField('Name', name);
    await this.fillField('Amount in a box', '30');
    await this.fillField('Unit', 'pods');
    await this.fillField('Amount left now', '30');
    await this.fillField('Daily use (optional)', '1');
    await this.fillField('Price per box', '25');
  }

  /** Saves a delivery that is ordered on 8 March and due on the 11th. */
  async saveDelivery(name) {
    await this.fillDelivery(name);
    await this.pressButton(/^Next order date/);
    await this.page.getByLabel('Next order date picker').fill('2027-03-08');
    await this.pressButton('Save');
  }

  /** Ends on the detail screen of the delivery Coffee. */
  async signUpWithDelivery(email) {
    await this.signUp(email);
    await this.pressButton('Add your first delivery');
    await this.saveDelivery('Coffee');
    await this.waitForSheet();
    await this.pressButton('Turn on reminders');
  }

  /** Drags the dial's knob from the bottom (one box) to the right (half a box). */
  async dragDialToHalfBox() {
    const dial = this.page.getByRole('slider', { name: 'Level' });
    const { x, y, width } = await dial.boundingBox();
    const center = { x: x + width / 2, y: y + width / 2 };
    const radius = width * DIAL_RING_RADIUS_FRACTION;
    await this.page.mouse.move(center.x, center.y + radius);
    await this.page.mouse.down();
    await this.page.mouse.move(center.x + radius, center.y, { steps: 10 });
    await this.page.mouse.up();
  }

  async relaunchAt(instant) {
    await this.page.clock.setSystemTime(instant);
    await this.page.reload();
  }
}
