import type { FileKind } from "@/constants/fileKinds";
import { fileName } from "@/utils/fileName";
import { files } from "./files";
import type { Sharing } from "./shapes";
import { textFile } from "./textFile";

/** Time for the browser to start reading a download before its address is withdrawn. */
const DOWNLOAD_GRACE_MS = 10_000;

async function download(
	uri: string,
	title: string,
	kind: FileKind,
): Promise<void> {
	const link = document.createElement("a");
	link.href = uri;
	link.download = fileName(title, kind);
	link.click();
	setTimeout(() => files.discard(uri), DOWNLOAD_GRACE_MS);
}

export const sharing: Sharing = {
	shareFile: download,
	async saveToPhotos(uri, title) {
		await download(uri, title, "png");
		return "saved";
	},
	shareText: async (text, title) =>
		download(await textFile(text, "txt"), title, "txt"),
};
