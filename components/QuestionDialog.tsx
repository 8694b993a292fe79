import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useQuestion } from "@/stores/question";
import { Button } from "./ui/Button";
import { Dialog } from "./ui/Dialog";
import { Words } from "./ui/Words";

export function QuestionDialog(): ReactElement | null {
	const { t } = useTranslation();
	const question = useQuestion((state) => state.open);
	if (!question) return null;
	return (
		<Dialog
			title={question.title}
			cancel={t("common.cancel")}
			onCancel={() => question.answer(false)}
			action={
				<Button
					testID="confirm"
					kind={question.danger ? "danger" : "primary"}
					label={question.action}
					onPress={() => question.answer(true)}
				/>
			}
		>
			<Words>{question.body}</Words>
		</Dialog>
	);
}
