import type { FileKind } from "@/constants/fileKinds";
import { failingAs } from "@/utils/failure";
import { files } from "./files";

/** A temporary file that holds the text in UTF-8. */
export const textFile = (text: string, kind: FileKind): Promise<string> =>
	failingAs("storage", () =>
		files.temporary(kind, (append) => append(new TextEncoder().encode(text))),
	);
