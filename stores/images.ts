/** The order of writes that keeps a record from ever naming a missing file. */
import { files } from "@/services/files";
import { bestEffort, failingAs } from "@/utils/failure";

export const imageName = (id: string): string => `${id}.jpg`;

async function removeImages(names: readonly (string | null)[]): Promise<void> {
	for (const name of names)
		if (name) await bestEffort(() => files.remove(name));
}

/** Keeps the files, then writes the records. If either fails, the files go again. */
export async function saveWithImages(
	images: readonly { uri: string; name: string }[],
	writeRecords: () => void,
): Promise<void> {
	try {
		for (const { uri, name } of images)
			await failingAs("storage", () => files.keep(uri, name));
		writeRecords();
	} catch (error) {
		await removeImages(images.map(({ name }) => name));
		throw error;
	}
}

/** Removes the records, then their files and any exported copies. */
export async function deleteWithImages(
	names: readonly (string | null)[],
	removeRecords: () => void,
): Promise<void> {
	removeRecords();
	await removeImages(names);
	await files.clearExports();
}
