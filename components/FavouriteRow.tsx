import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionRow } from "./ui/ActionRow";

type Props = { value: boolean; onChange(favourite: boolean): void };

export function FavouriteRow({ value, onChange }: Props): ReactElement {
	const { t } = useTranslation();
	return (
		<ActionRow
			testID="favourite"
			role="checkbox"
			aria-checked={value}
			icon="Star"
			filled={value}
			label={t("common.favourite")}
			onPress={() => {
				onChange(!value);
				// A toggle may be pressed twice in a row.
				return false;
			}}
		/>
	);
}
