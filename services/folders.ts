import { Directory, File, Paths } from "expo-file-system";

/** Phones only. Made on each call, since the iOS container moves between launches. */
export const folders = {
	images: (): Directory => new Directory(Paths.document, "images"),
	exports: (): Directory => new Directory(Paths.document, "exports"),
	scratch: (): Directory => new Directory(Paths.cache, "scratch"),
};

/** A file in a folder that is created if it is missing. */
export function fileIn(folder: Directory, name: string): File {
	folder.create({ idempotent: true, intermediates: true });
	return new File(folder, name);
}
