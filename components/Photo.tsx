import { Image } from "expo-image";
import type { ReactElement } from "react";
import { useImageUri } from "@/hooks/useImageUri";

type Props = {
	/** A temporary file's address, or a stored image's name. */
	uri?: string;
	name?: string;
	label: string;
};

const FILL = { width: "100%", height: "100%" } as const;

/** Fills its parent, uncropped. Never cached: a copy on disk would outlive its record. */
export function Photo({ uri, name, label }: Props): ReactElement {
	const stored = useImageUri(name);
	return (
		<Image
			source={uri ?? stored}
			accessible
			accessibilityLabel={label}
			contentFit="contain"
			cachePolicy="none"
			style={FILL}
		/>
	);
}
