import { createStore, del, get, keys, set } from "idb-keyval";
import { FILE_KINDS } from "@/constants/fileKinds";
import type { Files } from "./shapes";

const images = createStore("files", "images");
const urls = new Map<string, string>();

const blobAt = async (uri: string): Promise<Blob> => (await fetch(uri)).blob();

export const files: Files = {
	keep: async (uri, name) => set(name, await blobAt(uri), images),
	async uriOf(name) {
		const known = urls.get(name);
		if (known) return known;
		const blob = await get<Blob>(name, images);
		if (!blob) throw new Error("Missing image");
		const url = URL.createObjectURL(blob);
		urls.set(name, url);
		return url;
	},
	async remove(name) {
		await del(name, images);
		URL.revokeObjectURL(urls.get(name) ?? "");
		urls.delete(name);
	},
	list: () => keys<string>(images),
	read: async (uri) => new Uint8Array(await (await blobAt(uri)).arrayBuffer()),
	async temporary(kind, produce) {
		const parts: Blob[] = [];
		await produce((chunk) =>
			parts.push(new Blob([chunk as Uint8Array<ArrayBuffer>])),
		);
		return URL.createObjectURL(
			new Blob(parts, { type: FILE_KINDS[kind].mimeType }),
		);
	},
	discard: async (uri) => URL.revokeObjectURL(uri),
	// Downloads belong to the user, and temporary files end with the page.
	async clearExports() {},
	async clearTemporary() {},
};
