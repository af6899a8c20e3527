const paperDocMarkId = (holdNo, division) => `paperDoc|${holdNo}|${division}`;

// The DoC says which classes each hold may carry. It also covers the stacks above a hatchless hold.
export const documentOfCompliance = {
  id: "doc",
  source: "SOLAS II-2/19, 176.63(f)",
  check(substance, { site, doc, marks }) {
    const broken = [];
    for (const holdNo of site.holdNos) {
      const permitted = doc?.holds.find((hold) => hold.holdNo === holdNo)?.permittedClasses;
      for (const { division, doubt, subsidiary } of substance.hazards) {
        if (!permitted) {
          const markId = paperDocMarkId(holdNo, division);
          broken.push({ kind: "noDoc", doubt: "noDoc", holdNo, class: division, markId, checked: marks.get(markId) });
        } else if (!permitted.includes(division)) {
          broken.push({
            kind: "docForbids",
            doubt: doubt ?? (subsidiary ? "docSubsidiary" : null),
            holdNo,
            class: division,
          });
        }
      }
    }
    return broken;
  },
};
