import { File } from "expo-file-system";
import { Asset, requestPermissionsAsync } from "expo-media-library";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import { FILE_KINDS, type FileKind } from "@/constants/fileKinds";
import { failingAs } from "@/utils/failure";
import { fileName } from "@/utils/fileName";
import { foldForSearch } from "@/utils/text";
import { files } from "./files";
import { fileIn, folders } from "./folders";
import type { Sharing } from "./shapes";

/** Moves a temporary file among the exports, under a name made from the title. */
async function named(
	uri: string,
	title: string,
	kind: FileKind,
): Promise<string> {
	try {
		return await failingAs("storage", async () => {
			const target = fileIn(folders.exports(), fileName(title, kind));
			await new File(uri).move(target, { overwrite: true });
			return target.uri;
		});
	} finally {
		await files.discard(uri);
	}
}

export const sharing: Sharing = {
	// The file stays afterwards: on Android the other app reads it once the sheet has closed.
	shareFile: async (uri, title, kind) =>
		shareAsync(await named(uri, title, kind), FILE_KINDS[kind]),
	async saveToPhotos(uri, title) {
		// Android finds a picture's type from its name, and only if the name is this plain.
		const plain = foldForSearch(fileName(title, "png").slice(0, -4)).replace(
			/[^a-z0-9.]+/g,
			"-",
		);
		const image = await named(uri, plain, "png");
		try {
			const { granted } = await requestPermissionsAsync(true, []);
			if (!granted) return "denied";
			await failingAs("storage", () => Asset.create(image));
			return "saved";
		} finally {
			await files.discard(image);
		}
	},
	async shareText(message) {
		await Share.share({ message });
	},
};
