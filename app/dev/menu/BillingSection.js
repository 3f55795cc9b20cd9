import { useStore } from 'zustand';

import Button from '../../src/components/Button';
import Caption from '../../src/components/Caption';
import ChipGroup from '../../src/components/ChipGroup';
import Section from '../../src/components/Section';
import { selectIsPaid } from '../../src/store/selectors';

const OUTCOME_OPTIONS = [
  { value: 'succeed', label: 'Succeed' },
  { value: 'cancel', label: 'Cancel' },
  { value: 'fail', label: 'Fail' },
  { value: 'hang', label: 'Hang' },
];

function describeSubscription(subscription, now) {
  if (!subscription) return 'Nothing has been purchased on this device.';
  const expiryDate = new Date(subscription.expiresAt);
  return `${expiryDate > now ? 'Active until' : 'Expired on'} ${expiryDate.toLocaleDateString()}.`;
}

export default function BillingSection({ device: { billing, appState, clock }, store }) {
  const { nextOutcome, subscription } = useStore(billing.store);
  const isPaid = useStore(store, selectIsPaid);

  // A receipt belongs to one account, so a second account needs a new subscription.
  function resetSubscription() {
    billing.store.setState({ subscription: null });
  }

  function handleExpire() {
    resetSubscription();
    billing.expireSubscription();
    appState.emitForeground();
  }

  return (
    <>
      <Section title="Next purchase or restore">
        <ChipGroup
          label="Next billing outcome"
          options={OUTCOME_OPTIONS}
          value={nextOutcome}
          onChange={billing.setNextOutcome}
        />
      </Section>
      <Section title="Subscription">
        <Caption>{describeSubscription(subscription, clock.now())}</Caption>
        {isPaid && <Button label="Expire subscription" variant="neutral" onPress={handleExpire} />}
        {subscription && (
          <Button label="Use a new store account" variant="neutral" onPress={resetSubscription} />
        )}
      </Section>
    </>
  );
}
