/**
 * The ship from bow to stern as a stowage plan prints it: each 40' bay with its two 20' bays, and each lone 20' bay.
 * `bay` is the number that the section goes by.
 */
export function sectionsOf({ bays, pairs }) {
  const sections = [];
  for (let at = 0; at < bays.length; at++) {
    const { bay } = bays[at];
    const paired = pairs.includes(bay + 1) && bays[at + 1]?.bay === bay + 2;
    sections.push(paired ? { bay: bay + 1, bays: [bay, bays[++at].bay] } : { bay, bays: [bay] });
  }
  return sections;
}

/** The bay at or beside this one that takes a container of this length, or the bay itself if there is none. */
export function bayForSize(ship, bay, sizeFt) {
  const takes = (candidate) => ship.bays.includes(candidate) && (candidate % 2 === 0) === (sizeFt === 40);
  const section = ship.sections.find(({ bays }) => bays.includes(bay));
  return [bay, section?.bay, bay - 1, bay + 1].find(takes) ?? bay;
}
