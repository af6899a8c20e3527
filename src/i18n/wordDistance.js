import { isUnrestricted } from "@/src/verdict/distance/needs";

/** The four segregation terms always keep their level beside them. */
export const wordNeed = (t, need) =>
  typeof need === "number" ? t("reason.level", { term: t(`level.${need}`), level: need }) : t(`need.${need}`);

function wordWay(t, way) {
  return [
    way.rows && t("distance.rows", { count: way.rows }),
    way.spaces && t("distance.spaces", { count: way.spaces }),
    way.bulkheads &&
      (way.clearOfBulkhead ? t("distance.clearOfBulkhead") : t("distance.bulkheads", { count: way.bulkheads })),
    way.otherHold && t("distance.otherHold"),
    way.otherStack && t("distance.otherStack"),
  ]
    .filter(Boolean)
    .reduce((a, b) => t("distance.both", { a, b }));
}

export function wordWays(t, ways) {
  if (isUnrestricted(ways)) return t("distance.unrestricted");
  return ways.map((way) => wordWay(t, way)).reduce((a, b) => t("distance.either", { a, b }));
}

/** Needed against actual distance. */
export function wordShortfall(t, ways, actual) {
  if (ways.length === 0) return t("distance.noneEnough");
  if (JSON.stringify(ways) === '[{"rows":1},{"spaces":1}]') return t("distance.oneRowOrBay", { has: actual.rows });
  const needs = wordWays(t, ways);
  const measures = ["rows", "spaces", "bulkheads"].filter((measure) => ways.some((way) => way[measure]));
  if (measures.length === 0) return t("distance.needs", { needs });
  return t("distance.needsHas", {
    needs,
    has: measures.map((measure) => t(`distance.${measure}`, { count: actual[measure] })).join(", "),
  });
}
