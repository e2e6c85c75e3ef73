/**
 * @typedef {object} Billing
 * @property {() => 'free' | 'pro'} getPlan the plan as it was last heard, which needs no network
 * @property {() => Promise<string>} purchasePro
 * @property {() => Promise<string>} cancelPro
 * @property {() => Promise<string>} restore asks which plan the account has. Like the two above, it gives the plan.
 * @property {() => Promise<boolean>} isSelfService false where only the server's operator changes plans
 * @property {(listener: (plan: string) => void) => () => void} onChange returns the function that stops listening
 */

/** There is no vendor: the account's own server keeps the plan and enforces it. */
export const BillingService = {
  /** @returns {Billing} */
  open({ client, replica }) {
    const listeners = new Set();
    let { plan } = client.session.user;
    let synced = replica.status.plan;

    const hear = ({ plan: next }) => {
      const hasChanged = next !== plan;
      plan = next;
      if (hasChanged) listeners.forEach((listener) => listener(next));

      return next;
    };

    // Sync brings word of a change made on another device or by the operator.
    replica.subscribe(() => {
      if (replica.status.plan && replica.status.plan !== synced) synced = hear(replica.status);
    });

    const changeTo = async (wanted) => {
      const user = await client.setPlan({ plan: wanted });
      // Notes that were refused at the Free limit are sent again.
      replica.sync();

      return hear(user);
    };

    return {
      cancelPro: () => changeTo('free'),
      getPlan: () => plan,
      isSelfService: async () => (await client.getHealth()).selfServicePlans,
      onChange(listener) {
        listeners.add(listener);

        return () => void listeners.delete(listener);
      },
      purchasePro: () => changeTo('pro'),
      restore: async () => hear(await client.getAccount()),
    };
  },
};
