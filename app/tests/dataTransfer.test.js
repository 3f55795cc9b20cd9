import { screen } from '@testing-library/react-native';
import { createLedgerEntry, createReading, createUser } from './factories';
import { createDeliveries, createExportText, createReadings } from './support/accountFixtures';
import { getButton, getHeading, queryButton } from './support/queries';
import { renderApp } from './support/renderApp';
import { createDeliveryRows } from './support/screenFixtures';
import { doublePressButton, openTab, pressButton } from './support/userActions';

const EMPTY_ACCOUNT = { deliveries: [], readings: [] };

async function exportFile(label, options) {
  const { device, api } = await renderApp(options);
  api.setOffline(true);
  await openTab('Settings');
  await pressButton(label);
  return device.files.sharedFiles[0];
}

async function pickFile(text, options = EMPTY_ACCOUNT) {
  const app = await renderApp(options);
  app.device.files.setPickedText(text);
  await openTab('Settings');
  await pressButton(/^Import a backup/);
  return app;
}

const getPreview = () => getHeading('New to your account').parent;

describe('export, while offline', () => {
  it('keeps a name with a comma and quotes in one cell of a UTF-8 file', async () => {
    const { content } = await exportFile(
      /^Export CSV/,
      createDeliveryRows({ name: 'Café, "dark"' }),
    );

    expect(content).toMatch(/^\uFEFFrecordType,name,/);
    expect(content).toContain('delivery,"Café, ""dark""",');
  });

  it('keeps a name that looks like a formula as text', async () => {
    const { content } = await exportFile(/^Export CSV/, createDeliveryRows({ name: '=1+1' }));

    expect(content).toContain(`delivery,"'=1+1",`);
  });

  it('writes a JSON file that restores an empty account', async () => {
    const { content } = await exportFile(/^Export JSON/, {
      user: createUser({ bufferDays: 5 }),
      ledgerEntries: [createLedgerEntry()],
    });
    const { api } = await pickFile(content);

    await pressButton('Import');

    expect(screen.getByText('Backup imported.')).toBeOnTheScreen();
    expect(api.listRows('deliveries')).toMatchObject([{ name: 'Coffee', packageQty: 30 }]);
    expect(api.listRows('readings')).toMatchObject([{ remaining: 30 }]);
    expect(api.listRows('ledgerEntries')).toMatchObject([{ kind: 'skip', valueSaved: 25 }]);
    expect(api.getUser().bufferDays).toBe(5);
  });
});

it('reports a share sheet that fails to open', async () => {
  const { device } = await renderApp();
  jest.spyOn(device.files, 'shareFile').mockRejectedValue(new Error('No space left on device.'));
  await openTab('Settings');

  await pressButton(/^Export CSV/);

  expect(screen.getByText('Something went wrong. Please try again.')).toBeOnTheScreen();
});

describe('import', () => {
  it('previews what it will add, and adds nothing when closed', async () => {
    const { api } = await pickFile(createExportText({ readings: createReadings(3) }));
    expect(getPreview()).toHaveAccessibleName(
      'New to your account Deliveries 1 Readings 3 Ledger entries 0',
    );

    await pressButton('Close');

    expect(api.listRows('deliveries')).toEqual([]);
  });

  it('adds the rows once on a double tap', async () => {
    const { api } = await pickFile(createExportText());

    await doublePressButton('Import');

    expect(api.listRows('deliveries')).toHaveLength(1);
  });

  it('finds nothing to add in a file that it has already imported', async () => {
    await pickFile(createExportText());
    await pressButton('Import');

    await pressButton(/^Import a backup/);

    expect(screen.getByText('Skipping 2 records that you already have.')).toBeOnTheScreen();
    expect(queryButton('Import')).toBeNull();
  });

  it('reads a file that an editor saved with a byte order mark and CRLF', async () => {
    const indentedText = JSON.stringify(JSON.parse(createExportText()), null, 4);

    await pickFile(`\uFEFF${indentedText.replaceAll('\n', '\r\n')}`);

    expect(getPreview()).toHaveAccessibleName(/Deliveries 1 Readings 1/);
  });

  it('explains the free limit, and leads to the Paywall', async () => {
    const { api } = await pickFile(
      createExportText({ deliveries: createDeliveries(4), readings: [] }),
    );
    expect(
      screen.getByText(/^This would take you past the 3 deliveries of the free plan/),
    ).toBeOnTheScreen();

    await pressButton('See Tideover Pro');

    expect(getButton('Purchase')).toBeOnTheScreen();
    expect(api.listRows('deliveries')).toEqual([]);
  });

  it.each([
    ['is not an export', 'name,level\nCoffee,30', /^This file is not a Tideover export/],
    ['is from a newer version', '{"formatVersion":999}', /^This file is from a newer version/],
    ['is truncated', createExportText().slice(0, 100), /it is damaged or incomplete/],
    [
      'has an invalid row',
      createExportText({ readings: [createReading({ remaining: -1 })] }),
      /"remaining" is missing or not valid in reading 1/,
    ],
    ['is too large', ' '.repeat(20 * 1024 * 1024 + 1), /^This file is larger than 20 MB/],
  ])('names the cause when the file %s', async (_description, text, expectedPattern) => {
    await pickFile(text);

    expect(screen.getByText(expectedPattern)).toBeOnTheScreen();
    expect(queryButton('Import')).toBeNull();
  });

  it('shows nothing when the picker is cancelled', async () => {
    await renderApp();
    await openTab('Settings');

    await pressButton(/^Import a backup/);

    expect(getButton(/^Import a backup/)).toBeEnabled();
    expect(screen.queryByText(/^Something went wrong/)).toBeNull();
  });
});
