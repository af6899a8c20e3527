import { STAGES } from "@/src/checklist/checklist";
import { joined, wordTime } from "@/src/i18n/wordCargo";
import { heading, paragraph, table } from "./parts";

export const wordItem = (t, { stage, idx }) => `${stage}.${idx} ${t(`checklist.item.${stage}${idx}`)}`;

/** `photos` maps each photo's name to its data address. Every "no" is listed first. */
export function checklistReport(t, checklist, { vesselName, photos }) {
  const columns = [
    [t("checklist.check"), 50],
    [t("checklist.result"), 14],
    [t("common.note"), 36],
  ];
  const itemTable = (items) =>
    table(
      columns,
      items.map((item) => [wordItem(t, item), t(`checklist.answer.${item.answer}`), item.note]),
    );
  const failed = checklist.items.filter((item) => item.answer === "no");

  const stageParts = (stage) => {
    const items = checklist.items.filter((item) => item.stage === stage);
    const pictures = items.flatMap((item) =>
      item.photoUris.map((name) => ({ source: photos.get(name), caption: wordItem(t, item) })),
    );
    return [heading(t(`checklist.stage.${stage}`)), itemTable(items), { type: "photos", pictures }];
  };

  return {
    title: checklist.containerId.trim() || t("container.noNumber"),
    subtitle: joined(t("checklist.title"), wordTime(checklist.completedAt)),
    parts: [
      paragraph(joined(vesselName, checklist.inspector && `${t("checklist.inspector")}: ${checklist.inspector}`)),
      heading(t("checklist.failed")),
      failed.length ? itemTable(failed) : paragraph(t("common.none")),
      ...STAGES.flatMap(stageParts),
      paragraph(t("checklist.notCertificate")),
    ],
  };
}
