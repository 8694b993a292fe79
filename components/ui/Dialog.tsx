import * as AlertDialog from "@rn-primitives/alert-dialog";
import { type ReactElement, type ReactNode, useEffect } from "react";
import { Keyboard, ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Button } from "./Button";
import { Words } from "./Words";

type Props = {
	title: string;
	cancel: string;
	/** The button at the right. */
	action?: ReactNode;
	children: ReactNode;
	onCancel(): void;
};

// The primitives drop unistyles styles on the web, so theirs are plain objects.
const OVERLAY = {
	position: "absolute",
	top: 0,
	right: 0,
	bottom: 0,
	left: 0,
} as const;
const CONTENT = { maxHeight: "85%" } as const;

/** A full-width bottom panel. It is open for as long as it is mounted. */
export function Dialog({
	title,
	cancel,
	action,
	children,
	onCancel,
}: Props): ReactElement {
	// The keyboard would cover the panel, and some keyboards have no key that closes them.
	useEffect(() => Keyboard.dismiss(), []);
	return (
		<AlertDialog.Root open onOpenChange={onCancel}>
			<AlertDialog.Portal>
				<AlertDialog.Overlay style={OVERLAY}>
					<View style={styles.veil}>
						<AlertDialog.Content
							style={CONTENT}
							aria-label={title}
							aria-describedby={undefined}
						>
							<View testID="dialog" style={styles.panel}>
								<AlertDialog.Title>
									<Words kind="title">{title}</Words>
								</AlertDialog.Title>
								<ScrollView tabIndex={0}>{children}</ScrollView>
								<View style={styles.buttons}>
									<View style={styles.half}>
										<AlertDialog.Cancel asChild>
											<Button testID="cancel" kind="plain" label={cancel} />
										</AlertDialog.Cancel>
									</View>
									{action && <View style={styles.half}>{action}</View>}
								</View>
							</View>
						</AlertDialog.Content>
					</View>
				</AlertDialog.Overlay>
			</AlertDialog.Portal>
		</AlertDialog.Root>
	);
}

const styles = StyleSheet.create(({ colour, space }, runtime) => ({
	veil: { flex: 1, justifyContent: "flex-end", backgroundColor: colour.veil },
	panel: {
		flexShrink: 1,
		gap: space.m,
		padding: space.l,
		paddingBottom: space.l + runtime.insets.bottom,
		backgroundColor: colour.divider,
	},
	buttons: { flexDirection: "row", gap: space.m },
	half: { flex: 1 },
}));
