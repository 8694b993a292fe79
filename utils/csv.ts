/** A spreadsheet would run a cell that starts with one of these as a formula. */
const FORMULA = /^[=+\-@\t\r]/;

const cell = (value: string): string =>
	`"${FORMULA.test(value) ? "'" : ""}${value.replaceAll('"', '""')}"`;

/** With a byte-order mark, which makes spreadsheets read it as UTF-8. */
export function toCsv(
	header: readonly string[],
	rows: readonly (readonly string[])[],
): string {
	const lines = [
		header.join(","),
		...rows.map((row) => row.map(cell).join(",")),
	];
	return `\ufeff${lines.join("\r\n")}\r\n`;
}
