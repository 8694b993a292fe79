import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon } from "@/components/ui/Icon";
import { Tap, type TapProps } from "@/components/ui/Tap";
import { Words } from "@/components/ui/Words";
import type { IconName } from "@/constants/icons";
import { theme } from "@/constants/theme";
import { relativeTime } from "@/hooks/relativeTime";
import { headline } from "@/utils/text";

type Props = TapProps & {
	icon: IconName;
	title: string;
	createdAt: string;
	detail?: string;
	starred?: boolean;
};

export function RecordRow({
	icon,
	title,
	createdAt,
	detail,
	starred,
	...rest
}: Props): ReactElement {
	const name = headline(title, 120);
	const quiet = [detail, relativeTime(createdAt)].filter(Boolean).join(" · ");
	return (
		<Tap
			testID="row"
			aria-label={`${name}, ${quiet}`}
			{...rest}
			style={styles.row}
			pressedStyle={styles.pressed}
		>
			<Icon name={icon} />
			<View style={styles.words}>
				<Words numberOfLines={1}>{name}</Words>
				<Words kind="small" tone="quiet" numberOfLines={1}>
					{quiet}
				</Words>
			</View>
			{starred && (
				<Icon name="Star" size={16} colour={theme.colour.warning} filled />
			)}
		</Tap>
	);
}

const styles = StyleSheet.create(({ colour, space }) => ({
	row: {
		flexDirection: "row",
		alignItems: "center",
		gap: space.m,
		paddingHorizontal: space.l,
		paddingVertical: 12,
		borderBottomWidth: 1,
		borderColor: colour.divider,
		backgroundColor: colour.page,
	},
	pressed: { backgroundColor: colour.card },
	words: { flex: 1 },
}));
