import type { Texts } from "@/i18n/en";
import type { EcLevel, Format } from "./formats";

export type Values = Record<string, string | number>;

/** A one-tap mend. `text` replaces what is in the notice's field. */
export type Fix = {
	key: keyof Texts["fix"];
	values?: Values;
	change: {
		text?: string;
		format?: Format;
		ecLevel?: EcLevel;
		fgColor?: string;
		bgColor?: string;
	};
};

/** Something to tell the user, as a text key with its values. */
export type Notice = {
	key: keyof Texts["notice"];
	values?: Values;
	/** The field that it concerns, and the row if that is a list. */
	field?: string;
	row?: number;
	/** More typing may settle it, so it is shown calmly while the field has focus. */
	unfinished?: boolean;
	fix?: Fix;
};

/** Names a character that cannot be used, in words where it cannot be seen. */
export function characterNotice(character: string, where?: string): Notice {
	const values = { character, where: where ?? "" };
	const place = where ? "Format" : "Field";
	if (character === " ") return { key: `spaceIn${place}`, values };
	if (/[\r\n]/.test(character)) return { key: `lineBreakIn${place}`, values };
	const code = character.codePointAt(0) ?? 0;
	if (
		code < 32 ||
		/[\s\u007f-\u00a0\u00ad\u200b-\u206f\ufeff]/.test(character)
	) {
		const number = `U+${code.toString(16).toUpperCase().padStart(4, "0")}`;
		const seen = /[\u2010-\u2027\u2030-\u205e]/.test(character);
		if (!seen) values.character = number;
	}
	return { key: `characterIn${place}`, values };
}

/** The first whole character of the text that the pattern matches. */
export function findCharacter(text: string, pattern: RegExp): string | null {
	const at = text.search(pattern);
	return at < 0 ? null : String.fromCodePoint(text.codePointAt(at) ?? 0);
}
