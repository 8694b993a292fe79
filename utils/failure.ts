import type { Texts } from "@/i18n/en";

export type FailureKey = keyof Texts["failure"];

/** An error that has words for the user. It never carries content or a library's text. */
export class Failure extends Error {
	readonly key: FailureKey;

	constructor(key: FailureKey) {
		super(key);
		this.key = key;
	}
}

/** Runs the work, and turns any error that is not yet a `Failure` into this one. */
export async function failingAs<T>(
	key: FailureKey,
	work: () => T | Promise<T>,
): Promise<T> {
	try {
		return await work();
	} catch (error) {
		throw error instanceof Failure ? error : new Failure(key);
	}
}

/** For clean-up, whose failure must not undo or hide the work before it. */
export async function bestEffort(work: () => unknown): Promise<void> {
	try {
		await work();
	} catch {
		// What stays behind is swept at the next start.
	}
}
