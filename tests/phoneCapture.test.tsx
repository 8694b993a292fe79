import { screen } from "@testing-library/react-native";
import { unzipSync } from "fflate";
import { cards } from "@/stores/cards";
import { documents, pages } from "@/stores/documents";
import { notes } from "@/stores/notes";
import { changeSettings } from "@/stores/settings";
import { disk, filesIn, leaveFile } from "./support/disk";
import { find, install, see, tap, type, until } from "./support/phone";
import {
	lastShared,
	scanner,
	sharing,
	takePicture,
	willRecognise,
	willScan,
} from "./support/standIns";
import { rasterise } from "./support/zxing";

const sheet = (width, height = 60) =>
	rasterise(
		`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"/>`,
		{ background: "#eee" },
	).asPng();

const leftovers = () =>
	[...disk.files.keys()].filter(
		(uri) => !/documents\/(images|exports)/.test(uri),
	);

async function keep(count) {
	for (let page = 1; page <= count; page++) {
		const button = await find("keep-page");
		await tap("keep-page");
		await until(() => expect(button).not.toBeOnTheScreen());
	}
}

async function capture(mode, images) {
	willScan(images);
	await tap(`mode-${mode}`, "shutter");
	await keep(images.length);
}

beforeEach(() => install());

test("scanned pages are reordered, saved, exported, read and deleted", async () => {
	await capture("document", [sheet(41), sheet(42), sheet(4000, 400)]);
	await tap("page-up-3", "page-up-2", "save-document", "export-pdf");
	await until(() => expect(sharing.shareAsync).toHaveBeenCalledTimes(1));
	expect(pages.all().map(({ width, index }) => [index, width])).toEqual([
		[0, 2000],
		[1, 41],
		[2, 42],
	]);
	const stored = pages
		.all()
		.map(({ imagePath }) =>
			disk.files.get(`file:///documents/images/${imagePath}`),
		);
	expect(lastShared().mimeType).toBe("application/pdf");
	expect(
		lastShared()
			.bytes.toString()
			.match(/(?<=base64,)[^"]+/g),
	).toEqual(stored.map((jpeg) => jpeg.toString("base64")));

	changeSettings({ docExport: "images" });
	await tap("share");
	await until(() => expect(sharing.shareAsync).toHaveBeenCalledTimes(2));
	expect(
		Object.values(unzipSync(new Uint8Array(lastShared().bytes))).map((jpeg) =>
			Buffer.from(jpeg),
		),
	).toEqual(stored);

	// The other two pages are blank, which iOS reports as an error.
	willRecognise([{ text: "Invoice 17" }]);
	await tap("run-ocr");
	await find("recognised-text");
	expect(documents.all()[0].ocrText).toBe("Invoice 17");

	await tap("back", "delete", "confirm");
	await until(() => expect([...disk.files.keys()]).toEqual([]));
	expect([...documents.all(), ...pages.all()]).toEqual([]);
});

test("the 51st page is refused, and the first 50 stay", async () => {
	willScan(Array.from({ length: 51 }, (_, at) => sheet(at + 1)));
	await tap("mode-document", "shutter");
	await see("A document holds at most 50 pages.");
	await keep(50);
	await tap("shutter", "save-document");
	await find("document-title");
	expect(scanner.scanDocument.mock.calls).toEqual([[{ maxNumDocuments: 50 }]]);
	expect(pages.all().map(({ width }) => width)).toEqual(
		Array.from({ length: 50 }, (_, at) => at + 1),
	);
	await until(() => expect(leftovers()).toEqual([]));
});

test("a plain shot stands in for a scanner that fails, and leaving asks first", async () => {
	scanner.scanDocument.mockRejectedValueOnce({ code: "document scan error" });
	takePicture.mockImplementationOnce(async () => ({
		uri: leaveFile("cache/Camera", sheet(80)),
	}));
	await tap("mode-document", "shutter");
	await find("camera");
	await tap("shutter", "filter-bw");
	await keep(1);
	await tap("back", "cancel");
	expect(await find("page-count")).toHaveTextContent("1 page");
	await tap("back", "confirm");
	await until(() => expect([...disk.files.keys()]).toEqual([]));
});

test("a document that cannot be saved can still be exported", async () => {
	await capture("document", [sheet(41), sheet(42)]);
	await find("save-document");
	disk.failAt = disk.changes + 2;
	await tap("save-document");
	await see("Not enough storage");
	expect(filesIn("documents/images")).toEqual([]);
	await tap("export-pdf");
	await until(() =>
		expect(lastShared().bytes.toString().match(/<img/g)).toHaveLength(2),
	);
});

test("a card's name is its tallest line, not its most tilted", async () => {
	const tilted = [
		{ x: 0, y: 60 },
		{ x: 400, y: 0 },
		{ x: 403, y: 20 },
		{ x: 3, y: 80 },
	];
	willRecognise([
		{
			text: "Books bound by hand",
			frame: { height: 80 },
			cornerPoints: tilted,
		},
		{ text: "Ada Quill", frame: { height: 40 } },
		{ text: "ada@example.com" },
	]);
	await capture("card", [sheet(90)]);
	expect(await find("card-fullName")).toHaveDisplayValue("Ada Quill");
	await tap("save-card", "row");
	await type("card-company", "Quill & Co");
	await tap("save-card");
	expect(cards.all()).toMatchObject([
		{ company: "Quill & Co", emails: ["ada@example.com"] },
	]);
	await tap("row", "delete", "confirm");
	await until(() => expect([...disk.files.keys()]).toEqual([]));
});

test("a blank page offers Retake, and text is saved as a note", async () => {
	await capture("text", [sheet(90)]);
	await see("No text found");
	willRecognise([{ text: "Shopping" }, { text: "Lemons" }]);
	willScan([sheet(90)]);
	await tap("retake", "shutter");
	await keep(1);
	await tap("save-note");
	await find("row");
	expect(notes.all()).toMatchObject([
		{ title: "Shopping", body: "Shopping\nLemons" },
	]);
	expect(filesIn("documents/images")).toHaveLength(1);
	expect(leftovers()).toEqual([]);
	expect(screen.queryByTestId("dialog")).toBeNull();
});
