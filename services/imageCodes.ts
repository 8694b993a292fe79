import { scanFromURLAsync } from "expo-camera";
import { CAMERA_TYPES, type Sighting, toSighting } from "@/codes/sighting";
import type { Shot } from "@/types";
import { failingAs } from "@/utils/failure";
import { files } from "./files";
import { decodePicture } from "./secondDecoder";
import { system } from "./system";
import { upright } from "./upright";

/** Per-pixel work is slow on Hermes, so the second decoder sees no more than this. */
const DECODE_SIDE = 2100;

/** The first code in a picture, or null. Throws if the file is no readable picture. */
export async function findCode({
	uri,
	opaque,
}: Shot): Promise<Sighting | null> {
	await system.prepareDecoder();
	// It reads only QR on iOS, and rejects on Android without the Play Store.
	const results = await scanFromURLAsync(uri, CAMERA_TYPES).catch(() => []);
	const sighting = results.map(toSighting).find(Boolean);
	if (sighting) return sighting;

	const picture = await failingAs("unreadable", () =>
		upright(uri, { side: DECODE_SIDE, quality: 0.95, opaque }),
	);
	return decodePicture(picture).finally(() => files.discard(picture.uri));
}
