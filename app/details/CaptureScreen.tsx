import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import type { StackProps } from "@/app/routes";
import { useLeaveGuard } from "@/app/useLeaveGuard";
import { PageAdjuster } from "@/components/capture/PageAdjuster";
import { Shooter } from "@/components/capture/Shooter";
import { Button } from "@/components/ui/Button";
import { Empty } from "@/components/ui/Empty";
import { Screen } from "@/components/ui/Screen";
import { Words } from "@/components/ui/Words";
import { MAX_PAGES } from "@/constants/limits";
import { pageCountText, sharePages } from "@/hooks/documentExport";
import { useCapture } from "@/hooks/useCapture";
import { scanPages } from "@/services/pageScanner";
import { saveDocument } from "@/stores/documents";
import type { PageDraft, PageFilter } from "@/types";

export function CaptureScreen({
	navigation,
	route,
}: StackProps<"capture">): ReactElement {
	const { t, i18n } = useTranslation();
	const { mode } = route.params;
	const capture = useCapture(mode === "document" ? MAX_PAGES : 1);
	const { pages, current, waiting } = capture;
	const [plain, setPlain] = useState(scanPages === null);
	const [filter, setFilter] = useState<PageFilter>("original");
	const [unsaved, setUnsaved] = useState(false);
	const leave = useLeaveGuard(pages.length + waiting > 0);

	const title = (): string =>
		t("documents.defaultTitle", {
			time: new Intl.DateTimeFormat(i18n.language, {
				year: "numeric",
				month: "short",
				day: "numeric",
				hour: "numeric",
				minute: "2-digit",
			}).format(new Date()),
		});

	function settle(page?: PageDraft): void {
		if (page && mode !== "document")
			leave(() => navigation.replace(mode, { uri: page.uri }));
		else capture.settle(page);
	}

	async function save(): Promise<void> {
		try {
			const id = await saveDocument(title(), pages);
			leave(() => navigation.replace("document", { id }));
		} catch (error) {
			setUnsaved(true);
			throw error;
		}
	}

	return (
		<Screen
			title={t(`mode.${mode}`)}
			onBack={navigation.goBack}
			tools={
				pages.length > 0 && (
					<Words testID="page-count" tone="hint" aria-live="polite">
						{pageCountText(pages.length)}
					</Words>
				)
			}
		>
			{current && (
				<PageAdjuster
					key={current.uri}
					source={current}
					filter={filter}
					onFilter={setFilter}
					onDone={settle}
				/>
			)}
			{!current && waiting > 0 && (
				<Empty icon="Image" title={t("capture.opening")} />
			)}
			{waiting === 0 && (
				<Shooter
					capture={capture}
					plain={plain}
					onScannerFailed={() => setPlain(true)}
				>
					{pages.length > 0 && unsaved && (
						<Button
							testID="export-pdf"
							kind="plain"
							label={t("documents.exportPdf")}
							onPress={() => sharePages(pages, title(), "pdf")}
						/>
					)}
					{pages.length > 0 && (
						<Button
							testID="save-document"
							label={t("common.save")}
							onPress={save}
						/>
					)}
				</Shooter>
			)}
		</Screen>
	);
}
