import { z } from "zod/v3";
import { isProductNumber } from "@/codes/checkDigit";
import { RETAIL_FORMATS } from "@/codes/formats";
import { type Content, checked, REQUIRED } from "./shape";

const SEARCH_HOST = "duckduckgo.com";

const withoutSeparators = (typed: string): string =>
	typed
		.replace(/^\s*ISBN(-1[03](?=[:\s]))?:?/i, "")
		.replace(/[\s\-\u200b-\u2015\u202a-\u202e\u2212]/g, "");

export const product: Content<{ digits: string }> = {
	icon: "Barcode",
	formats: [...RETAIL_FORMATS, "ITF"],
	fields: [{ name: "digits", label: "digits", input: "digits" }],
	blank: { digits: "" },
	// Which digits are right depends on the format, whose rule says so.
	schema: z.object({
		digits: checked((typed) =>
			withoutSeparators(typed) === "" ? REQUIRED : null,
		),
	}),
	write: (fields) => withoutSeparators(fields.digits),
	read: (raw) => (isProductNumber(raw) ? { digits: raw } : null),
	title: (fields) => fields.digits,
	offer: ({ digits }) => ({
		kind: "searchProduct",
		href: `https://${SEARCH_HOST}/?q=${digits}`,
		host: SEARCH_HOST,
	}),
};
