import { type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { type GestureResponderEvent, View } from "react-native";
import Svg, { Polygon } from "react-native-svg";
import { StyleSheet } from "react-native-unistyles";
import { Photo } from "@/components/Photo";
import { theme } from "@/constants/theme";
import type { Corners, Picture, Point } from "@/types";
import { inPixels, type Size } from "@/utils/geometry";

type Props = {
	picture: Picture;
	corners: Corners;
	/** Offers a move. The corner stays where it is unless `corners` then changes. */
	onMove(corners: Corners): void;
};

const NAMES = ["topLeft", "topRight", "bottomRight", "bottomLeft"] as const;
const HALF = theme.touch / 2;

const within = (share: number): number => Math.min(1, Math.max(0, share));

export function CornerEditor({
	picture,
	corners,
	onMove,
}: Props): ReactElement {
	const { t } = useTranslation();
	const [box, setBox] = useState<Size>({ width: 0, height: 0 });
	const grab = useRef({ finger: { x: 0, y: 0 }, corner: { x: 0, y: 0 } });
	const scale = Math.max(
		0,
		Math.min(
			(box.width - 2 * HALF) / picture.width,
			(box.height - 2 * HALF) / picture.height,
		),
	);
	const size = { width: picture.width * scale, height: picture.height * scale };
	const points = inPixels(corners, size);

	const fingerOf = ({ nativeEvent }: GestureResponderEvent): Point => ({
		x: nativeEvent.pageX,
		y: nativeEvent.pageY,
	});

	function drag(index: number, finger: Point): void {
		const { corner, finger: start } = grab.current;
		const moved: [Point, Point, Point, Point] = [...corners];
		moved[index] = {
			x: within(corner.x + (finger.x - start.x) / size.width),
			y: within(corner.y + (finger.y - start.y) / size.height),
		};
		onMove(moved);
	}

	return (
		<View
			style={styles.box}
			onLayout={({ nativeEvent }) => setBox(nativeEvent.layout)}
		>
			{scale > 0 && (
				// The handles stay inside this view: Android sends no touch outside a parent.
				<View style={{ padding: HALF }}>
					<View testID="page-image" style={size}>
						<Photo uri={picture.uri} label={t("capture.shot")} />
						<View style={styles.outline} aria-hidden>
							<Svg width="100%" height="100%">
								<Polygon
									points={points.map(({ x, y }) => `${x},${y}`).join(" ")}
									fill="none"
									stroke={theme.colour.accent}
									strokeWidth={3}
								/>
							</Svg>
						</View>
					</View>
					{NAMES.map((name, index) => (
						<View
							key={name}
							testID={`corner-${index}`}
							accessible
							role="img"
							aria-label={t(`capture.corner.${name}`)}
							onStartShouldSetResponder={() => true}
							onResponderTerminationRequest={() => false}
							onResponderGrant={(event) => {
								grab.current = {
									finger: fingerOf(event),
									corner: corners[index] ?? corners[0],
								};
							}}
							onResponderMove={(event) => drag(index, fingerOf(event))}
							style={[
								styles.handle,
								{ left: points[index]?.x, top: points[index]?.y },
							]}
						>
							<View style={styles.knob} />
						</View>
					))}
				</View>
			)}
		</View>
	);
}

const styles = StyleSheet.create(({ colour, touch, radius }) => ({
	box: {
		flex: 1,
		alignItems: "center",
		justifyContent: "center",
		overflow: "hidden",
		userSelect: "none",
	},
	outline: { position: "absolute", width: "100%", height: "100%" },
	handle: {
		position: "absolute",
		width: touch,
		height: touch,
		alignItems: "center",
		justifyContent: "center",
		_web: { touchAction: "none", cursor: "grab" },
	},
	knob: {
		width: 24,
		height: 24,
		borderRadius: radius,
		borderWidth: 3,
		borderColor: colour.text,
		backgroundColor: colour.action,
	},
}));
