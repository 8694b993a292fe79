import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import type { IconName } from "@/constants/icons";
import { notify } from "@/hooks/notify";
import { copyText } from "@/services/device";
import { ActionRow } from "./ui/ActionRow";

type Props = { text: string; label?: string; icon?: IconName; testID?: string };

const TICK_MS = 2000;

export function CopyRow({
	text,
	label,
	icon = "Copy",
	testID = "copy",
}: Props): ReactElement {
	const { t } = useTranslation();
	const [ticked, setTicked] = useState(false);

	useEffect(() => {
		if (!ticked) return;
		const timer = setTimeout(() => setTicked(false), TICK_MS);
		return () => clearTimeout(timer);
	}, [ticked]);

	async function copy(): Promise<void> {
		await copyText(text);
		setTicked(true);
		notify(t("common.copied"));
	}

	return (
		<ActionRow
			testID={testID}
			icon={ticked ? "Check" : icon}
			label={label ?? t("common.copy")}
			onPress={copy}
		/>
	);
}
