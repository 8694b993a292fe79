import { Fragment, type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { type TextInput, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { FieldSpec, Fields, FieldValue } from "@/codes/content/shape";
import { Icon } from "./ui/Icon";
import { IconButton } from "./ui/IconButton";
import type { MessageProps } from "./ui/Message";
import { Pills } from "./ui/Pills";
import { Tap } from "./ui/Tap";
import { TextField } from "./ui/TextField";
import { Toggle } from "./ui/Toggle";
import { Words } from "./ui/Words";

type Props = {
	specs: readonly FieldSpec[];
	values: Fields;
	/** Test IDs are this, a hyphen and the field's name. */
	id: string;
	/** Under the field, in a form that has only one. */
	footnote?: ReactNode;
	messageFor?(name: string, row: number): MessageProps | undefined;
	onInput?(name: string, row: number, input: TextInput | null): void;
	onChange(name: string, value: FieldValue): void;
};

/** Three lines of text beside a fix button. */
export const ROOM_FOR_FIX = 64;

/** Draws any form from its list of fields. */
export function ContentFields({
	specs,
	values,
	id,
	footnote,
	messageFor,
	onInput,
	onChange,
}: Props): ReactElement {
	const { t } = useTranslation();
	/** The list that last gained a row, which takes the focus as it appears. */
	const [grown, setGrown] = useState<string>();

	function draw({
		name,
		label: labelKey,
		input = "exact",
		choices,
		example,
	}: FieldSpec): ReactNode {
		const value = values[name] ?? "";
		const label = t(`field.${labelKey}`);
		const testID = `${id}-${name}`;

		if (typeof value === "boolean") {
			return (
				<View style={styles.spaced}>
					<Toggle
						testID={testID}
						label={label}
						value={value}
						onChange={(on) => onChange(name, on)}
					/>
				</View>
			);
		}
		if (choices) {
			return (
				<View style={styles.spaced}>
					<Words kind="label">{label}</Words>
					<Pills
						id={name}
						label={label}
						values={choices}
						chosen={value as (typeof choices)[number]}
						labelOf={(choice) => t(`choice.${choice}`)}
						onChoose={(choice) => onChange(name, choice)}
					/>
				</View>
			);
		}

		const isList = Array.isArray(value);
		const rows = isList && value.length === 0 ? [""] : [value].flat();
		// A list's rows carry no fix. Of the others, only these can.
		const mayFix =
			specs.length === 1 || (!isList && (input === "phone" || input === "url"));
		return (
			<>
				{rows.map((text, row) => (
					<TextField
						// biome-ignore lint/suspicious/noArrayIndexKey: a row has no identity but its place
						key={row}
						ref={(element) => onInput?.(name, row, element)}
						testID={row === 0 ? testID : `${testID}-${row + 1}`}
						label={row === 0 ? label : `${label} ${row + 1}`}
						input={input}
						value={text}
						placeholder={example}
						autoFocus={grown === name && row > 0}
						message={messageFor?.(name, row)}
						room={mayFix ? ROOM_FOR_FIX : undefined}
						footnote={specs.length === 1 && footnote}
						onChange={(typed) =>
							onChange(
								name,
								isList
									? rows.map((old, at) => (at === row ? typed : old))
									: typed,
							)
						}
						trailing={
							rows.length > 1 && (
								<IconButton
									icon="X"
									label={t("common.removeRow", {
										label: `${label} ${row + 1}`,
									})}
									onPress={() =>
										onChange(
											name,
											rows.filter((_, at) => at !== row),
										)
									}
								/>
							)
						}
					/>
				))}
				{isList && (
					<Tap
						testID={`add-${name}`}
						aria-label={t("common.addRow", { label: label.toLowerCase() })}
						onPress={() => {
							setGrown(name);
							onChange(name, [...rows, ""]);
						}}
						style={styles.add}
					>
						<Icon name="Plus" size={16} />
						<Words kind="label">
							{t("common.addRow", { label: label.toLowerCase() })}
						</Words>
					</Tap>
				)}
			</>
		);
	}

	return (
		<>
			{specs
				.filter((spec) => spec.shownWhen?.(values) ?? true)
				.map((spec) => (
					<Fragment key={spec.name}>{draw(spec)}</Fragment>
				))}
		</>
	);
}

const styles = StyleSheet.create(({ space }) => ({
	spaced: { gap: space.s, marginBottom: space.l },
	add: {
		alignSelf: "flex-start",
		flexDirection: "row",
		alignItems: "center",
		gap: space.s,
		marginTop: -space.m,
		marginBottom: space.m,
	},
}));
