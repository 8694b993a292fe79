import { t } from "i18next";
import type { Notice, Values } from "@/codes/notice";
import type { MessageProps } from "./ui/Message";

// i18next cannot check values against a key that is only known at run time.
const translate = t as (key: string, options: { replace?: Values }) => string;

/** A notice in words. It has a fix button if it has a fix and `onFix` is given. */
export function noticeMessage(
	kind: MessageProps["kind"],
	notice: Notice,
	onFix?: (notice: Notice) => void,
): MessageProps {
	const { key, values, fix, unfinished } = notice;
	return {
		kind,
		text: translate(`notice.${key}`, { replace: values }),
		calm: unfinished,
		fix: fix &&
			onFix && {
				label: translate(`fix.${fix.key}`, { replace: fix.values }),
				onPress: () => onFix(notice),
			},
	};
}
