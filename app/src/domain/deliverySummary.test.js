import { toInstant } from '../../tests/factories';
import { compareByUrgency } from './deliverySummary';
import { createSummary } from './tests/fixtures';

const PAUSED = { pausedAt: toInstant('2027-03-01T09:00') };
const KEPT = { keptProcessDate: '2027-03-08' };
const OK = { levels: { '03-01': 12 } };
const TIGHT = { levels: { '03-01': 10 } };
const SHORT = { levels: { '03-01': 5 } };

describe('phase', () => {
  it.each([
    ['03-06T08:59', 'upcoming'],
    ['03-06T09:00', 'decisionDue'],
    ['03-08T23:59', 'decisionDue'],
    ['03-09T00:00', 'inTransit'],
    ['03-11T23:59', 'inTransit'],
    ['03-12T00:00', 'overdue'],
  ])('at %s is %s', (now, expected) => {
    expect(createSummary({ now }).phase).toBe(expected);
  });

  it.each([
    ['03-08', 'kept'],
    ['03-09', 'inTransit'],
  ])('of a kept box on %s is %s', (now, expected) => {
    expect(createSummary({ ...KEPT, now }).phase).toBe(expected);
  });

  it('ignores a keptProcessDate of another order', () => {
    const summary = createSummary({ keptProcessDate: '2027-02-06', now: '03-07' });
    expect(summary.phase).toBe('decisionDue');
  });
});

describe('summarizeDelivery', () => {
  it('gives a paused delivery a run-out date and no status', () => {
    expect(createSummary({ ...PAUSED, now: '03-20' })).toMatchObject({
      phase: 'paused',
      status: null,
      forecast: { runOutDate: '2027-03-31' },
    });
  });

  it('gives a delivery without a reading no status', () => {
    expect(createSummary({ levels: {} }).status).toBeNull();
  });

  it('sets decideByDate to the day before processing', () => {
    expect(createSummary().decideByDate).toBe('2027-03-07');
  });

  it('sets decideByDate to the day before an advised earlier order date', () => {
    expect(createSummary({ levels: { '03-01': 7 } })).toMatchObject({
      advice: { newProcessDate: '2027-03-03' },
      decideByDate: '2027-03-02',
    });
  });

  it('does not set a past decideByDate with a lead of 0 days', () => {
    const summary = createSummary({ leadDays: 0, now: '03-08T08:00' });
    expect(summary).toMatchObject({ phase: 'upcoming', decideByDate: '2027-03-08' });
  });
});

describe('needsDecision', () => {
  it.each([
    ['early', {}],
    ['tight', TIGHT],
    ['short', SHORT],
    ['ok after the reminder time', { ...OK, now: '03-07' }],
    ['overdue', { ...OK, now: '03-12' }],
  ])('is true when %s', (_state, options) => {
    expect(createSummary(options).needsDecision).toBe(true);
  });

  it.each([
    ['ok', OK],
    ['kept', KEPT],
    ['in transit', { now: '03-10' }],
    ['paused', PAUSED],
    ['read-only', { isReadOnly: true, now: '03-07' }],
    ['upcoming without a reading', { levels: {} }],
  ])('is false when %s', (_state, options) => {
    expect(createSummary(options).needsDecision).toBe(false);
  });
});

describe('compareByUrgency', () => {
  function sortNames(deliveryOptions) {
    const summaries = deliveryOptions.map(createSummary).sort(compareByUrgency);
    return summaries.map(({ delivery }) => delivery.name);
  }

  it('puts early and short first, each group by processing date', () => {
    const names = sortNames([
      { name: 'ok', ...OK, nextProcessDate: '2027-03-03' },
      { name: 'early', nextProcessDate: '2027-03-09' },
      { name: 'tight', ...TIGHT, nextProcessDate: '2027-03-02' },
      { name: 'short', ...SHORT },
    ]);
    expect(names).toEqual(['short', 'early', 'tight', 'ok']);
  });

  it('orders equal dates by name, whatever the letter case', () => {
    expect(sortNames([{ name: 'Tea' }, { name: 'coffee' }])).toEqual(['coffee', 'Tea']);
  });

  it('puts paused and read-only overdue deliveries last', () => {
    const names = sortNames([
      { name: 'paused', ...PAUSED },
      { name: 'read-only', isReadOnly: true, now: '03-12' },
      { name: 'tight', ...TIGHT },
    ]);
    expect(names).toEqual(['tight', 'paused', 'read-only']);
  });
});
