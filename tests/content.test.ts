import fc from "fast-check";
import { assess } from "@/codes/assess";
import { checkDigit } from "@/codes/checkDigit";
import {
	CONTENT_TYPES,
	contents,
	linesOf,
	readContent,
	titleOf,
} from "@/codes/content";
import { detailsOf, draftOf } from "@/codes/draft";
import { parseWebLink } from "@/codes/link";
import scanCases from "./cases/scan.json";
import { ASCII, draftWith, seeded, textOf } from "./support/drafts";

const ANY = `${ASCII}\n\\;,:"é箱😀`;
const any = (min = 0, max = 24) => textOf(ANY, min, max);
const trimmed = (min = 0) =>
	any(min)
		.map((text) => text.trim())
		.filter((text) => text.length >= min);
const number = fc.stringMatching(/^\+?[0-9*#]{0,8}[0-9]$/);
const address = fc.stringMatching(/^[a-z0-9+&?%=#é]{1,10}@[a-z]{1,8}\.com$/);
const link = fc.stringMatching(
	/^https?:\/\/[a-z]{1,8}\.org(:8080)?\/[A-Za-z0-9?&=#%;,é]{0,20}$/,
);

const validFields = {
	url: fc.record({ url: link }),
	text: fc.record({ text: any(1) }),
	wifi: fc
		.record({
			ssid: any(1, 32),
			security: fc.constantFrom("WPA", "WEP", "nopass"),
			password: any(8, 63),
			hidden: fc.boolean(),
		})
		.map((fields) =>
			fields.security === "nopass" ? { ...fields, password: "" } : fields,
		),
	email: fc.record({ to: address, subject: any(), body: any() }),
	phone: fc.record({ number }),
	sms: fc.record({ number, message: any() }),
	contact: fc.record({
		firstName: trimmed(1),
		lastName: trimmed(),
		company: trimmed(),
		jobTitle: trimmed(),
		phone: fc.array(number, { maxLength: 3 }),
		email: fc.array(address, { maxLength: 3 }),
		website: fc.oneof(link, fc.constant("")),
		address: trimmed(),
	}),
	product: fc
		.stringMatching(/^([0-9]{7}|[0-9]{11,13})$/)
		.map((body) => ({ digits: body + checkDigit(body) })),
};

test.each(CONTENT_TYPES)("reading undoes writing: %s", (type) =>
	fc.assert(
		fc.property(validFields[type], (fields) => {
			expect(contents[type].schema.safeParse(fields).error).toBeUndefined();
			expect(readContent(contents[type].write(fields))).toEqual({
				type,
				fields,
			});
		}),
		seeded(200),
	),
);

test.each(scanCases)("reads $id", ({ raw, expect: { contentType, shows } }) => {
	const reading = readContent(raw);
	expect(reading.type).toBe(contentType);
	expect(linesOf(reading).map((line) => line.text)).toEqual(
		expect.arrayContaining(shows),
	);
});

const PREFIXES = [
	"",
	"WIFI:",
	"wifi:S:",
	"mailto:",
	"MATMSG:",
	"tel:",
	"SMSTO:",
	"MECARD:",
	"BEGIN:VCARD\n",
	"BEGIN:VCARD\nFN;QUOTED-PRINTABLE:",
	"https://",
];

test("the parsers take any string", () => {
	const pieces = fc.oneof(
		fc.string({ unit: "binary" }),
		textOf('\\;:,=%"\r\n \ud800NS@?.0', 0, 60),
	);
	fc.assert(
		fc.property(
			fc.constantFrom(...PREFIXES),
			pieces,
			fc.constantFrom(1, 1, 120),
			(prefix, piece, times) => {
				const raw = prefix + piece.repeat(times);
				const reading = readContent(raw);
				expect(typeof titleOf(reading)).toBe("string");
				expect(linesOf(reading).length > 0 || raw === "").toBe(true);
				contents[reading.type].offer?.(reading.fields, raw);
			},
		),
		seeded(1500),
	);
});

test.each([
	"WIFI:",
	"WIFI:T:WPA;;",
	"tel:",
	"SMSTO::hi",
	"MECARD:;;",
	"BEGIN:VCARD\nEND:VCARD",
	"https://",
	"https://a b",
	"ftp://example.com",
])("malformed %j is text", (raw) =>
	expect(readContent(raw)).toEqual({ type: "text", fields: { text: raw } }),
);

describe("a link's host, on the phone's URL", () => {
	test("the phone's URL is the one under test", () => {
		expect(new URL("https://bаnk.example/").hostname).toBe("bаnk.example");
	});

	test.each([
		["https://bаnk.example/", "xn--bnk-6cd.example"],
		["https://b%D0%B0nk.example/", "xn--bnk-6cd.example"],
		["https://ＢＡＮＫ。example/", "bank.example"],
		["https://bank.example\\@other.example/", "bank.example"],
		["https://bank.example@other.example/", "other.example"],
		["http://0x7f.1/", "127.0.0.1"],
	])("%s opens %s", (raw, host) => {
		const link = parseWebLink(raw);
		expect(link.host).toBe(host);
		expect(new (require("node:url").URL)(link.href).hostname).toBe(host);
	});

	test.each([
		"https://bank\u202eelpmaxe.com/",
		"https://bank.example／.other.example/",
	])("%s is no link", (raw) => expect(parseWebLink(raw)).toBeNull());
});

describe("what Save stores", () => {
	const saved = (draft) => detailsOf(draft, assess(draft).encoding);

	test("an open network keeps no password typed earlier", () => {
		const code = saved(
			draftWith("wifi", {
				ssid: "Library",
				password: "secret99",
				security: "nopass",
			}),
		);
		expect(JSON.stringify(code)).not.toContain("secret99");
	});

	test("a default label is never a password", () => {
		expect(
			saved(draftWith("wifi", { ssid: "Home", password: "secret99" })).label,
		).toBe("Home");
		expect(
			saved(draftWith("text", { text: "WIFI:S:Home;T:WPA;P:secret99;;" }))
				.label,
		).toBe("Home");
	});

	test("nor is one in a link, or behind a stray space", () => {
		expect(
			saved(
				draftWith("url", { url: "https://admin:hunter22@nas.example.com/" }),
			).label,
		).toBe("https://nas.example.com/");
		expect(
			saved(draftWith("text", { text: " WIFI:S:Home;T:WPA;P:secret99;;" }))
				.label,
		).toBe("Home");
	});

	test("Edit gets back the form that was saved", () => {
		const options = {
			fgColor: "#123456",
			bgColor: "#fffff0",
			ecLevel: "H",
			size: 512,
		};
		const draft = draftWith(
			"contact",
			{ firstName: "Zoë", phone: ["+33 1", "+33 2"] },
			"QR",
			options,
		);
		expect(draftOf(saved(draft))).toEqual(draft);
	});
});
