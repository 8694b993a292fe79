import { assess } from "@/codes/assess";
import { draftOf } from "@/codes/draft";
import version1 from "./fixtures/version-1.json";
import { disk, filesIn, leaveFile, wipeDisk } from "./support/disk";

const NAMES = Object.keys(version1.values);
const IMAGES = "file:///documents/images";

function layVersion1() {
	wipeDisk();
	for (const name of NAMES)
		disk.values.set(name, JSON.stringify(version1.values[name]));
	disk.folders.add(IMAGES);
	for (const name of version1.images)
		disk.files.set(`${IMAGES}/${name}`, Buffer.from(name));
}

/** The stores as a new launch has them, after its sweep. */
async function launch() {
	disk.failAt = Number.POSITIVE_INFINITY;
	const app = {};
	jest.isolateModules(() => {
		for (const name of [
			"scans",
			"codes",
			"documents",
			"cards",
			"notes",
			"settings",
			"upkeep",
		]) {
			Object.assign(app, require(`@/stores/${name}`));
		}
	});
	await app.sweep();
	return app;
}

const recordsOf = (app) =>
	Object.fromEntries(NAMES.map((name) => [name, app[name].all()]));

beforeEach(layVersion1);

test("version 1 data opens whole, and its codes edit to the same values", async () => {
	const app = await launch();
	expect(app.storageFaults()).toEqual([]);
	for (const name of NAMES)
		expect(app[name].all()).toEqual(version1.values[name].records);
	for (const code of app.codes.all())
		expect(assess(draftOf(code)).encoding.value).toBe(code.encodedValue);
	expect(filesIn("documents/images")).toHaveLength(4);
});

const shot = () => leaveFile("cache/scratch", "picture");
const page = () => ({
	uri: shot(),
	width: 3,
	height: 4,
	filter: "original",
	corners: [],
});

const operations = {
	"add a scan": (app) => app.scans.add({ ...app.scans.all()[0], id: "new" }),
	"delete a scan": (app) => app.scans.remove(["scan-1"]),
	"save a code": (app) => app.saveCode({ ...app.codes.all()[1], id: "new" }),
	"edit a code": (app) =>
		app.saveCode({ ...app.codes.all()[1], label: "Shelf" }, "code-2"),
	"delete a code": (app) => app.codes.remove(["code-1"]),
	"save a document": (app) => app.saveDocument("New", [page(), page(), page()]),
	"rename a document": (app) =>
		app.changeDocument("document-1", { title: "Flat" }),
	"delete a document": (app) => app.deleteDocument("document-1"),
	"save a card": (app) => app.addCard(app.cards.all()[0], shot()),
	"edit a card": (app) => app.cards.update("card-1", { company: "" }),
	"delete a card": (app) => app.deleteCard(app.cards.all()[0]),
	"save a note": (app) => app.addNote("New", "New", shot()),
	"edit a note": (app) => app.notes.update("note-1", { body: "Limes" }),
	"delete a note": (app) => app.deleteNote(app.notes.all()[0]),
	"change a setting": (app) => app.changeSettings({ vibrate: true }),
};

describe.each([
	["once", false],
	["from then on", true],
])("each write fails in turn, %s", (_, staysFull) => {
	test.each(Object.keys(operations))("%s", async (name) => {
		for (let step = 0; ; step++) {
			layVersion1();
			const app = await launch();
			const before = recordsOf(app);
			Object.assign(disk, { changes: 0, failAt: step, staysFull });
			const error = await (async () =>
				void (await operations[name](app)))().catch((thrown) => thrown);
			const wasHit = disk.changes > step;

			const after = recordsOf(await launch());
			if (error) {
				expect(error.key).toBe("storage");
				expect(after).toEqual(before);
			} else expect(after).not.toEqual(before);
			const named = [...after.pages, ...after.cards, ...after.notes].flatMap(
				(record) => record.imagePath ?? record.sourceImagePath ?? [],
			);
			expect([...disk.files.keys()].sort()).toEqual(
				named.map((image) => `${IMAGES}/${image}`).sort(),
			);
			expect(after.pages).toHaveLength(
				after.documents.reduce((sum, { pageCount }) => sum + pageCount, 0),
			);
			if (wasHit) continue;
			expect(step).toBeGreaterThan(0);
			return;
		}
	});
});

describe.each([
	["damaged", '{"version":1,"records":[{"id":'],
	["damaged", '{"version":1,"records":[{"id":7}]}'],
	["damaged", '{"version":1,"records":[null]}'],
	["damaged", "[]"],
	["damaged", ""],
	["newer", '{"version":2,"items":{}}'],
])("%s data %j", (fault, text) => {
	test.each(NAMES)(
		"in %s is never overwritten, and the rest opens",
		async (name) => {
			disk.values.set(name, text);
			const app = await launch();
			expect(app.storageFaults()).toEqual([{ name, fault }]);
			expect(() => app[name].replace([])).toThrow("locked");
			expect(disk.values.get(name)).toBe(text);
			for (const other of NAMES.filter((each) => each !== name)) {
				expect(app[other].all()).toEqual(version1.values[other].records);
			}
			expect(filesIn("documents/images")).toHaveLength(4);
		},
	);
});

test("a file that would not fit is refused before it is written", async () => {
	const { Paths } = require("expo-file-system");
	jest.replaceProperty(Paths, "availableDiskSpace", 100);
	await expect(
		require("@/services/textFile").textFile("a,b", "csv"),
	).rejects.toMatchObject({ key: "storage" });
	expect(filesIn("cache")).toEqual([]);
	jest.restoreAllMocks();
});
