import { useCallback, useRef } from "react";

/** A function that keeps its identity and always calls the newest `callback`. */
export function useLatest<A extends unknown[], R>(
	callback: (...args: A) => R,
): (...args: A) => R {
	const latest = useRef(callback);
	latest.current = callback;
	return useCallback((...args: A) => latest.current(...args), []);
}
