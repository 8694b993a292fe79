import { newId } from "@/services/device";
import { files } from "@/services/files";
import type { Page, PageDraft, Picture, ScannedDocument } from "@/types";
import { bestEffort, failingAs } from "@/utils/failure";
import { createCollection, isText, stamp } from "./collection";
import { deleteWithImages, imageName, saveWithImages } from "./images";

export const documents = createCollection<ScannedDocument>(
	"documents",
	({ id, createdAt, title, pageCount, ocrText }) =>
		[id, createdAt, title, ocrText ?? ""].every(isText) &&
		typeof pageCount === "number",
);

export const pages = createCollection<Page>(
	"pages",
	({ id, documentId, imagePath, index, width, height }) =>
		[id, documentId, imagePath].every(isText) &&
		[index, width, height].every(Number.isInteger),
);

export const pagesOf = (all: readonly Page[], documentId: string): Page[] =>
	all
		.filter((page) => page.documentId === documentId)
		.sort((a, b) => a.index - b.index);

export const picturesOf = (documentId: string): Promise<Picture[]> =>
	failingAs("unreadable", () =>
		Promise.all(
			pagesOf(pages.all(), documentId).map(
				async ({ imagePath, width, height }) => ({
					uri: await files.uriOf(imagePath),
					width,
					height,
				}),
			),
		),
	);

/** Files, then pages, then the document: it exists only once all of it does. */
export async function saveDocument(
	title: string,
	drafts: readonly PageDraft[],
): Promise<string> {
	const { id: documentId, createdAt } = stamp();
	const added = drafts.map(({ uri, ...rest }, index) => {
		const id = newId();
		const name = imageName(id);
		return {
			uri,
			name,
			page: { id, documentId, index, imagePath: name, ...rest },
		};
	});
	await saveWithImages(added, () => {
		const before = pages.all();
		pages.replace([...added.map(({ page }) => page), ...before]);
		try {
			documents.add({
				id: documentId,
				createdAt,
				updatedAt: createdAt,
				title,
				pageCount: drafts.length,
				ocrText: null,
			});
		} catch (error) {
			bestEffort(() => pages.replace(before));
			throw error;
		}
	});
	return documentId;
}

export const changeDocument = (
	id: string,
	change: Partial<Pick<ScannedDocument, "title" | "ocrText">>,
): void =>
	documents.update(id, { ...change, updatedAt: new Date().toISOString() });

export async function deleteDocument(id: string): Promise<void> {
	const own = pagesOf(pages.all(), id);
	documents.remove([id]);
	// The document is gone by now. Pages that cannot follow it are swept at the next start.
	await bestEffort(() =>
		deleteWithImages(
			own.map((page) => page.imagePath),
			() => pages.remove(own.map((page) => page.id)),
		),
	);
}
