import { createUser, toInstant } from '../../tests/factories';
import { checkQuietDay } from './quietDays';
import { createAccount } from './tests/fixtures';

const OK = { levels: { '03-01': 12 } };
const PAUSED = { pausedAt: toInstant('2027-03-01T09:00') };
const OVERDUE = { nextProcessDate: '2027-02-20', nextArrivalDate: '2027-02-23' };

describe('checkQuietDay', () => {
  it.each([
    ['every delivery is ok', [OK, OK]],
    ['the early delivery is paused', [OK, PAUSED]],
    ['the early delivery is read-only and overdue', [OK, OK, OK, OVERDUE]],
  ])('is quiet when %s', (_state, deliveryOptions) => {
    const account = createAccount(deliveryOptions);
    expect(checkQuietDay(account)).toEqual({ date: '2027-03-01', isQuiet: true });
  });

  it.each([
    ['early', [OK, {}]],
    ['tight', [OK, { levels: { '03-01': 10 } }]],
    ['short', [OK, { levels: { '03-01': 5 } }]],
    ['early and overdue', [OK, OVERDUE]],
    ['early and read-only', [OK, OK, OK, {}]],
  ])('is not quiet when one delivery is %s', (_state, deliveryOptions) => {
    const account = createAccount(deliveryOptions);
    expect(checkQuietDay(account)).toEqual({ date: '2027-03-01', isQuiet: false });
  });

  it.each([
    ['03-05T23:59', true],
    ['03-06T07:00', false],
    ['03-06T20:00', false],
    ['03-07T00:00', true],
  ])('with a reminder on 6 March at %s has isQuiet %s', (now, expected) => {
    expect(checkQuietDay(createAccount([OK], { now })).isQuiet).toBe(expected);
  });

  it('is quiet on the reminder date of a kept box', () => {
    const account = createAccount([{ ...OK, keptProcessDate: '2027-03-08' }], { now: '03-06' });
    expect(checkQuietDay(account).isQuiet).toBe(true);
  });

  it.each(['2027-03-01', '2027-03-02'])('records nothing after a check on %s', (lastQuietCheck) => {
    expect(checkQuietDay(createAccount([OK], { user: createUser({ lastQuietCheck }) }))).toBeNull();
  });

  it('records only today after missed days', () => {
    const account = createAccount([OK], { user: createUser({ lastQuietCheck: '2027-02-01' }) });
    expect(checkQuietDay(account)).toEqual({ date: '2027-03-01', isQuiet: true });
  });

  it.each([
    ['no delivery', []],
    ['only a paused delivery', [PAUSED]],
    ['a delivery without a reading', [OK, { levels: {} }]],
  ])('leaves the day unchecked with %s', (_state, deliveryOptions) => {
    expect(checkQuietDay(createAccount(deliveryOptions))).toBeNull();
  });
});
