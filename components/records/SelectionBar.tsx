import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { ButtonBar } from "@/components/ui/ButtonBar";
import { IconButton } from "@/components/ui/IconButton";
import { exportCsv, type HistoryRecord, valueIn } from "@/hooks/history";
import { attempt, notify } from "@/hooks/notify";
import { copyText } from "@/services/device";

type Props = {
	records: readonly HistoryRecord[];
	fileTitle: string;
	onDelete(): unknown;
};

/** What can be done with the selected rows. */
export function SelectionBar({
	records,
	fileTitle,
	onDelete,
}: Props): ReactElement {
	const { t } = useTranslation();

	const ifAny = (work: () => unknown) => (): unknown => {
		if (records.length > 0) return work();
		notify(t("history.selectFirst"), "error");
		return false;
	};

	async function copy(): Promise<void> {
		await copyText(records.map(valueIn).join("\n"));
		notify(t("common.copied"));
	}

	return (
		<ButtonBar
			main={
				<Button
					testID="export-csv"
					label={t("history.exportCsv")}
					onPress={ifAny(() => exportCsv(records, fileTitle))}
				/>
			}
		>
			<IconButton
				testID="delete-selected"
				disc
				icon="Trash"
				label={t("common.delete")}
				onPress={() => attempt(ifAny(onDelete))}
			/>
			<IconButton
				testID="copy-selected"
				disc
				icon="Copy"
				label={t("common.copy")}
				onPress={() => attempt(ifAny(copy))}
			/>
		</ButtonBar>
	);
}
