import { useEffect, useState } from 'react';
import { describeError } from '../utils/describeError';
import { useServices } from './useServices';

const LOADING_STATE = { isLoading: true, plans: [], errorMessage: null };

/** Loads the store's subscription plans. */
export function usePlans() {
  const { purchases } = useServices();
  const [state, setState] = useState(LOADING_STATE);
  const { isLoading } = state;

  useEffect(() => {
    if (!isLoading) return;
    purchases.loadPlans().then(
      (plans) => setState({ isLoading: false, plans, errorMessage: null }),
      (error) => setState({ isLoading: false, plans: [], errorMessage: describeError(error) }),
    );
  }, [purchases, isLoading]);

  return { ...state, reloadPlans: () => setState(LOADING_STATE) };
}
