import { cardVCard } from "@/codes/businessCard";
import { cardFields } from "@/utils/cardFields";
import { toCsv } from "@/utils/csv";
import { fileName } from "@/utils/fileName";
import { printHtml } from "@/utils/printHtml";
import { searchRecords } from "@/utils/search";

const card = (...lines) =>
	cardFields(
		lines.map((line) => ({
			text: [line].flat()[0],
			height: [line].flat()[1] ?? 20,
		})),
	);

test("a card's lines go to their fields, and on into a vCard", () => {
	const fields = card(
		["Northtown Books, Inc.", 60],
		["Ada B. Quill", 40],
		"Senior Designer",
		"T: +1 (202) 555-0143 | M: 202.555.0188",
		"ada@example.com",
		["www.example.com", 50],
		"12 Harbour Street,",
		"Northtown, IL 62704-1234",
	);
	expect(fields).toEqual({
		fullName: "Ada B. Quill",
		company: "Northtown Books, Inc.",
		jobTitle: "Senior Designer",
		phones: ["+1 (202) 555-0143", "202.555.0188"],
		emails: ["ada@example.com"],
		website: "www.example.com",
		address: "12 Harbour Street, Northtown, IL 62704-1234",
	});
	expect(cardVCard(fields)).toContain(
		"N:Quill;Ada B.;;;\r\nFN:Ada B. Quill\r\nORG:Northtown Books\\, Inc.\r\n",
	);
});

test.each([
	["Tel 202 555 0143 / 202 555 0199", ["202 555 0143", "202 555 0199"]],
	["202 555 0143 202 555 0199", ["202 555 0143", "202 555 0199"]],
	["Springfield, IL 62704 202-555-0143", ["202-555-0143"]],
	["202-555-0143 Springfield, IL 62704", ["202-555-0143"]],
	["030 / 1234567", ["030 / 1234567"]],
	["Suite 123456", []],
])("the phones in %j", (line, phones) =>
	expect(card(line).phones).toEqual(phones),
);

test.each(["Dr.med Anna Roth", "J.Smith", "Vincent Prince"])(
	"%s is a name",
	(fullName) =>
		expect(card(fullName)).toMatchObject({
			fullName,
			website: "",
			company: "",
		}),
);

test("CSV quotes every value, and keeps formulas as text", () => {
	const csv = toCsv(
		["a", "b"],
		[
			['=1+2,"three"\nfour', "é"],
			["+1", "-1"],
			["@a", "\tb"],
		],
	);
	expect(csv).toBe(
		'\ufeffa,b\r\n"\'=1+2,""three""\nfour","é"\r\n"\'+1","\'-1"\r\n"\'@a","\'\tb"\r\n',
	);
});

test.each([
	["../../etc/passwd", "etc passwd.png"],
	["https://example.com/a?b#c", "example.com a b c.png"],
	["50% off\n<now>", "50 off now.png"],
	["photo\u202egnp.exe", "photo gnp.exe.png"],
	["...", "code.png"],
	["CON", "_CON.png"],
	["😀".repeat(100), `${"😀".repeat(29)}.png`],
])("the file for %j", (title, name) =>
	expect(fileName(title, "png")).toBe(name),
);

test("a title stays text in the printed HTML", () => {
	expect(printHtml([], "</title><img src=x>")).not.toContain("<img");
});

test("search ignores case, accents, word order and the spacing of digits", () => {
	const records = [{ text: "Zoë’s Café" }, { text: "9781999991234" }];
	const found = (query) => searchRecords(records, query, ({ text }) => text);
	expect(found(" CAFE zoe's ")).toEqual([records[0]]);
	expect(found("978-1-999 99")).toEqual([records[1]]);
	expect(found("tea")).toEqual([]);
});
