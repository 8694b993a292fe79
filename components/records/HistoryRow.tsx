import {
	memo,
	type ReactElement,
	useLayoutEffect,
	useRef,
	useState,
} from "react";
import { useTranslation } from "react-i18next";
import Swipeable, {
	type SwipeableMethods,
} from "react-native-gesture-handler/ReanimatedSwipeable";
import { StyleSheet } from "react-native-unistyles";
import { contents } from "@/codes/content";
import { symbologies } from "@/codes/symbologies";
import { Icon } from "@/components/ui/Icon";
import { Tap } from "@/components/ui/Tap";
import { Words } from "@/components/ui/Words";
import { type HistoryRecord, nameOf } from "@/hooks/history";
import { RecordRow } from "./RecordRow";

type Props = {
	record: HistoryRecord;
	/** Undefined outside multi-select. */
	selected?: boolean;
	onPress(record: HistoryRecord): void;
	onDelete(record: HistoryRecord): void;
};

export const HistoryRow = memo(function HistoryRow({
	record,
	selected,
	onPress,
	onDelete,
}: Props): ReactElement {
	const { t } = useTranslation();
	const swipeable = useRef<SwipeableMethods>(null);
	const [swipedId, setSwipedId] = useState<string | null>(null);
	const swiped = swipedId === record.id && selected === undefined;

	// The list reuses this row for other records, which must not inherit an open swipe.
	useLayoutEffect(() => {
		if (swipedId === null || swiped) return;
		swipeable.current?.reset();
		setSwipedId(null);
	}, [swipedId, swiped]);

	const row = {
		title: nameOf(record),
		createdAt: record.createdAt,
		detail: symbologies[record.format].label,
		starred: record.favourite,
	};

	if (selected !== undefined) {
		return (
			<RecordRow
				{...row}
				icon={selected ? "CircleCheck" : "Circle"}
				role="checkbox"
				aria-checked={selected}
				onPress={() => onPress(record)}
			/>
		);
	}
	return (
		<Swipeable
			ref={swipeable}
			overshootRight={false}
			onSwipeableOpenStartDrag={() => setSwipedId(record.id)}
			onSwipeableClose={() => setSwipedId(null)}
			renderRightActions={() => (
				// Out of reach of keyboards and screen readers while it is covered.
				<Tap
					testID={swiped ? "swipe-delete" : undefined}
					aria-label={t("common.delete")}
					aria-hidden={!swiped}
					tabIndex={swiped ? 0 : -1}
					onPress={() => onDelete(record)}
					style={styles.remove}
				>
					<Icon name="Trash" size={18} />
					<Words kind="small">{t("common.delete")}</Words>
				</Tap>
			)}
		>
			<RecordRow
				{...row}
				icon={contents[record.contentType].icon}
				accessibilityActions={[{ name: "delete", label: t("common.delete") }]}
				onAccessibilityAction={({ nativeEvent }) =>
					nativeEvent.actionName === "delete" && onDelete(record)
				}
				// With a mouse, a swipe also ends in a press.
				onPress={() => swiped || onPress(record)}
			/>
		</Swipeable>
	);
});

const styles = StyleSheet.create(({ colour }) => ({
	remove: {
		width: 96,
		alignItems: "center",
		justifyContent: "center",
		backgroundColor: colour.danger,
	},
}));
