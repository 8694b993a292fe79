import { t } from "i18next";
import type { CodeDetails } from "@/codes/draft";
import { drawFigure, type Encoding } from "@/codes/draw";
import { figureToSvg } from "@/codes/figure";
import { sharing } from "@/services/sharing";
import { textFile } from "@/services/textFile";
import { ask } from "@/stores/question";
import { capturePng } from "@/stores/stage";
import { failingAs } from "@/utils/failure";
import { notify } from "./notify";

export const encodingOf = ({
	format,
	encodedValue,
	ecLevel,
}: CodeDetails): Encoding => ({
	format,
	value: encodedValue,
	ecLevel,
});

async function pngOf(code: CodeDetails): Promise<string> {
	const figure = await drawFigure(encodingOf(code));
	return failingAs("storage", () =>
		capturePng({ figure, colours: code, size: code.size }),
	);
}

export const sharePng = async (code: CodeDetails): Promise<void> =>
	sharing.shareFile(await pngOf(code), code.label, "png");

export async function shareSvg(code: CodeDetails): Promise<void> {
	const svg = figureToSvg(await drawFigure(encodingOf(code)), code, code.size);
	await sharing.shareFile(await textFile(svg, "svg"), code.label, "svg");
}

export async function savePhoto(code: CodeDetails): Promise<void> {
	if ((await sharing.saveToPhotos(await pngOf(code), code.label)) === "saved") {
		notify(t("code.photoSaved"));
		return;
	}
	const question = {
		title: t("code.photoDenied"),
		body: t("code.photoDeniedBody"),
		action: t("common.share"),
	};
	if (await ask(question)) await sharePng(code);
}
