/** zxing throws for "nothing here". */
export function orNull<T>(read: () => T): T | null {
	try {
		return read();
	} catch {
		return null;
	}
}
