import { t } from "i18next";
import type { WebLink } from "@/codes/link";
import { openInBrowser, requireConnection } from "@/services/links";
import { sharing } from "@/services/sharing";
import { textFile } from "@/services/textFile";
import { ask } from "@/stores/question";

export async function openLink(
	{ href, host }: WebLink,
	confirm: boolean,
): Promise<boolean> {
	await requireConnection();
	const question = {
		title: t("result.openTitle"),
		body: host,
		action: t("result.open"),
	};
	if (confirm && !(await ask(question))) return false;
	await openInBrowser(href);
	return true;
}

export const shareVCard = async (vCard: string, name: string): Promise<void> =>
	sharing.shareFile(await textFile(vCard, "vcf"), name, "vcf");
