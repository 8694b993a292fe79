import { files } from "@/services/files";
import { bestEffort } from "@/utils/failure";
import { cards } from "./cards";
import { codes } from "./codes";
import type { CollectionName } from "./collection";
import { documents, pages } from "./documents";
import { notes } from "./notes";
import { scans } from "./scans";
import { settings } from "./settings";

export type Fault = { name: CollectionName; fault: "damaged" | "newer" };

/** The collections that could not be opened. */
export const storageFaults = (): Fault[] =>
	[scans, codes, documents, pages, cards, notes, settings].flatMap(
		({ name, useStore }) => {
			const { fault } = useStore.getState();
			return fault ? [{ name, fault }] : [];
		},
	);

/** At start: removes what an interrupted save or delete, or the last run, left behind. */
export async function sweep(): Promise<void> {
	await files.clearTemporary();
	await files.clearExports();
	// A collection that cannot be read may name any of the files.
	if (
		[documents, pages, cards, notes].some(
			({ useStore }) => useStore.getState().fault,
		)
	)
		return;
	await bestEffort(async () => {
		const present = await files.list();
		const documentIds = new Set(documents.all().map(({ id }) => id));
		const orphans = pages
			.all()
			.filter((page) => !documentIds.has(page.documentId));
		if (orphans.length > 0) pages.remove(orphans.map(({ id }) => id));
		const named = new Set([
			...pages.all().map((page) => page.imagePath),
			...cards.all().map((card) => card.imagePath),
			...notes.all().map((note) => note.sourceImagePath),
		]);
		for (const name of present) if (!named.has(name)) await files.remove(name);
	});
}
