import { toInstant } from '../../tests/factories';
import { createFormatter } from '../utils/formatter';
import { createForecast, createSummary, formatter } from './tests/fixtures';
import {
  describeAdvice,
  describeInterval,
  describePhase,
  describeSettledBox,
  describeSlack,
  describeVerdict,
} from './verdictText';

const PAUSED = { pausedAt: toInstant('2027-03-01T09:00') };
const KEPT = { keptProcessDate: '2027-03-08' };

describe('describeVerdict', () => {
  it.each([
    [30, 'Push back by 18 days'],
    [13, 'Push back by 1 day'],
    [999, 'Push back by more than a year'],
    [12, 'No change needed'],
    [10, 'Cutting it close'],
    [9, 'Runs out 1 day before arrival'],
    [7, 'Runs out 3 days before arrival'],
  ])('with %i left says "%s"', (remaining, expected) => {
    expect(describeVerdict(createForecast({ levels: { '03-01': remaining } }))).toBe(expected);
  });
});

describe('describeSlack', () => {
  it.each([
    [366, 'More than a year to spare'],
    [365, '365 days to spare'],
    [1, '1 day to spare'],
    [0, 'No days to spare'],
    [-1, '1 day short'],
    [-3, '3 days short'],
  ])('for %i says "%s"', (slackDays, expected) => {
    expect(describeSlack(slackDays)).toBe(expected);
  });
});

describe('describeSettledBox', () => {
  it.each([
    ['an open order', { now: '03-01' }, null],
    ['an early, kept box', { ...KEPT, now: '03-01' }, 'Due in 10 days'],
    ['an early box on its arrival date', { now: '03-11' }, 'Due today'],
    ['a short box in transit', { levels: { '03-01': 7 }, now: '03-09' }, null],
    ['an overdue box', { now: '03-12' }, 'Due 1 day ago'],
  ])('describes %s', (_description, options, expected) => {
    expect(describeSettledBox(createSummary(options), `2027-${options.now}`)).toBe(expected);
  });
});

describe('describeAdvice', () => {
  function getSentences(options) {
    return describeAdvice(createSummary(options), formatter);
  }

  it('gives the new dates when early', () => {
    expect(getSentences()).toEqual([
      'Change the order date to Fri, Mar 26.',
      'The box then arrives on Mon, Mar 29.',
    ]);
  });

  it('says when the rate was fitted over less than a week', () => {
    expect(getSentences({ levels: { '02-28': 30, '03-01': 29 } })).toContain(
      'This rests on only 1 day of readings.',
    );
  });

  it('rounds the amount to buy up to a whole piece', () => {
    expect(getSentences({ levels: { '03-01': 4.7 } })).toEqual(['Buy 6 pods to cover the gap.']);
  });

  it('adds no second full stop after an abbreviated month', () => {
    const germanFormatter = createFormatter({ languageTag: 'de-DE', today: '2027-03-01' });
    const [sentence] = describeAdvice(createSummary({ levels: { '03-01': 40 } }), germanFormatter);
    expect(sentence).toBe('Change the order date to Mo., 5. Apr.');
  });

  it('suggests a skip when the supply lasts another interval', () => {
    expect(getSentences({ levels: { '03-01': 42 } })).toContain('You could skip this box instead.');
  });

  it('gives the advance and the new dates when short', () => {
    expect(getSentences({ levels: { '03-01': 7 } })).toEqual([
      'Bring it forward by 5 days.',
      'Change the order date to Wed, Mar 3.',
      'The box then arrives on Sat, Mar 6.',
    ]);
  });

  it.each([
    ['short too late to advance', { levels: { '03-01': 5 } }, ['Buy 5 pods to cover the gap.']],
    ['early in transit', { now: '03-09' }, ['This box is already ordered.']],
    ['paused', PAUSED, ['Your supply runs out on Wed, Mar 31.']],
    ['paused and empty', { ...PAUSED, now: '04-01' }, ['Your supply ran out on Wed, Mar 31.']],
    ['without a reading', { levels: {} }, ['Record the level to see when it runs out.']],
    ['read-only without a reading', { levels: {}, isReadOnly: true }, []],
    ['ok', { levels: { '03-01': 12 } }, []],
    ['early and kept', KEPT, []],
  ])('describes a delivery that is %s', (_state, options, expected) => {
    expect(getSentences(options)).toEqual(expected);
  });
});

describe('describePhase', () => {
  it.each([
    ['Decide by Sun, Mar 7', {}],
    ['Decide now', { now: '03-07' }],
    ['Keeping this box', KEPT],
    ['On its way', { now: '03-09' }],
    ['Did it arrive?', { now: '03-12' }],
    ['Paused', PAUSED],
  ])('says "%s"', (expected, options) => {
    expect(describePhase(createSummary(options), formatter)).toBe(expected);
  });
});

describe('describeInterval', () => {
  it.each([
    [{ intervalDays: 1 }, 'every day'],
    [{ intervalDays: 30 }, 'every 30 days'],
    [{ intervalDays: 7 }, 'every week'],
    [{ intervalDays: 14 }, 'every 2 weeks'],
    [{ intervalDays: 30, intervalMonths: 1 }, 'every month'],
    [{ intervalDays: 91, intervalMonths: 3 }, 'every 3 months'],
  ])('for %j says "%s"', (delivery, expected) => {
    expect(describeInterval(delivery)).toBe(expected);
  });
});

it('says when a shortfall rests on a short fit', () => {
  const summary = createSummary({ levels: { '02-28': 30, '03-01': 25 } });
  expect(describeAdvice(summary, formatter)).toEqual([
    'Buy 25 pods to cover the gap.',
    'This rests on only 1 day of readings.',
  ]);
});
