import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { storageFaults } from "@/stores/upkeep";
import { Dialog } from "./ui/Dialog";
import { Words } from "./ui/Words";

/** Tells, at each start, of stored data that could not be opened. */
export function StorageNotice(): ReactElement | null {
	const { t } = useTranslation();
	const [faults, setFaults] = useState(storageFaults);
	if (faults.length === 0) return null;
	return (
		<Dialog
			title={t("storage.title")}
			cancel={t("common.close")}
			onCancel={() => setFaults([])}
		>
			{faults.map(({ name, fault }) => (
				<Words key={name}>
					{t(`storage.${fault}`, { name: t(`storage.name.${name}`) })}
				</Words>
			))}
			<Words>{t("storage.kept")}</Words>
		</Dialog>
	);
}
