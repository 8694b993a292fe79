import { useEffect, useState } from "react";
import { files } from "@/services/files";

/** The address of a stored image, once it is known. */
export function useImageUri(name: string | undefined): string | undefined {
	const [found, setFound] = useState<{ name: string; uri: string }>();
	useEffect(() => {
		if (!name) return;
		files.uriOf(name).then(
			(uri) => setFound({ name, uri }),
			() => setFound(undefined),
		);
	}, [name]);
	return found?.name === name ? found?.uri : undefined;
}
