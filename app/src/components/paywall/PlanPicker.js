import { ActivityIndicator, View } from 'react-native';
import Banner from '../Banner';
import FieldRow from '../form/FieldRow';
import PlanOption from './PlanOption';

/** Shows the result of `usePlans`. */
export default function PlanPicker({ plansState, selectedPlan, onSelect }) {
  const { isLoading, plans, errorMessage, reloadPlans } = plansState;

  if (isLoading) {
    return (
      <View accessible aria-label="Loading plans">
        <ActivityIndicator size="large" />
      </View>
    );
  }
  if (errorMessage) {
    return (
      <Banner tone="danger" message={errorMessage} actionLabel="Try again" onAction={reloadPlans} />
    );
  }
  if (plans.length === 0) {
    return (
      <Banner
        tone="info"
        message="Tideover Pro is not available to buy yet. Everything in the free plan keeps working."
      />
    );
  }
  return (
    <FieldRow>
      {plans.map((plan) => (
        <PlanOption
          key={plan.id}
          plan={plan}
          isSelected={plan === selectedPlan}
          onSelect={() => onSelect(plan.id)}
        />
      ))}
    </FieldRow>
  );
}
