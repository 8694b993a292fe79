import { Directory, File, Paths } from "expo-file-system";
import { bestEffort, Failure } from "@/utils/failure";
import { newId } from "./device";
import { fileIn, folders } from "./folders";
import type { Files } from "./shapes";

/** Where the picker, camera, manipulator, printer and Android's scanner leave copies. */
const LIBRARY_CACHES = [
	"ImagePicker",
	"Camera",
	"ImageManipulator",
	"Print",
	"mlkit_docscan_ui_client",
];

const SPARE_BYTES = 64 * 1024;

function removeIfThere(entry: File | Directory): void {
	if (entry.exists) entry.delete();
}

export const files: Files = {
	keep: (uri, name) => new File(uri).copy(fileIn(folders.images(), name)),
	uriOf: async (name) => new File(folders.images(), name).uri,
	remove: async (name) => removeIfThere(new File(folders.images(), name)),
	async list() {
		const folder = folders.images();
		return folder.exists ? folder.list().map((entry) => entry.name) : [];
	},
	read: (uri) => new File(uri).bytes(),
	async temporary(kind, produce) {
		const file = fileIn(folders.scratch(), `${newId()}.${kind}`);
		try {
			let size = 0;
			await produce((chunk) => {
				// On a full disk an append crashes iOS, and Android writes only a part.
				if (Paths.availableDiskSpace < chunk.length + SPARE_BYTES)
					throw new Failure("storage");
				file.write(chunk, { append: size > 0 });
				size += chunk.length;
			});
			if (file.size !== size) throw new Failure("storage");
			return file.uri;
		} catch (error) {
			await files.discard(file.uri);
			throw error;
		}
	},
	discard: (uri) =>
		bestEffort(() => {
			// A content:// address would be the user's own picture, not our copy.
			if (uri.startsWith("file:")) removeIfThere(new File(uri));
		}),
	clearExports: () => bestEffort(() => removeIfThere(folders.exports())),
	clearTemporary: () =>
		bestEffort(() => {
			removeIfThere(folders.scratch());
			for (const name of LIBRARY_CACHES)
				removeIfThere(new Directory(Paths.cache, name));
			// On iOS the scanner writes among the documents.
			for (const entry of Paths.document.list()) {
				if (entry.name.startsWith("DOCUMENT_SCAN_")) entry.delete();
			}
		}),
};
