import { toInstant } from '../../tests/factories';
import { NO_ADVICE } from './advice';
import { createSummary } from './tests/fixtures';

function getAdvice(remaining, options) {
  return createSummary({ levels: { '03-01': remaining }, ...options }).advice;
}

describe('advice when early', () => {
  it('gives the deferral days and the new dates', () => {
    expect(getAdvice(30)).toEqual({
      ...NO_ADVICE,
      recommendedDeferralDays: 18,
      newProcessDate: '2027-03-26',
      newArrivalDate: '2027-03-29',
    });
  });

  it.each([
    [41, false],
    [42, true],
  ])('with %i left sets canSkip to %s', (remaining, expected) => {
    expect(getAdvice(remaining).canSkip).toBe(expected);
  });

  it('recommends 365 days at most', () => {
    expect(getAdvice(1000)).toMatchObject({
      recommendedDeferralDays: 365,
      newProcessDate: '2028-03-07',
    });
  });

  it('still offers a new date on the processing date', () => {
    expect(getAdvice(30, { now: '03-08' }).newProcessDate).toBe('2027-03-26');
  });

  it('offers no date and no skip once the order is placed', () => {
    expect(getAdvice(60, { now: '03-09' })).toEqual({ ...NO_ADVICE, recommendedDeferralDays: 48 });
  });
});

describe('advice when short', () => {
  it('advances the order by bufferDays − slack', () => {
    expect(getAdvice(7)).toEqual({
      ...NO_ADVICE,
      recommendedAdvanceDays: 5,
      newProcessDate: '2027-03-03',
      newArrivalDate: '2027-03-06',
    });
  });

  it('gives the shortfall when the new order date is not after today', () => {
    const advice = getAdvice(14, { assumedDailyUse: 2, now: '03-03' });
    expect(advice).toEqual({ ...NO_ADVICE, shortfallQuantity: 6 });
  });

  it('leaves past days out of the shortfall', () => {
    expect(getAdvice(2, { now: '03-09' }).shortfallQuantity).toBe(2);
  });

  it.each(['03-11', '03-15'])('has no shortfall on %s, when the box is due', (now) => {
    expect(getAdvice(2, { now })).toEqual(NO_ADVICE);
  });
});

describe('advice otherwise', () => {
  it('restores the buffer when tight', () => {
    expect(getAdvice(10)).toMatchObject({
      recommendedAdvanceDays: 2,
      newProcessDate: '2027-03-06',
    });
  });

  it.each([
    ['ok', 12, {}],
    ['tight with bufferDays 0', 10, { bufferDays: 0 }],
    ['tight and too late to advance', 10, { now: '03-07' }],
    ['paused', 30, { pausedAt: toInstant('2027-03-01T09:00') }],
  ])('is empty when %s', (_state, remaining, options) => {
    expect(getAdvice(remaining, options)).toEqual(NO_ADVICE);
  });
});
