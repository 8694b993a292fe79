import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { PAPER, printHtml } from "@/utils/printHtml";
import type { MakePdf } from "./shapes";

export const makePdf: MakePdf = async (pages, title) => {
	// iOS prints only embedded images.
	const jpegs: string[] = [];
	for (const { uri } of pages) jpegs.push(await new File(uri).base64());
	return (await printToFileAsync({ html: printHtml(jpegs, title), ...PAPER }))
		.uri;
};
