import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Tap } from "./Tap";
import { Words } from "./Words";

type PillProps<T> = {
	value: T;
	label: string;
	testID: string;
	chosen: boolean;
	unavailable?: boolean;
	/** Read out after the label. */
	hint?: string;
	inTrack?: "radio" | "tab";
	onChoose(value: T): void;
};

function PlainPill<T>({
	value,
	label,
	testID,
	chosen,
	unavailable,
	hint,
	inTrack,
	onChoose,
}: PillProps<T>): ReactElement {
	return (
		<Tap
			testID={testID}
			role={inTrack ?? "radio"}
			aria-label={hint ? `${label}, ${hint}` : label}
			{...(inTrack === "tab"
				? { "aria-selected": chosen }
				: { "aria-checked": chosen })}
			unavailable={unavailable}
			onPress={() => onChoose(value)}
			style={[
				styles.pill,
				inTrack ? styles.segment : styles.chip,
				unavailable && styles.unavailable,
				chosen && styles.chosen,
			]}
		>
			<Words
				kind="label"
				tone={chosen || !(inTrack || unavailable) ? "text" : "hint"}
				style={[styles.label, unavailable && styles.struck]}
				maxFontSizeMultiplier={1.4}
			>
				{label}
			</Words>
		</Tap>
	);
}

export const Pill = memo(PlainPill) as typeof PlainPill;

type Props<T> = {
	label: string;
	values: readonly T[];
	chosen: NoInfer<T>;
	/** Each pill's test ID is this, a hyphen and its value. */
	id: string;
	role?: "radio" | "tab";
	labelOf(value: NoInfer<T>): string;
	hintOf?(value: NoInfer<T>): string;
	onChoose(value: NoInfer<T>): void;
};

/** A short choice, as pills in one track. */
export function Pills<T extends string | number>({
	label,
	values,
	chosen,
	id,
	role = "radio",
	labelOf,
	hintOf,
	onChoose,
}: Props<T>): ReactElement {
	return (
		<View
			role={role === "tab" ? "tablist" : "radiogroup"}
			aria-label={label}
			style={styles.track}
		>
			{values.map((value) => (
				<Pill
					key={value}
					value={value}
					label={labelOf(value)}
					hint={hintOf?.(value)}
					testID={`${id}-${value}`}
					chosen={value === chosen}
					inTrack={role}
					onChoose={onChoose}
				/>
			))}
		</View>
	);
}

const styles = StyleSheet.create(({ colour, space, radius }) => ({
	track: {
		flexDirection: "row",
		borderRadius: radius,
		backgroundColor: colour.divider,
	},
	pill: {
		alignItems: "center",
		justifyContent: "center",
		borderRadius: radius,
		borderWidth: 1,
		borderColor: "transparent",
	},
	segment: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.xs },
	chip: { flexGrow: 1, flexBasis: "30%", backgroundColor: colour.divider },
	chosen: { backgroundColor: colour.chosen, borderColor: colour.outline },
	unavailable: { backgroundColor: "transparent", borderColor: colour.divider },
	label: { textAlign: "center" },
	struck: { textDecorationLine: "line-through" },
}));
