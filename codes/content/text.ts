import { z } from "zod/v3";
import { type Content, checked, REQUIRED } from "./shape";

export const text: Content<{ text: string }> = {
	icon: "Type",
	fields: [{ name: "text", label: "text", input: "exactLines" }],
	blank: { text: "" },
	schema: z.object({
		text: checked((typed) => (typed === "" ? REQUIRED : null)),
	}),
	write: (fields) => fields.text,
	read: (raw) => ({ text: raw }),
	title: (fields) => fields.text,
};
