import { z } from "zod/v3";
import { afterPrefix, splitOnce } from "@/utils/text";
import { checkNumber, dialled, phone } from "./phone";
import { type Content, checked } from "./shape";

export const sms: Content<{ number: string; message: string }> = {
	icon: "MessageSquare",
	fields: [
		...phone.fields,
		{ name: "message", label: "message", input: "prose" },
	],
	blank: { number: "", message: "" },
	schema: z.object({ number: checked(checkNumber), message: z.string() }),
	write: ({ number, message }) => `SMSTO:${dialled(number)}:${message}`,
	read(raw) {
		const [number, message] = splitOnce(afterPrefix(raw, "smsto:") ?? "", ":");
		return /\d/.test(number) ? { number: number.trim(), message } : null;
	},
	title: (fields) => fields.number,
};
