import { dgListRows } from "@/src/cargo/dgList";
import { entriesOf } from "@/src/cargo/entry";
import { reconcile } from "@/src/cargo/reconcile";
import { nameOf } from "@/src/cargo/tableRows";
import {
  joined,
  wordContents,
  wordHazards,
  wordNumber,
  wordPlace,
  wordQuantity,
  wordSgg,
  wordTime,
  wordUnNo,
  wordUnplaced,
  wordVesselName,
} from "@/src/i18n/wordCargo";
import { EDITION } from "@/src/regulations/edition";
import { LOOKS, groupFindings } from "@/src/verdict/groupFindings";
import { bayDrawings } from "./bayDrawings";
import { findingParts } from "./findingParts";
import { heading, lines, paragraph, table } from "./parts";

const section = (t, title, parts) => [heading(title), ...(parts.length ? parts : [paragraph(t("common.none"))])];

const tableOf = (columns, rows) => (rows.length ? [table(columns, rows)] : []);

function reconciliationParts(t, plan) {
  const { unplaced, unplacedGeneral, duplicates, ghosts } = reconcile(plan);
  const row = (status) => (container) => [
    wordNumber(t, container),
    wordContents(t, container, entriesOf(plan, container.key)),
    joined(status, wordUnplaced(t, container) ?? wordPlace(t, container)),
  ];
  const rows = [
    ...unplaced.map(row()),
    ...duplicates.flatMap(({ containers }) => containers.map(row(t("list.duplicates")))),
    ...ghosts.map(row(t("list.ghosts"))),
  ];
  const general = unplacedGeneral.length ? [paragraph(`${t("list.unplacedGeneral")}: ${unplacedGeneral.length}`)] : [];
  return [
    ...tableOf(
      [
        [t("container.title"), 22],
        [t("container.entries"), 36],
        [t("container.slot"), 42],
      ],
      rows,
    ),
    ...general,
  ];
}

function dgListParts(t, plan) {
  const columns = [
    [t("container.title"), 16],
    [t("container.slot"), 11],
    ["UN", 10],
    [t("entry.name"), 28],
    [t("entry.class"), 10],
    ["PG", 5],
    ["SGG", 12],
    ["LQ/EQ", 8],
  ];
  const rows = dgListRows(plan, "all", "")
    .filter(({ entry }) => entry)
    .map(({ container, entry }) => [
      wordNumber(t, container),
      wordPlace(t, container),
      wordUnNo(entry.unNo),
      lines(nameOf(entry), entry.technicalName),
      wordHazards(entry),
      entry.packingGroup ?? "",
      wordSgg(t, entry.sgg),
      wordQuantity(entry),
    ]);
  return tableOf(columns, rows);
}

function docParts(t, { doc, vessel }) {
  if (!doc) return [paragraph(t("doc.notEntered"))];
  const rows = vessel.holds.map(({ holdNo }) => {
    const classes = doc.holds.find((hold) => hold.holdNo === holdNo)?.permittedClasses;
    return [t("plan.hold", { hold: holdNo }), classes ? classes.join(", ") || t("common.none") : t("doc.notEntered")];
  });
  return [
    paragraph(`${t("doc.validTo")}: ${doc.validTo}`),
    ...tableOf(
      [
        [t("vessel.holds"), 20],
        [t("doc.permitted"), 80],
      ],
      rows,
    ),
  ];
}

/** The one report behind both the PDF and the Word file. */
export function stowageReport(t, survey, now) {
  const { plan } = survey;
  const { counts } = groupFindings(survey);
  const dangerous = plan.containers.filter((container) => container.isDg).length;
  const totals = [
    [t("container.general"), plan.containers.length - dangerous],
    [t("import.dangerous"), dangerous],
    ...LOOKS.map((look) => [t(`findings.look.${look}`), counts[look]]),
    [t("home.reconciliation"), reconcile(plan).total],
  ];
  const drawings = bayDrawings(t, survey);
  return {
    title: wordVesselName(t, plan.vessel),
    subtitle: joined(t("report.title"), wordTime(now)),
    parts: [
      table(
        totals.map(([title]) => [title, 100 / totals.length]),
        [totals.map(([, count]) => String(count))],
      ),
      paragraph(t("report.notManifest")),
      paragraph(t("about.disclaimer")),
      ...LOOKS.flatMap((look) => section(t, t(`findings.look.${look}`), findingParts(t, survey, look))),
      ...section(t, t("home.reconciliation"), reconciliationParts(t, plan)),
      ...section(t, t("report.bays"), drawings.length ? [paragraph(t("report.legend")), ...drawings] : []),
      ...section(t, t("tab.DgList"), dgListParts(t, plan)),
      ...section(t, t("rule.doc"), docParts(t, plan)),
      ...section(
        t,
        t("about.title"),
        [t("about.edition", EDITION), t("about.basis"), t("about.readings")].map(paragraph),
      ),
    ],
  };
}
