/** The Billing of a build without an app store adapter: it has no plans and no purchases. */
export const unavailableBilling = {
  getPlans: async () => [],
  async purchase(planId) {
    throw new Error(`Cannot purchase planId ${planId}: this build has no billing adapter`);
  },
  restore: async () => null,
  getEntitlement: async () => null,
};
