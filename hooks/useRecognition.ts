import { useEffect, useState } from "react";
import { recognise } from "@/services/ocr";
import type { Recognition } from "@/types";
import { failingAs } from "@/utils/failure";
import { failureText } from "./notify";
import { useLatest } from "./useLatest";

export type Progress =
	| { state: "reading"; page: number; pages: number }
	| { state: "failed"; reason: string }
	| ({ state: "done" } & Recognition);

/** Reads the pages one at a time, from mount until done or unmounted. */
export function useRecognition(
	listPages: () => Promise<readonly { uri: string }[]>,
	onDone?: (text: string) => void,
): Progress {
	const [progress, setProgress] = useState<Progress>({
		state: "reading",
		page: 1,
		pages: 1,
	});
	const list = useLatest(listPages);
	const finish = useLatest((text: string) => onDone?.(text));

	useEffect(() => {
		let wanted = true;
		async function read(): Promise<void> {
			const pages = await list();
			const results: Recognition[] = [];
			for (const { uri } of pages) {
				setProgress({
					state: "reading",
					page: results.length + 1,
					pages: pages.length,
				});
				results.push(await failingAs("recognition", () => recognise(uri)));
				if (!wanted) return;
			}
			const text = results
				.map((result) => result.text.trim())
				.filter(Boolean)
				.join("\n\n");
			finish(text);
			setProgress({
				state: "done",
				text,
				lines: results.flatMap((result) => result.lines),
			});
		}
		read().catch((error: unknown) =>
			setProgress({ state: "failed", reason: failureText(error) }),
		);
		return () => {
			wanted = false;
		};
	}, [list, finish]);

	return progress;
}
