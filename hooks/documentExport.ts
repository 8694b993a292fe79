import { t } from "i18next";
import { makePdf } from "@/services/pdf";
import { sharing } from "@/services/sharing";
import type { Picture, Settings } from "@/types";
import { Failure, failingAs } from "@/utils/failure";

export async function sharePages(
	pages: readonly Picture[],
	title: string,
	as: Settings["docExport"],
): Promise<void> {
	// A document has no pages only if their collection could not be read.
	if (pages.length === 0) throw new Failure("locked");
	const uri = await failingAs("storage", async () =>
		as === "pdf"
			? makePdf(pages, title)
			: (await import("@/services/zip")).makeZip(pages),
	);
	await sharing.shareFile(uri, title, as === "pdf" ? "pdf" : "zip");
}

export const pageCountText = (number: number): string =>
	number === 1 ? t("documents.onePage") : t("documents.pages", { number });
