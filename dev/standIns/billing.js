const DELAY_MS = 200;

/** An app store in memory. `outcome()` may name a failure, or say that Pro is already "owned". */
export function createBilling(outcome = () => null) {
  let bought = false;
  async function answer(buying) {
    await new Promise((resolve) => setTimeout(resolve, DELAY_MS));
    const reason = outcome();
    if (["cancelled", "unreachable", "refused"].includes(reason)) return { ok: false, reason };
    bought ||= buying || reason === "owned";
    return bought ? { ok: true, receipt: "stand-in-receipt" } : { ok: false, reason: "refused" };
  }
  return { purchase: () => answer(true), restore: () => answer(false) };
}
