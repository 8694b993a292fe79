import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { Button } from "@/components/ui/Button";
import { Empty } from "@/components/ui/Empty";
import { theme } from "@/constants/theme";
import type { Progress } from "@/hooks/useRecognition";

type Props = { progress: Progress; onRetake?(): void };

/** Stands in for recognised text while there is none: reading, failed, or nothing found. */
export function ReadingStatus({ progress, onRetake }: Props): ReactElement {
	const { t } = useTranslation();
	if (progress.state === "reading") {
		const { page, pages } = progress;
		const title =
			pages > 1 ? t("text.readingPage", { page, pages }) : t("text.reading");
		return (
			<Empty icon="ScanText" title={title}>
				<ActivityIndicator aria-label={title} color={theme.colour.text} />
			</Empty>
		);
	}
	const failed = progress.state === "failed";
	return (
		<Empty
			icon="ScanText"
			title={failed ? progress.reason : t("text.none")}
			body={failed ? undefined : t("text.noneBody")}
		>
			<Button testID="retake" label={t("capture.retake")} onPress={onRetake} />
		</Empty>
	);
}
