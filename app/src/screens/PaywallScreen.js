import { useState } from 'react';
import AppText from '../components/AppText';
import Banner from '../components/Banner';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import SubmitButton from '../components/form/SubmitButton';
import HeroCard from '../components/HeroCard';
import ScrollScreen from '../components/layout/ScrollScreen';
import LegalLinks from '../components/LegalLinks';
import PaidFeatureList from '../components/paywall/PaidFeatureList';
import PlanPicker from '../components/paywall/PlanPicker';
import { LIMITS } from '../constants/limits';
import { useFormatter } from '../hooks/useFormatter';
import { useGuardedAction } from '../hooks/useGuardedAction';
import { usePlans } from '../hooks/usePlans';
import { useSelector } from '../hooks/useSelector';
import { useServices } from '../hooks/useServices';
import { selectIsPaid } from '../store/selectors';

const OUTCOME_MESSAGES = {
  pending: 'Your purchase went through. Pro turns on as soon as Tideover is reachable.',
  none: 'No subscription was found for this store account.',
};

function describeTerms(plan, { formatMoney }) {
  const price = `${formatMoney(plan.price, plan.currency)} a ${plan.period}`;
  const firstCharge = plan.trialText ? `${plan.trialText}, then ${price}.` : `${price}.`;
  return `${firstCharge} Your store account is charged, and the subscription renews automatically unless you cancel it in the store at least 24 hours before the period ends.`;
}

export default function PaywallScreen({ navigation, route }) {
  const { purchases } = useServices();
  const formatter = useFormatter();
  const isPaid = useSelector(selectIsPaid);
  const plansState = usePlans();
  const [selectedPlanId, setSelectedPlanId] = useState(null);
  const [outcome, setOutcome] = useState(null);
  const [lastCallName, setLastCallName] = useState(null);
  const { plans } = plansState;
  const selectedPlan = plans.find((plan) => plan.id === selectedPlanId) ?? plans[0];
  const isAtFreeLimit = route.params?.isAtFreeLimit;

  // A purchase and a restore share one guard, so that only the later one's result is shown.
  const billingCall = useGuardedAction(async (callName) => {
    setOutcome(null);
    setLastCallName(callName);
    const call =
      callName === 'purchase'
        ? purchases.purchasePlan(selectedPlan.id)
        : purchases.restorePurchases();
    setOutcome(await call);
  });

  function getSubmission(callName) {
    return {
      ...(callName === lastCallName && billingCall),
      runAction: () => billingCall.runAction(callName),
    };
  }

  const purchase = getSubmission('purchase');
  const restore = getSubmission('restore');

  if (isPaid) {
    return (
      <ScrollScreen
        footer={
          isAtFreeLimit ? (
            <Button
              label="Add your delivery"
              onPress={() => navigation.replace('DeliveryEditor')}
            />
          ) : (
            <Button label="Done" onPress={navigation.goBack} />
          )
        }
      >
        <EmptyState
          icon="sparkles"
          title="You have Tideover Pro"
          hint="It works on all of your devices."
        />
        <PaidFeatureList />
      </ScrollScreen>
    );
  }

  function renderMainButton() {
    if (outcome === 'pending') return <Button label="Done" onPress={navigation.goBack} />;
    if (!selectedPlan) {
      return <Button variant="neutral" label="Not now" onPress={navigation.goBack} />;
    }
    const label = purchase.errorMessage ? 'Try again' : 'Purchase';
    return <SubmitButton label={label} submission={purchase} />;
  }

  return (
    <ScrollScreen
      footer={
        <>
          {OUTCOME_MESSAGES[outcome] && <Banner tone="info" message={OUTCOME_MESSAGES[outcome]} />}
          {renderMainButton()}
        </>
      }
    >
      <HeroCard>
        <AppText variant="subheading" color="onFill">
          Your whole shelf, right on time
        </AppText>
        <AppText variant="label" color="onFill">
          {isAtFreeLimit
            ? `You’ve reached the free plan’s ${LIMITS.freeDeliveryCount} deliveries.`
            : 'Everything in the free plan, and more.'}
        </AppText>
      </HeroCard>
      <PlanPicker
        plansState={plansState}
        selectedPlan={selectedPlan}
        onSelect={setSelectedPlanId}
      />
      <PaidFeatureList />
      {(selectedPlan || plansState.errorMessage) && (
        <SubmitButton variant="outline" label="Restore purchases" submission={restore} />
      )}
      {selectedPlan && (
        <AppText variant="footnote" color="textSecondary">
          {describeTerms(selectedPlan, formatter)}
        </AppText>
      )}
      <LegalLinks />
    </ScrollScreen>
  );
}
