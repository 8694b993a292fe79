import { JPEG_QUALITY, PAGE_SIDE } from "@/constants/limits";
import type { Corners, PageDraft, PageFilter, Picture, Shot } from "@/types";
import { failingAs } from "@/utils/failure";
import { isFullFrame } from "@/utils/geometry";
import { files } from "./files";
import { loadRaster } from "./skia";
import { upright } from "./upright";

/** Larger than a page, so that one cropped out of the picture keeps its detail. */
const WORKING_SIDE = 3000;

export type WorkingCopy = Picture & Shot;

/** The shot upright and at a size fit to work on. The shot itself is discarded. */
export async function workingCopy({ uri, opaque }: Shot): Promise<WorkingCopy> {
	try {
		return await failingAs("unreadable", () =>
			upright(uri, { side: WORKING_SIDE, quality: 0.95, opaque }),
		);
	} finally {
		await files.discard(uri);
	}
}

/** A finished page in a new temporary JPEG. */
export async function makePage(
	source: WorkingCopy,
	corners: Corners,
	filter: PageFilter,
	side = PAGE_SIDE,
): Promise<PageDraft> {
	if (source.opaque && filter === "original" && isFullFrame(corners)) {
		const { uri, width, height } = await failingAs("storage", () =>
			upright(source.uri, { side, quality: JPEG_QUALITY, opaque: true }),
		);
		return { uri, width, height, corners, filter };
	}
	const { flattenPage } = await loadRaster();
	const { jpeg, ...size } = flattenPage(
		await files.read(source.uri),
		corners,
		filter,
		side,
	);
	const uri = await failingAs("storage", () =>
		files.temporary("jpg", (append) => append(jpeg)),
	);
	return { uri, ...size, corners, filter };
}
