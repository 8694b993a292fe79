import type { TextNote } from "@/types";
import { createCollection, isText, stamp } from "./collection";
import { deleteWithImages, imageName, saveWithImages } from "./images";

export const notes = createCollection<TextNote>("notes", (note) =>
	[
		note.id,
		note.createdAt,
		note.title,
		note.body,
		note.sourceImagePath ?? "",
	].every(isText),
);

export function addNote(
	title: string,
	body: string,
	uri?: string,
): Promise<void> {
	const fresh = stamp();
	const images = uri ? [{ uri, name: imageName(fresh.id) }] : [];
	return saveWithImages(images, () =>
		notes.add({
			...fresh,
			title,
			body,
			sourceImagePath: images[0]?.name ?? null,
		}),
	);
}

export const deleteNote = ({ id, sourceImagePath }: TextNote): Promise<void> =>
	deleteWithImages([sourceImagePath], () => notes.remove([id]));
