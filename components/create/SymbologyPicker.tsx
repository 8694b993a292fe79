import { type ReactElement, type ReactNode, useState } from "react";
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

type Props = {
	formats: readonly Format[];
	chosen: Format;
	misfits: Assessment["misfits"];
	/** About the chosen format, where no one field is the cause. */
	message?: MessageProps;
	footnote?: ReactNode;
	actions: DraftActions;
};

export function SymbologyPicker({
	formats,
	chosen,
	misfits,
	message,
	footnote,
	actions,
}: Props): ReactElement {
	const { t } = useTranslation();
	const [asked, setAsked] = useState<Format | null>(null);
	const choose = useLatest((format: Format): void => {
		const fits = !misfits[format];
		setAsked(fits ? null : format);
		if (fits) actions.changeEntry({ format });
	});

	const format = asked !== chosen && asked;
	const reason = format && misfits[format];
	const shown = reason
		? noticeMessage("note", reason, (notice) => {
				actions.changeEntry({ format });
				actions.applyFix(notice);
			})
		: message;

	return (
		<View>
			<Words kind="label">{t("create.format")}</Words>
			<View
				role="radiogroup"
				aria-label={t("create.format")}
				style={styles.chips}
			>
				{formats.map((each) => (
					<Pill
						key={each}
						value={each}
						label={symbologies[each].label}
						hint={t(`format.${each}`)}
						testID={`format-${each}`}
						chosen={each === chosen}
						unavailable={each !== chosen && each in misfits}
						onChoose={choose}
					/>
				))}
			</View>
			<View style={styles.room}>
				<Announced>
					<Message
						{...(shown ?? { kind: "note", text: t(`format.${chosen}`) })}
						calm={false}
					/>
				</Announced>
				{!shown && footnote}
			</View>
		</View>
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
