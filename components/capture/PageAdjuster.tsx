import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Announced } from "@/components/ui/Announced";
import { Button } from "@/components/ui/Button";
import { ButtonBar } from "@/components/ui/ButtonBar";
import { Message } from "@/components/ui/Message";
import { Pills } from "@/components/ui/Pills";
import { useFilterPreview } from "@/hooks/useFilterPreview";
import { makePage, type WorkingCopy } from "@/services/pages";
import type { Corners, PageDraft, PageFilter } from "@/types";
import { FULL_FRAME, isPageShape } from "@/utils/geometry";
import { CornerEditor } from "./CornerEditor";

type Props = {
	source: WorkingCopy;
	filter: PageFilter;
	onFilter(filter: PageFilter): void;
	/** With the finished page, or without one if the shot is dropped. */
	onDone(page?: PageDraft): void;
};

const FILTERS: readonly PageFilter[] = ["original", "enhanced", "bw"];

export function PageAdjuster({
	source,
	filter,
	onFilter,
	onDone,
}: Props): ReactElement {
	const { t } = useTranslation();
	const [corners, setCorners] = useState(FULL_FRAME);
	const [crossed, setCrossed] = useState(false);
	const [keeping, setKeeping] = useState(false);
	const uri = useFilterPreview(source, filter);

	function move(moved: Corners): void {
		const fits = isPageShape(moved);
		setCrossed(!fits);
		if (fits) setCorners(moved);
	}

	async function keep(): Promise<void> {
		setKeeping(true);
		onDone(
			await makePage(source, corners, filter).finally(() => setKeeping(false)),
		);
	}

	return (
		<>
			<CornerEditor
				picture={{ ...source, uri }}
				corners={corners}
				onMove={move}
			/>
			<View style={styles.controls}>
				<Announced style={styles.message}>
					<Message
						kind={crossed ? "problem" : "note"}
						text={t(crossed ? "capture.crossed" : "capture.dragCorners")}
					/>
				</Announced>
				<Pills
					id="filter"
					label={t("capture.filter")}
					values={FILTERS}
					chosen={filter}
					labelOf={(each) => t(`filter.${each}`)}
					onChoose={onFilter}
				/>
			</View>
			<ButtonBar
				main={
					<Button
						testID="keep-page"
						label={t("capture.keepPage")}
						onPress={keep}
					/>
				}
			>
				<Button
					testID="retake"
					kind="plain"
					label={t("capture.retake")}
					disabled={keeping}
					onPress={() => onDone()}
				/>
			</ButtonBar>
		</>
	);
}

const styles = StyleSheet.create(({ space }) => ({
	controls: {
		gap: space.s,
		paddingHorizontal: space.l,
		paddingBottom: space.s,
	},
	message: { minHeight: 42 },
}));
