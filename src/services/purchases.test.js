import { expect, test } from "vitest";
import { createBilling } from "@/dev/standIns/billing";
import { NO_ENTITLEMENT, createPurchases } from "./purchases";

const OWNED = { pro: true, verifiedAt: "then", receipt: "r" };

function purchasesWith(billing, entitlement = NO_ENTITLEMENT) {
  return createPurchases({
    billing,
    now: () => "now",
    cache: { get: () => entitlement, set: (value) => (entitlement = value) },
  });
}

test("a purchase or a restore grants Pro", async () => {
  const [buyer, owner] = [purchasesWith(createBilling()), purchasesWith(createBilling(() => "owned"))];
  await Promise.all([buyer.purchasePro(), owner.restore()]);
  for (const purchases of [buyer, owner])
    expect(purchases.getEntitlement()).toEqual({ pro: true, verifiedAt: "now", receipt: "stand-in-receipt" });
});

test.each(["cancelled", "unreachable", "refused"])("%s changes nothing", async (reason) => {
  const [free, pro] = [NO_ENTITLEMENT, OWNED].map((entitlement) =>
    purchasesWith(
      createBilling(() => reason),
      entitlement,
    ),
  );
  expect(await Promise.all([free.purchasePro(), pro.restore()])).toEqual([
    { ok: false, reason },
    { ok: false, reason },
  ]);
  expect([free.getEntitlement(), pro.getEntitlement()]).toEqual([NO_ENTITLEMENT, OWNED]);
});

test.each([undefined, { purchase: () => Promise.reject(new Error("down")) }])(
  "a missing or failing store is unreachable, and grants nothing",
  async (billing) => {
    const purchases = purchasesWith(billing);
    expect([await purchases.purchasePro(), purchases.getEntitlement().pro]).toEqual([
      { ok: false, reason: "unreachable" },
      false,
    ]);
  },
);
