import { type ReactElement, useEffect } from "react";
import { AccessibilityInfo, Platform, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Tap } from "./Tap";
import { type Tone, Words } from "./Words";

export type MessageProps = {
	kind: "problem" | "warning" | "note";
	text: string;
	/** In the hint colour, for a problem that more typing may settle. */
	calm?: boolean;
	fix?: { label: string; onPress(): void };
};

const TONES: Record<MessageProps["kind"], Tone> = {
	problem: "error",
	warning: "warning",
	note: "hint",
};

/** Long enough that a count changing with each keystroke is read out once. */
const ANNOUNCE_AFTER_MS = 700;

/** Put it inside `Announced`. iOS has no live regions, so there it speaks for itself. */
export function Message({ kind, text, calm, fix }: MessageProps): ReactElement {
	useEffect(() => {
		if (Platform.OS !== "ios" || kind === "note") return;
		const timer = setTimeout(
			() => AccessibilityInfo.announceForAccessibility(text),
			ANNOUNCE_AFTER_MS,
		);
		return () => clearTimeout(timer);
	}, [kind, text]);

	return (
		<View style={styles.row}>
			<Words
				testID={kind}
				kind="small"
				tone={calm ? "hint" : TONES[kind]}
				style={styles.text}
			>
				{text}
			</Words>
			{fix && (
				<Tap
					// One fix can lead to another, which is then a new control.
					key={fix.label}
					testID="fix"
					aria-label={fix.label}
					onPress={fix.onPress}
					style={styles.fix}
				>
					<Words kind="small" tone="accent" style={styles.fixLabel}>
						{fix.label}
					</Words>
				</Tap>
			)}
		</View>
	);
}

const styles = StyleSheet.create(({ colour, space, radius, font }) => ({
	row: {
		flexDirection: "row",
		alignItems: "center",
		gap: space.s,
		paddingTop: space.xs + 2,
	},
	text: { flex: 1 },
	fix: {
		maxWidth: 108,
		justifyContent: "center",
		paddingHorizontal: 10,
		borderRadius: radius,
		borderWidth: 1,
		borderColor: colour.accent,
	},
	fixLabel: { fontFamily: font.bold, lineHeight: 15, textAlign: "center" },
}));
