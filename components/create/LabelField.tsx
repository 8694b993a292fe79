import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { TextField } from "@/components/ui/TextField";
import { MAX_TITLE_LENGTH } from "@/constants/limits";
import type { DraftActions } from "@/hooks/useCodeDraft";

type Props = { value: string; actions: DraftActions };

export const LabelField = memo(function LabelField({
	value,
	actions,
}: Props): ReactElement {
	const { t } = useTranslation();
	return (
		<TextField
			testID="field-label"
			label={t("create.label")}
			placeholder={t("create.labelHint")}
			input="sentence"
			limit={MAX_TITLE_LENGTH}
			value={value}
			onChange={(label) => actions.changeEntry({ label })}
		/>
	);
});
