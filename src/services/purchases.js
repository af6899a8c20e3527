export const NO_ENTITLEMENT = { pro: false, verifiedAt: null, receipt: null };

const UNREACHABLE = { ok: false, reason: "unreachable" };

/**
 * The only code that touches the app store. `billing` has `purchase()` and `restore()`, which resolve to
 * `{ ok, receipt }` or `{ ok: false, reason }`. Without one, the store is unreachable. No failure changes the `cache`.
 */
export function createPurchases({ billing, cache, now }) {
  async function ask(action) {
    const result = billing ? await billing[action]().catch(() => UNREACHABLE) : UNREACHABLE;
    if (result.ok) cache.set({ pro: true, verifiedAt: now(), receipt: result.receipt });
    return result;
  }
  return { getEntitlement: cache.get, purchasePro: () => ask("purchase"), restore: () => ask("restore") };
}
