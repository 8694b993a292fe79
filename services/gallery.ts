import { launchImageLibraryAsync } from "expo-image-picker";
import { MAX_MEGAPIXELS } from "@/constants/limits";
import type { Shot } from "@/types";
import { Failure } from "@/utils/failure";
import { files } from "./files";

/** A temporary copy of one picture from the gallery, or null on cancel. */
export async function pickImage(): Promise<Shot | null> {
	const { assets } = await launchImageLibraryAsync({
		mediaTypes: ["images"],
		quality: 1,
	}).catch((error: { code?: string }) => {
		throw new Failure(
			/permission/i.test(String(error.code)) ? "photosDenied" : "unreadable",
		);
	});
	const asset = assets?.[0];
	if (!asset) return null;
	const tooLarge = asset.width * asset.height > MAX_MEGAPIXELS * 1e6;
	if (tooLarge || asset.type === "video") {
		await files.discard(asset.uri);
		throw new Failure(tooLarge ? "imageTooLarge" : "unreadable");
	}
	return {
		uri: asset.uri,
		opaque: /jpe?g|hei[cf]/i.test(asset.mimeType ?? ""),
	};
}
