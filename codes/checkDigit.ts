/** The GS1 rule: weights 3 and 1 from the right, then up to the next ten. */
export function checkDigit(body: string): string {
	let sum = 0;
	for (let place = 0; place < body.length; place++) {
		sum += Number(body[body.length - 1 - place]) * (place % 2 === 0 ? 3 : 1);
	}
	return String((10 - (sum % 10)) % 10);
}

export const hasRightCheckDigit = (digits: string): boolean =>
	checkDigit(digits.slice(0, -1)) === digits.slice(-1);

/** The 11 UPC-A digits that a UPC-E's first 7 stand for. */
function expandUpcE(body: string): string {
	const last = body.charAt(6);
	if (last <= "2") return `${body.slice(0, 3)}${last}0000${body.slice(3, 6)}`;
	if (last === "3") return `${body.slice(0, 4)}00000${body.slice(4, 6)}`;
	if (last === "4") return `${body.slice(0, 5)}00000${body.charAt(5)}`;
	return `${body.slice(0, 6)}0000${last}`;
}

export const upcECheckDigit = (body: string): string =>
	checkDigit(expandUpcE(body));

/** The 8 UPC-E digits of a 12-digit UPC-A, or null if it has no short form. */
export function shortenUpcA(digits: string): string | null {
	const body = [
		digits.slice(0, 3) + digits.slice(8, 11) + digits.charAt(3),
		`${digits.slice(0, 4)}${digits.slice(9, 11)}3`,
		`${digits.slice(0, 5)}${digits.charAt(10)}4`,
		digits.slice(0, 6) + digits.charAt(10),
	].find((short) => expandUpcE(short) === digits.slice(0, 11));
	return body ? body + digits.charAt(11) : null;
}

/** The EAN-13 of an ISBN-10, or null if the text is not a valid one. */
export function isbn10ToEan13(text: string): string | null {
	if (!/^\d{9}[\dX]$/i.test(text)) return null;
	const sum = Array.from(text).reduce(
		(total, digit, place) =>
			total + (10 - place) * (/x/i.test(digit) ? 10 : Number(digit)),
		0,
	);
	if (sum % 11 !== 0) return null;
	const body = `978${text.slice(0, 9)}`;
	return body + checkDigit(body);
}

/** True for a whole EAN-8, UPC-E, UPC-A, EAN-13 or GTIN-14. */
export function isProductNumber(text: string): boolean {
	if (!/^(\d{8}|\d{12,14})$/.test(text)) return false;
	return (
		hasRightCheckDigit(text) ||
		(/^[01]\d{7}$/.test(text) && upcECheckDigit(text) === text.charAt(7))
	);
}
