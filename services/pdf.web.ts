import { PAPER } from "@/utils/printHtml";
import { files } from "./files";
import type { MakePdf } from "./shapes";

export const makePdf: MakePdf = async (pages, title) => {
	const { PDFDocument } = await import("@cantoo/pdf-lib");
	const pdf = await PDFDocument.create();
	pdf.setTitle(title);
	for (const { uri, width, height } of pages) {
		const scale = PAPER.height / Math.max(width, height);
		const size = { width: width * scale, height: height * scale };
		const image = await pdf.embedJpg(await files.read(uri));
		pdf.addPage([size.width, size.height]).drawImage(image, size);
	}
	const bytes = await pdf.save();
	return files.temporary("pdf", (append) => append(bytes));
};
