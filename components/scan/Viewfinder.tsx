import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { StyleSheet } from "react-native-unistyles";
import { Words } from "@/components/ui/Words";
import { theme } from "@/constants/theme";

/** A dark mask with a rounded window, centred on the camera. */
export function Viewfinder(): ReactElement {
	const { t } = useTranslation();
	const { width, height } = useWindowDimensions();
	const side = Math.round(Math.min(width * 0.72, height * 0.4));
	const r = theme.radius;
	const edge = side - 2 * r;
	const corner = `a${r} ${r} 0 0 1`;
	const opening = `M${(width - edge) / 2} ${(height - side) / 2}h${edge}${corner} ${r} ${r}v${edge}${corner} ${-r} ${r}h${-edge}${corner} ${-r} ${-r}v${-edge}${corner} ${r} ${-r}z`;
	return (
		<View style={styles.layer}>
			<View aria-hidden>
				<Svg width={width} height={height}>
					<Path
						d={`M0 0H${width}V${height}H0z${opening}`}
						fillRule="evenodd"
						fill={theme.colour.veil}
					/>
					<Path
						d={opening}
						fill="none"
						stroke={theme.colour.text}
						strokeWidth={2}
					/>
				</Svg>
			</View>
			<Words kind="label" style={styles.hint(side)}>
				{t("scan.hint")}
			</Words>
		</View>
	);
}

const styles = StyleSheet.create(({ space }) => ({
	layer: {
		position: "absolute",
		width: "100%",
		height: "100%",
		alignItems: "center",
		justifyContent: "center",
		overflow: "hidden",
		pointerEvents: "none",
	},
	hint: (side: number) => ({
		position: "absolute",
		top: "50%",
		marginTop: side / 2 + space.m,
		textAlign: "center",
	}),
}));
