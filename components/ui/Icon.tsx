import { memo, type ReactElement } from "react";
import { type IconName, icons } from "@/constants/icons";
import { theme } from "@/constants/theme";

type Props = {
	name: IconName;
	size?: number;
	colour?: string;
	filled?: boolean;
};

export const Icon = memo(function Icon({
	name,
	size = 24,
	colour = theme.colour.text,
	filled,
}: Props): ReactElement {
	const Outline = icons[name];
	return (
		<Outline
			size={size}
			color={colour}
			fill={filled ? colour : "none"}
			aria-hidden
		/>
	);
});
