import { Zip, ZipPassThrough } from "fflate";
import type { Picture } from "@/types";
import { files } from "./files";

/** A temporary ZIP of the pages, written one at a time. JPEGs gain nothing from deflate. */
export const makeZip = (pages: readonly Picture[]): Promise<string> =>
	files.temporary("zip", async (append) => {
		const zip = new Zip((error, chunk) => {
			if (error) throw error;
			append(chunk);
		});
		for (const [index, { uri }] of pages.entries()) {
			const entry = new ZipPassThrough(
				`page-${String(index + 1).padStart(2, "0")}.jpg`,
			);
			zip.add(entry);
			entry.push(await files.read(uri), true);
		}
		zip.end();
	});
