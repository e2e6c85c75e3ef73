/**
 * Stands in for the server's billing: the plan flips in memory.
 * @returns {import('../BillingService').Billing}
 */
export const createMemoryBilling = () => {
  const listeners = new Set();
  let plan = 'free';

  const flipTo = async (next) => {
    if (next !== plan) {
      plan = next;
      listeners.forEach((listener) => listener(next));
    }

    return plan;
  };

  return {
    cancelPro: () => flipTo('free'),
    getPlan: () => plan,
    isSelfService: async () => true,
    onChange(listener) {
      listeners.add(listener);

      return () => void listeners.delete(listener);
    },
    purchasePro: () => flipTo('pro'),
    restore: async () => plan,
  };
};
