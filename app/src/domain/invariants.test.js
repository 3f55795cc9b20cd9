import * as fc from 'fast-check';
import { inspect } from 'node:util';
import { createPaidUser } from '../../tests/factories';
import { LIMITS } from '../constants/limits';
import { computeCadenceFit } from './cadenceFit';
import { listCalculationSteps } from './calculationSteps';
import { toCalendarDate } from './calendar';
import { summarizeDeliveries } from './deliverySummary';
import { computeDepletionSeries } from './depletionSeries';
import { computeMonthlyCommitment } from './ledger';
import { computeLevelScale } from './levelScale';
import { planNotifications } from './notificationPlan';
import { computePileUp } from './pileUp';
import { prefillArrival } from './restock';
import { suggestResumeDates } from './schedule';
import { stateArbitrary } from './tests/arbitraries';
import { formatter } from './tests/fixtures';
import { describeAdvice, describePhase, describeSlack, describeVerdict } from './verdictText';

const RUN_OPTIONS = { seed: 20270301, numRuns: 500 };

const accountArbitrary = fc
  .tuple(stateArbitrary, fc.nat(LIMITS.maxBufferDays), fc.nat(LIMITS.maxLeadDays))
  .map(([{ delivery, readings, now }, bufferDays, defaultLeadDays]) => ({
    user: createPaidUser({
      bufferDays,
      defaultLeadDays,
      digestEnabled: true,
      entitlementExpiresAt: null,
    }),
    deliveries: [delivery],
    readings,
    readingsByDeliveryId: { [delivery.id]: readings },
    now,
    includeFollowUps: true,
  }));

function computeEveryOutput(account) {
  const { user, readings, now } = account;
  const [summary] = summarizeDeliveries(account);
  const { delivery, forecast } = summary;
  const today = toCalendarDate(now);
  const inputs = { delivery, forecast, bufferDays: user.bufferDays, today, formatter };
  return [
    summary,
    describeAdvice(summary, formatter),
    describePhase(summary, formatter),
    computeCadenceFit(inputs),
    computePileUp([summary]),
    computeMonthlyCommitment([delivery]),
    suggestResumeDates(inputs),
    prefillArrival({ delivery, readings, arrivalDate: today, now }),
    planNotifications(account),
    forecast && [
      describeVerdict(forecast),
      describeSlack(forecast.slackDays),
      listCalculationSteps(inputs),
      computeDepletionSeries(inputs),
      computeLevelScale({ ...delivery, ...forecast }),
    ],
  ];
}

describe('for any valid delivery, readings, settings and time', () => {
  it('no figure or text holds NaN, Infinity, undefined or an invalid date', () => {
    const property = fc.property(accountArbitrary, (account) => {
      const outputText = inspect(computeEveryOutput(account), { depth: null });
      expect(outputText).not.toMatch(/NaN|Infinity|∞|undefined|Invalid Date/);
    });
    fc.assert(property, RUN_OPTIONS);
  });

  it('an advised order date is after today', () => {
    const property = fc.property(accountArbitrary, (account) => {
      const [{ advice }] = summarizeDeliveries(account);
      fc.pre(advice.newProcessDate !== null);
      expect(advice.newProcessDate > toCalendarDate(account.now)).toBe(true);
    });
    fc.assert(property, RUN_OPTIONS);
  });

  it('each notification fires at 09:00 in the future', () => {
    const property = fc.property(accountArbitrary, (account) => {
      const fireTimes = planNotifications(account).map(({ fireAt }) => fireAt);
      expect(fireTimes.filter((time) => time <= account.now || time.getHours() !== 9)).toEqual([]);
    });
    fc.assert(property, RUN_OPTIONS);
  });

  it('a delivery has at most one notification a day', () => {
    const property = fc.property(accountArbitrary, (account) => {
      const fireDates = planNotifications(account)
        .filter(({ deliveryId }) => deliveryId !== null)
        .map(({ fireAt }) => toCalendarDate(fireAt));
      expect(fireDates).toEqual([...new Set(fireDates)]);
    });
    fc.assert(property, RUN_OPTIONS);
  });
});
