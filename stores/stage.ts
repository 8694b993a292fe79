import type { View } from "react-native";
import { create } from "zustand";
import { renderPng } from "@/services/png";
import type { PngJob } from "@/services/shapes";

type State = { staged: (PngJob & { onReady(view: View): void }) | null };

/** The code that is laid out behind the screens while a phone captures it. */
export const useStage = create<State>(() => ({ staged: null }));

let queue: Promise<unknown> = Promise.resolve();

/** A temporary PNG of the code. There is one stage, so jobs take turns. */
export function capturePng(job: PngJob): Promise<string> {
	const stage = (): Promise<View> =>
		new Promise((onReady) =>
			useStage.setState({ staged: { ...job, onReady } }),
		);
	const png = queue
		.then(() => renderPng(job, stage))
		.finally(() => useStage.setState({ staged: null }));
	queue = png.catch(() => undefined);
	return png;
}
