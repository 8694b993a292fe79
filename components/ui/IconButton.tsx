import type { ReactElement } from "react";
import { StyleSheet } from "react-native-unistyles";
import type { IconName } from "@/constants/icons";
import { Icon } from "./Icon";
import { Tap, type TapProps } from "./Tap";

type Props = TapProps & {
	icon: IconName;
	label: string;
	/** A round 48 px control on a dark disc, for use over the camera. */
	disc?: boolean;
	filled?: boolean;
};

export function IconButton({
	icon,
	label,
	disc,
	filled,
	style,
	...rest
}: Props): ReactElement {
	return (
		<Tap
			{...rest}
			aria-label={label}
			style={[
				styles.centred,
				disc && styles.disc,
				rest.disabled && styles.off,
				style,
			]}
		>
			<Icon name={icon} filled={filled} />
		</Tap>
	);
}

const styles = StyleSheet.create(({ colour, radius }) => ({
	centred: { alignItems: "center", justifyContent: "center" },
	disc: {
		width: 48,
		height: 48,
		borderRadius: radius,
		backgroundColor: colour.sheet,
	},
	off: { opacity: 0.3 },
}));
