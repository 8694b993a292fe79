import {
	memo,
	type ReactElement,
	type ReactNode,
	type Ref,
	useState,
} from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { Assessment } from "@/codes/assess";
import type { Format } from "@/codes/formats";
import { symbologies } from "@/codes/symbologies";
import { ROOM_FOR_FIX } from "@/components/ContentFields";
import { noticeMessage } from "@/components/noticeMessage";
import { Announced } from "@/components/ui/Announced";
import { Message, type MessageProps } from "@/components/ui/Message";
import { Pill } from "@/components/ui/Pills";
import { Words } from "@/components/ui/Words";
import type { DraftActions } from "@/hooks/useCodeDraft";
import { useLatest } from "@/hooks/useLatest";

type Shared = {
	ref: Ref<View>;
	formats: readonly Format[];
	chosen: Format;
	/** About the chosen format, where no one field is the cause. */
	message?: MessageProps;
	footnote?: ReactNode;
};

type ChipsProps = Shared & {
	/** The formats that do not fit, as one string, which most keystrokes leave the same. */
	off: string;
	onChoose(format: Format): void;
};

const Chips = memo(function Chips({
	ref,
	formats,
	chosen,
	off,
	message,
	footnote,
	onChoose,
}: ChipsProps): ReactElement {
	const { t } = useTranslation();
	const unavailable = off.split(" ");
	return (
		<View ref={ref} collapsable={false}>
			<Words kind="label">{t("create.format")}</Words>
			<View
				role="radiogroup"
				aria-label={t("create.format")}
				style={styles.chips}
			>
				{formats.map((format) => (
					<Pill
						key={format}
						value={format}
						label={symbologies[format].label}
						hint={t(`format.${format}`)}
						testID={`format-${format}`}
						chosen={format === chosen}
						unavailable={format !== chosen && unavailable.includes(format)}
						onChoose={onChoose}
					/>
				))}
			</View>
			<View style={styles.room}>
				<Announced>
					<Message
						{...(message ?? { kind: "note", text: t(`format.${chosen}`) })}
						calm={false}
					/>
				</Announced>
				{!message && footnote}
			</View>
		</View>
	);
});

type Props = Shared & { misfits: Assessment["misfits"]; actions: DraftActions };

/** Pressing a format that does not fit says why, and leaves the choice alone. */
export function SymbologyPicker({
	misfits,
	message,
	actions,
	...shared
}: Props): ReactElement {
	const [asked, setAsked] = useState<Format | null>(null);
	const choose = useLatest((format: Format): void => {
		const fits = !misfits[format];
		setAsked(fits ? null : format);
		if (fits) actions.changeEntry({ format });
	});

	const format = asked !== shared.chosen && asked;
	const reason = format && misfits[format];
	const why =
		reason &&
		noticeMessage("note", reason, (notice) => {
			actions.changeEntry({ format });
			actions.applyFix(notice);
		});

	// The chosen format's own problem comes first: it is what stops Save.
	const shown = message?.kind === "problem" || !why ? message : why;
	return (
		<Chips
			{...shared}
			off={Object.keys(misfits).join(" ")}
			message={shown}
			onChoose={choose}
		/>
	);
}

const styles = StyleSheet.create(({ space }) => ({
	chips: {
		flexDirection: "row",
		flexWrap: "wrap",
		gap: space.s,
		marginTop: space.s,
		marginBottom: space.xs,
	},
	room: { minHeight: ROOM_FOR_FIX },
}));
