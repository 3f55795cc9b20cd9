/** Account and request limits. The OpenAPI document publishes them as the `Limits` component. */
export const LIMITS = {
  freeDeliveryCount: 3,
  deliveryCount: 1000,
  ledgerEntryCount: 20_000,
  readingsPerDelivery: 5000,
  operationsPerBatch: 500,
  requestBytes: 1024 * 1024,
  minDate: '2000-01-01',
  maxDate: '2099-12-31',
};
