import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ask } from "@/stores/question";
import { ActionRow } from "./ui/ActionRow";

type Props = { name: string; onDelete(): unknown };

/** Deletes after a confirmation that names the thing. */
export function DeleteRow({ name, onDelete }: Props): ReactElement {
	const { t } = useTranslation();
	const label = t("common.delete");
	const question = {
		title: t("common.deleteTitle"),
		body: t("common.deleteBody", { name }),
		action: label,
		danger: true,
	};
	return (
		<ActionRow
			testID="delete"
			icon="Trash"
			danger
			label={label}
			onPress={async () => (await ask(question)) && onDelete()}
		/>
	);
}
