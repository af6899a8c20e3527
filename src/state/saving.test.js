import { readFileSync } from "node:fs";
import { expect, test, vi } from "vitest";
import { newChecklist } from "@/src/checklist/checklist";
import { groupFindings } from "@/src/verdict/groupFindings";
import { SAMPLE, importText } from "@/test/baplie";
import { memoryFiles } from "@/test/memoryFiles";
import { createState } from "./createState";

async function start(files) {
  const app = createState({ files });
  await app.load();
  await app.saveQueue.flush();
  return app;
}

const restart = (files) => start(memoryFiles(Object.fromEntries(files.disk)));
const opened = (app) => app.fleet.store.getState();
const nameIn = (app) => opened(app).plan.vessel.name;
const edit = (app, name) => app.fleet.edit((plan) => ({ ...plan, vessel: { ...plan.vessel, name } }));

function rename(app, name) {
  edit(app, name);
  return app.saveQueue.flush();
}

/** Two stored vessels. The active one, v2, was saved as BALTIC TERN and then as SECOND. */
async function stored() {
  const files = memoryFiles();
  const app = await start(files);
  for (const id of ["v1", "v2"]) app.fleet.add(importText(SAMPLE, { id }));
  await app.saveQueue.flush();
  await rename(app, "SECOND");
  return { files, app };
}

test("a plan comes back whole, and start-up reads no other vessel's cargo", async () => {
  const { files, app } = await stored();
  files.reads.length = 0;
  const again = await start(files);
  expect(opened(again).plan).toEqual(opened(app).plan);
  expect(again.fleet.index.get().vessels).toHaveLength(2);
  expect(files.reads.filter((name) => name.includes("v1"))).toEqual([]);
});

test.each([
  [0, "SECOND", true],
  [1, "THIRD", false],
  [2, "THIRD", false],
  [3, "THIRD", false],
  [4, "THIRD", false],
])("a stop after %i steps of a save opens %s", async (steps, name, lost) => {
  const { files, app } = await stored();
  files.failAfter(steps);
  await rename(app, "THIRD");
  expect(opened(await restart(files))).toMatchObject({ plan: { vessel: { name } }, lost });
});

test.each([0, 1, 2, 3])(
  "a disk that fills after %i steps is reported, and the edit is saved once there is room",
  async (steps) => {
    const { files, app } = await stored();
    files.failAfter(steps);
    await rename(app, "THIRD");
    await rename(app, "FOURTH");
    expect(app.saveQueue.store.getState().error.message).toMatch(/No space/);
    expect(nameIn(await restart(files))).toBe("SECOND");
    files.failAfter(Infinity);
    await app.saveQueue.flush();
    expect([app.saveQueue.store.getState().error, nameIn(await restart(files))]).toEqual([null, "FOURTH"]);
  },
);

test("any text is stored as ASCII, and comes back the same", async () => {
  const { files, app } = await stored();
  await rename(app, "SØSTJERNE 海 🚢");
  expect(files.disk.get("vessel-v2.json")).not.toMatch(/[^ -~]/);
  expect(nameIn(await restart(files))).toBe("SØSTJERNE 海 🚢");
});

test("an unsaved edit survives a change of vessel", async () => {
  const { files, app } = await stored();
  files.failAfter(0);
  await rename(app, "THIRD");
  await app.fleet.open("v1");
  await app.fleet.open("v2");
  expect(nameIn(app)).toBe("THIRD");
});

test.each(["{broken", "", "null", '{"format":1,"data":{"vessel":{}}}'])(
  "the damaged file %j is set aside, and the copy before it opens",
  async (text) => {
    const { files } = await stored();
    files.disk.set("vessel-v2.json", text);
    const app = await start(files);
    expect(opened(app)).toMatchObject({ plan: { vessel: { name: "BALTIC TERN" } }, lost: true });
    await rename(app, "A");
    await rename(app, "B");
    expect([...files.disk.values()]).toContain(text);
  },
);

test.each([
  ["damagedFile", "{", "{"],
  ["newerFormat", '{"format":2,"data":{}}', undefined],
])("%s is an error, not an empty ship: the files stay, and the other vessel opens", async (code, current, old) => {
  const { files } = await stored();
  files.disk.set("vessel-v2.json", current);
  if (old) files.disk.set("vessel-v2.old", old);
  const ofVessel = () => [...files.disk].filter(([name]) => name.includes("v2"));
  const before = ofVessel();
  const app = await start(files);
  expect(opened(app)).toMatchObject({ plan: null, problem: { code } });
  await app.fleet.open("v1");
  await rename(app, "OTHER");
  expect([nameIn(app), ofVessel()]).toEqual(["OTHER", before]);
});

test("a document that cannot be read is never overwritten", async () => {
  const files = memoryFiles({ "rules.json": '{"format":2}' });
  const app = await start(files);
  app.companyRules.set([{ id: "r", scope: { class: "3" }, minLevel: 2 }]);
  await app.saveQueue.flush();
  expect([app.companyRules.store.getState().problem.code, files.disk.get("rules.json")]).toEqual([
    "newerFormat",
    '{"format":2}',
  ]);
});

test("a failed read is an error", async () => {
  const { files } = await stored();
  const app = await start({
    ...files,
    read: (name) => (name.includes("v2") ? Promise.reject(new Error("I/O")) : files.read(name)),
  });
  expect(opened(app).problem.code).toBe("readFailed");
});

test("a lost list of vessels is rebuilt from their files", async () => {
  const { files } = await stored();
  for (const copy of ["json", "old"]) files.disk.delete(`fleet.${copy}`);
  expect(
    (await start(files)).fleet.index
      .get()
      .vessels.map(({ name }) => name)
      .sort(),
  ).toEqual(["BALTIC TERN", "SECOND"]);
});

test("quick edits and undos are saved in order", async () => {
  const { files, app } = await stored();
  const saves = ["A", "B", "C"].map((name) => rename(app, name));
  await Promise.resolve();
  app.fleet.undo();
  await Promise.all([...saves, app.saveQueue.flush()]);
  expect(nameIn(await restart(files))).toBe("B");
});

test("nothing is written during a drag", async () => {
  const { files, app } = await stored();
  vi.useFakeTimers();
  edit(app, "HELD");
  const savedAfter = async (hold) => {
    app.saveQueue.hold(hold);
    await vi.advanceTimersByTimeAsync(1000);
    return files.disk.get("vessel-v2.json").includes("HELD");
  };
  expect([await savedAfter(true), await savedAfter(false)]).toEqual([false, true]);
  vi.useRealTimers();
});

test("deleting a vessel takes its checklists and photos, and nothing else", async () => {
  const { files, app } = await stored();
  const withPhoto = (vesselId) => {
    const checklist = newChecklist({ id: vesselId, vesselId });
    checklist.items[0].photoUris.push(`photo-${vesselId}.jpg`);
    files.disk.set(`photo-${vesselId}.jpg`, "AAAA");
    return checklist;
  };
  app.checklists.set(["v1", "v2"].map(withPhoto));
  await app.deleteVessel("v2");
  await app.saveQueue.flush();
  expect([...files.disk.keys()].filter((name) => /v\d/.test(name)).sort()).toEqual(["photo-v1.jpg", "vessel-v1.json"]);
  expect([app.checklists.get().map(({ id }) => id), opened(app).plan.vessel.id]).toEqual([["v1"], "v1"]);
});

test("files in format 1 open whole", async () => {
  const documents = JSON.parse(readFileSync("test/fixtures/format-1.json", "utf8"));
  const app = await start(
    memoryFiles(
      Object.fromEntries(Object.entries(documents).map(([name, content]) => [name, JSON.stringify(content)])),
    ),
  );
  const { plan } = opened(app);
  expect(plan).toEqual(documents[`vessel-${plan.vessel.id}.json`].data);
  expect(groupFindings(app.verdicts.surveyOf(plan, app.companyRules.get(), "2027-01-07")).counts).toEqual({
    red: 1,
    company: 1,
    amber: 0,
    checked: 2,
  });
  expect([
    app.purchases.getEntitlement().pro,
    app.settings.get().theme,
    app.checklists.get()[0].items[0].answer,
  ]).toEqual([true, "night", "no"]);
});
