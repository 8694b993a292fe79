import { memo, type ReactElement } from "react";
import { PixelRatio, View, type ViewProps } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";
import type { Colours } from "@/codes/colours";
import type { Figure } from "@/codes/figure";
import type { Size } from "@/utils/geometry";

type Props = Colours &
	Pick<ViewProps, "testID" | "aria-label"> & {
		figure: Figure;
		/** Points a module. */
		scale: number;
	};

/** The largest scale that fits the box with whole device pixels a module, if any does. */
export function scaleToFit(figure: Figure, box: Size): number {
	const density = PixelRatio.get();
	const pixels =
		density * Math.min(box.width / figure.width, box.height / figure.height);
	return (pixels >= 1 ? Math.floor(pixels) : pixels) / density;
}

// Browsers place boxes between pixels, which would soften the edges. Phones ignore this.
const CRISP = { shapeRendering: "crispEdges" };

const Drawing = memo(function Drawing({
	figure,
	fgColor,
	bgColor,
}: Colours & { figure: Figure }): ReactElement {
	const { width, height, modules, caption } = figure;
	// Sized by its parent, since Svg cuts a width in points to a whole number.
	return (
		<Svg
			width="100%"
			height="100%"
			viewBox={`0 0 ${width} ${height}`}
			preserveAspectRatio="none"
		>
			<Rect width={width} height={height} fill={bgColor} />
			<Path d={modules} fill={fgColor} fillRule="evenodd" {...CRISP} />
			{caption && (
				<Path d={caption.path} transform={caption.transform} fill={fgColor} />
			)}
		</Svg>
	);
});

export function CodeImage({
	figure,
	scale,
	fgColor,
	bgColor,
	...rest
}: Props): ReactElement {
	return (
		<View
			{...rest}
			accessible
			role="img"
			style={{
				width: figure.width * scale,
				height: figure.height * scale,
				backgroundColor: bgColor,
			}}
		>
			<Drawing figure={figure} fgColor={fgColor} bgColor={bgColor} />
		</View>
	);
}
