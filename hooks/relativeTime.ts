import { formatDistanceToNow } from "date-fns/formatDistanceToNow";
import { fr } from "date-fns/locale/fr";
import i18next from "i18next";

export function relativeTime(iso: string): string {
	const time = Date.parse(iso);
	if (Number.isNaN(time)) return "";
	return formatDistanceToNow(time, {
		addSuffix: true,
		locale: i18next.language === "fr" ? fr : undefined,
	});
}
