import { useEffect, useState } from "react";
import { files } from "@/services/files";
import { makePage, type WorkingCopy } from "@/services/pages";
import type { PageFilter } from "@/types";
import { FULL_FRAME } from "@/utils/geometry";

const PREVIEW_SIDE = 900;

/** The whole shot under a filter, small. The plain shot stands in until that is ready. */
export function useFilterPreview(
	source: WorkingCopy,
	filter: PageFilter,
): string {
	const [preview, setPreview] = useState<string | null>(null);

	useEffect(() => {
		if (filter === "original") return;
		let wanted = true;
		// A failure here shows again, with its message, when the page is kept.
		const page = makePage(source, FULL_FRAME, filter, PREVIEW_SIDE).catch(
			() => null,
		);
		page.then((made) => wanted && setPreview(made?.uri ?? null));
		return () => {
			wanted = false;
			setPreview(null);
			page.then((made) => made && files.discard(made.uri));
		};
	}, [source, filter]);

	return preview ?? source.uri;
}
