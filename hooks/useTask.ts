import { useRef, useState } from "react";
import { attempt } from "./notify";

/** A second press this soon after a first is the other half of a double tap. */
const DOUBLE_TAP_MS = 400;

export type Task = { run(): Promise<void>; busy: boolean };

/**
 * Work behind a button: it runs once at a time, and a failure is shown. Work that
 * gives `false` did nothing, and may be pressed again at once.
 */
export function useTask(work: () => unknown): Task {
	const [busy, setBusy] = useState(false);
	const blockedUntil = useRef(0);

	async function run(): Promise<void> {
		const start = Date.now();
		if (start < blockedUntil.current) return;
		blockedUntil.current = Number.POSITIVE_INFINITY;
		let done = false;
		await attempt(async () => {
			const result = work();
			if (result instanceof Promise) setBusy(true);
			done = (await result) !== false;
		});
		blockedUntil.current = done ? start + DOUBLE_TAP_MS : 0;
		setBusy(false);
	}

	return { run, busy };
}
