import { fireEvent, screen } from '@testing-library/react-native';
import { toInstant } from './factories';
import { syncRemoteChange, syncRemoteDelete } from './support/deviceEvents';
import {
  getButton,
  getHeading,
  getTimeline,
  listNativeViews,
  listTexts,
  queryButton,
  queryHeading,
} from './support/queries';
import { renderApp } from './support/renderApp';
import { createDailyLevels, createDeliveryRows } from './support/screenFixtures';
import { fillFields, openDelivery, pressButton, recordLevel } from './support/userActions';

async function openDetail(deliveryFields, options) {
  const app = await renderApp({ ...createDeliveryRows(deliveryFields), ...options });
  await openDelivery();
  return app;
}

describe('the usage rate', () => {
  it('stays assumed after a second reading on the same day', async () => {
    await renderApp();

    await recordLevel('28');
    await openDelivery();

    expect(screen.getByText('About 28 pods left')).toBeOnTheScreen();
    expect(screen.getByText('Confidence: assumed')).toBeOnTheScreen();
  });

  it('ignores the days after the supply ran out', async () => {
    await openDetail(
      { levels: { '2027-03-01': 10, '2027-03-06': 0, '2027-03-12': 0 } },
      { now: '2027-03-12T09:00' },
    );

    expect(screen.getByText('2 pods a day')).toBeOnTheScreen();
    expect(getTimeline()).toHaveAccessibleName('Timeline. Ran out Mar 6. Was due Mar 11');
  });
});

describe('the working', () => {
  it('fills the numbers into each step', async () => {
    await openDetail({ levels: { '2027-02-20': 30, '2027-02-27': 16 } });

    await pressButton('Show working');

    expect(screen.getByText('49 ÷ 24.5, the line that best fits your readings')).toBeOnTheScreen();
    expect(screen.getByText('16 − 2 × 2 days, never below 0')).toBeOnTheScreen();
    expect(screen.getByText('Feb 27 + 8 days')).toBeOnTheScreen();
  });

  it.each([
    ['The level rose between your readings', { '2027-02-22': 10, '2027-03-01': 25 }],
    [
      'The level did not fall between your readings',
      { '2027-02-15': 20, '2027-02-22': 20, '2027-03-01': 20 },
    ],
  ])('explains an assumed rate with "%s"', async (expectedText, levels) => {
    await openDetail({ levels });

    await pressButton('Show working');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('can be hidden again', async () => {
    await openDetail();
    await pressButton('Show working');

    await pressButton('Hide working');

    expect(queryHeading('Inputs')).toBeNull();
  });
});

describe('the chart', () => {
  async function renderChart(deliveryFields) {
    await openDetail(deliveryFields);
    const chart = screen.getByRole('img', { name: /^Chart/ });
    const [plotArea] = chart.queryAll((view) => view.props.onLayout);
    await fireEvent.layout(plotArea, { width: 330, height: 208 });
    return chart;
  }

  const listLabels = (chart) =>
    listNativeViews('RNSVGTSpan', chart).map(({ props }) => props.content);
  const listPoints = (chart) => listNativeViews('RNSVGCircle', chart).map(({ props }) => props);

  it('has a spoken summary', async () => {
    const chart = await renderChart();

    expect(chart).toHaveAccessibleName(
      'Chart of 1 reading since Mar 1. The latest is 30 pods. The level reaches zero on Mar 31.',
    );
  });

  it('labels both axes and both markers around one reading', async () => {
    const chart = await renderChart();

    expect(listPoints(chart)).toHaveLength(1);
    expect(listLabels(chart).join(', ')).toBe(
      '0, 10, 20, 30, Mar 1, Mar 16, Mar 31, Today, Arrives',
    );
  });

  it('draws 300 readings as small points, with as few labels', async () => {
    const chart = await renderChart({
      levels: createDailyLevels(300),
      restockAt: toInstant('2026-01-01T08:00'),
    });

    expect(listPoints(chart).filter(({ r }) => r === 1.5)).toHaveLength(300);
    expect(listLabels(chart).join(' | ')).toBe(
      '0 | 100 | 200 | 300 | 400 | May 6, 2026 | Oct 18, 2026 | Apr 1 | Today | Arrives',
    );
  });

  it('draws an only reading of zero on the bottom axis', async () => {
    const chart = await renderChart({ levels: { '2027-03-01': 0 } });

    expect(listPoints(chart)).toMatchObject([{ cx: 25, cy: 184 }]);
  });

  it('has no arrival marker while the delivery is paused', async () => {
    const chart = await renderChart({ pausedAt: toInstant('2027-03-01T07:00') });

    expect(listLabels(chart).at(-1)).toBe('Today');
  });
});

describe('the reading history', () => {
  const TWO_LEVELS = { '2027-02-24': 30, '2027-03-01': 20 };

  it('lists all readings, newest first', async () => {
    await openDetail({ levels: createDailyLevels(4) });

    await pressButton('See all 4 readings');

    expect(listTexts(/^\d+ pods$/)).toEqual(['30 pods', '31 pods', '32 pods', '33 pods']);
  });

  it('groups the digits of a large reading count', async () => {
    await openDetail({ levels: createDailyLevels(1200), restockAt: toInstant('2023-01-01T08:00') });

    expect(getButton('See all 1,200 readings')).toBeOnTheScreen();
    expect(screen.getByText('From 1,200 readings')).toBeOnTheScreen();
  });

  it('recomputes the rate from a corrected reading', async () => {
    const { api } = await openDetail({ levels: TWO_LEVELS });

    await pressButton(/^20 pods Mon, Mar 1/);
    await fillFields({ 'Amount left': '15' });
    await pressButton('Save');

    expect(screen.getByText('3 pods a day')).toBeOnTheScreen();
    expect(api.listRows('readings')).toMatchObject([{ remaining: 30 }, { remaining: 15 }]);
  });

  it('keeps all digits of a reading that is saved unchanged', async () => {
    const { api } = await openDetail({ levels: { '2027-03-01': 12.3456789 } });

    await pressButton(/^12.35 pods/);
    await pressButton('Save');

    expect(api.listRows('readings')).toMatchObject([{ remaining: 12.3456789 }]);
  });

  it('deletes a reading after a confirmation', async () => {
    const { api } = await openDetail({ levels: TWO_LEVELS });
    await pressButton(/^20 pods Mon, Mar 1/);

    await pressButton('Delete reading');
    await pressButton('Delete');

    expect(screen.getByText('About 25 pods left')).toBeOnTheScreen();
    expect(api.listRows('readings')).toMatchObject([{ remaining: 30 }]);
  });

  it('says why the only reading of the cycle cannot be deleted', async () => {
    await openDetail({ levels: TWO_LEVELS, restockAt: toInstant('2027-03-01T08:00') });

    await pressButton(/^20 pods Mon, Mar 1/);

    expect(getButton('Delete reading')).toBeDisabled();
    expect(screen.getByText(/^This is the only reading since the last refill/)).toBeOnTheScreen();
  });

  it('says when the reading under correction was deleted on another device', async () => {
    const app = await openDetail({ levels: TWO_LEVELS });
    await pressButton(/^20 pods Mon, Mar 1/);
    await syncRemoteChange(app, {
      op: 'delete',
      table: 'readings',
      payload: app.api.listRows('readings')[1],
    });

    await pressButton('Less');
    await pressButton('Save');

    expect(screen.getByText('This reading has been deleted.')).toBeOnTheScreen();
  });
});

it('says when the open delivery is deleted on another device', async () => {
  const app = await openDetail();

  await syncRemoteDelete(app);

  expect(getHeading('This delivery was deleted')).toBeOnTheScreen();
  expect(queryButton('Edit')).toBeNull();
});
