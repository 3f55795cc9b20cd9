import { createDelivery } from '../../tests/factories';
import { createDeliverySchema, toDeliveryValues } from './deliveryForm';

const locale = { languageTag: 'en-US', decimalSeparator: '.', currencyCode: 'USD' };

/** Validates the editor of `delivery` after the user has changed `changedValues`. */
function parseForm(changedValues, delivery = createDelivery()) {
  const values = { ...toDeliveryValues({ delivery, locale }), ...changedValues };
  const { data, error } = createDeliverySchema({ values, delivery, locale }).safeParse(values);
  return { fields: data, invalidFieldName: error?.issues[0].path[0] };
}

describe('initial values', () => {
  it('writes numbers with the decimal mark of the locale', () => {
    const delivery = createDelivery({ packageQty: 2.5, pricePerBox: 1234.5 });

    expect(toDeliveryValues({ delivery, locale: { decimalSeparator: ',' } })).toMatchObject({
      packageQty: '2,5',
      pricePerBox: '1234,5',
    });
  });
});

describe('text', () => {
  it('is normalised', () => {
    expect(parseForm({ name: ' Dark \n roast ', currency: ' eur' }).fields).toMatchObject({
      name: 'Dark roast',
      currency: 'EUR',
    });
  });

  it.each([
    ['  ', null],
    ['example.com/account', 'https://example.com/account'],
    ['HTTPS://example.com/Account ', 'https://example.com/Account'],
  ])('reads the link "%s" as %s', (retailerUrl, expected) => {
    expect(parseForm({ retailerUrl }).fields.retailerUrl).toBe(expected);
  });

  it.each(['http://example.com', 'mailto:user@example.com', 'my shop', 'shop'])(
    'refuses the link "%s"',
    (retailerUrl) => {
      expect(parseForm({ retailerUrl }).invalidFieldName).toBe('retailerUrl');
    },
  );
});

describe('the schedule', () => {
  it.each([
    ['days', '365', '366'],
    ['weeks', '52', '53'],
    ['months', '12', '13'],
  ])('allows an interval in %s up to %s', (intervalUnit, validCount, invalidCount) => {
    expect(parseForm({ intervalUnit, intervalCount: validCount }).invalidFieldName).toBeUndefined();
    expect(parseForm({ intervalUnit, intervalCount: invalidCount }).invalidFieldName).toBe(
      'intervalCount',
    );
  });

  it('allows an arrival on the order date', () => {
    expect(
      parseForm({ nextProcessDate: '2027-03-11', nextArrivalDate: '2027-03-11' }).invalidFieldName,
    ).toBeUndefined();
  });
});

describe('the daily use', () => {
  const delivery = createDelivery({ assumedDailyUse: 1.23456789 });

  it('keeps all digits of a learned rate while its text is unchanged', () => {
    expect(parseForm({}, delivery).fields.assumedDailyUse).toBe(1.23456789);
  });

  it('is cleared by an empty field', () => {
    expect(parseForm({ usage: '' }, delivery).fields.assumedDailyUse).toBeNull();
  });

  it('is the package divided by the days per box', () => {
    expect(
      parseForm({ usageMode: 'daysPerBox', daysPerBox: '12' }, delivery).fields.assumedDailyUse,
    ).toBe(2.5);
  });

  it('does not carry over to a new unit', () => {
    expect(parseForm({ unitLabel: 'g', remaining: '400' }, delivery).fields).toMatchObject({
      remaining: 400,
      assumedDailyUse: null,
    });
  });
});
