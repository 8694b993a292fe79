import { useEffect } from "react";
import { files } from "@/services/files";

/** Discards the temporary file when the screen goes. */
export function useTemporaryFile(uri: string | undefined): void {
	useEffect(
		() => () => {
			if (uri) files.discard(uri);
		},
		[uri],
	);
}
