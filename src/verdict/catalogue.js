import { distinct, oncePer } from "@/src/lib/collections";
import { reeferBitsOf } from "./demands";
import { companyScopes } from "./pairRules/companyRules";
import { runningReefer } from "./pairRules/runningReefer";
import { GHOST, identify } from "./substance/identify";

const VERDICT_FIELDS = "unNo class compatGroup subRisks packingGroup sgg stowCat provisions10B tableRow lq eq".split(
  " ",
);
const signatureOf = oncePer((entry) => JSON.stringify(VERDICT_FIELDS.map((field) => entry[field])));

function registry() {
  const known = new Map();
  return (key, make) => {
    if (!known.has(key)) known.set(key, make(known.size));
    return known.get(key);
  };
}

/**
 * Keeps one object for each substance, each kind of substance and each load on a ship, so that what they ask of each
 * other is worked out once. A load is a container's contents and type, apart from where it stands.
 */
export function createCatalogue(companyRules) {
  const [kinds, substances, loads] = [registry(), registry(), registry()];

  const enrol = (key, describe) =>
    substances(key, (index) => {
      const substance = describe();
      const { traits } = substance;
      const scopes = companyScopes(companyRules, substance);
      const kind = kinds(JSON.stringify([traits, scopes]), (kindIndex) => ({
        index: kindIndex,
        traits,
        scopes,
        pairings: [],
      }));
      return { ...substance, index, kind, reeferNeeds: runningReefer.needs(substance) };
    });

  function substanceOf(entry, container) {
    const inTank = container.type === "tank" && (entry.lq || entry.eq);
    return enrol(signatureOf(entry) + inTank, () => identify(entry, { inTank }));
  }

  function loadOf(container, entries, reserved = false) {
    const { type, reefer } = container;
    const contents = entries.map((entry) => substanceOf(entry, container));
    if (container.isDg && entries.length === 0) contents.push(enrol("ghost", () => GHOST));
    const counted = distinct(contents).filter((substance) => !substance.exempt);
    const key = [type, reefer, reserved, ...counted.map((substance) => substance.index)].join();
    return loads(key, (index) => ({
      index,
      type,
      reefer,
      reserved,
      substances: counted,
      reeferBits: reeferBitsOf(counted),
      reachesWholeShip: counted.some(({ traits }) => traits.apart.some(({ need }) => need === "otherShip")),
    }));
  }

  return { substanceOf, loadOf };
}
