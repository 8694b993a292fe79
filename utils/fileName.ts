import { headline } from "./text";

/** At three bytes a code unit, this stays well within a 255-byte name. */
const MAX_STEM = 60;

/** A name that is safe on every file system and in a file URI, made from a title. */
export function fileName(title: string, extension: string): string {
	const plain = title
		.replace(/^https?:\/\//i, "")
		.replace(
			/[^ -~\u00a0-\uffff]|[\\/:*?"<>|%#^`{}[\]\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g,
			" ",
		);
	const stem =
		headline(plain, MAX_STEM).replace(/^[. -]+|[. …]+$/g, "") || "code";
	const isDevice = /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i.test(stem);
	return `${isDevice ? "_" : ""}${stem}.${extension}`;
}
