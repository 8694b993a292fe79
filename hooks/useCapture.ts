import { useEffect, useRef, useState } from "react";
import { files } from "@/services/files";
import { type WorkingCopy, workingCopy } from "@/services/pages";
import type { PageDraft, Shot } from "@/types";
import { Failure } from "@/utils/failure";
import { notifyFailure } from "./notify";

export type Capture = {
	pages: readonly PageDraft[];
	/** The shot whose corners and filter are being chosen. */
	current: WorkingCopy | null;
	/** Shots that are not yet pages, the current one included. */
	waiting: number;
	/** How many more pages fit. */
	room: number;
	/** Queues the shots that fit, and refuses the rest with a message. */
	add(shots: readonly Shot[]): void;
	/** Ends the current shot, with the page made from it or without one. */
	settle(page?: PageDraft): void;
	move(from: number, to: number): void;
	remove(index: number): void;
};

/** Pages on their way to being saved. Shots are opened one at a time, to bound memory. */
export function useCapture(limit: number): Capture {
	const [pages, setPages] = useState<readonly PageDraft[]>([]);
	const [queue, setQueue] = useState<readonly Shot[]>([]);
	const [current, setCurrent] = useState<WorkingCopy | null>(null);
	const room = limit - pages.length - queue.length;
	const [next] = queue;

	useEffect(() => {
		if (!next) return;
		const copy = workingCopy(next);
		copy.then(setCurrent, (error: unknown) => {
			notifyFailure(error);
			setQueue((shots) => shots.slice(1));
		});
		return () => {
			copy.then(
				({ uri }) => files.discard(uri),
				() => undefined,
			);
		};
	}, [next]);

	const temporary = useRef<readonly { uri: string }[]>([]);
	temporary.current = [...pages, ...queue.slice(1)];
	useEffect(
		() => () => {
			for (const { uri } of temporary.current) files.discard(uri);
		},
		[],
	);

	return {
		pages,
		current,
		waiting: queue.length,
		room,
		add(shots) {
			for (const { uri } of shots.slice(room)) files.discard(uri);
			if (shots.length > room)
				notifyFailure(new Failure(limit > 1 ? "pageLimit" : "onePage"));
			setQueue((before) => [...before, ...shots.slice(0, room)]);
		},
		settle(page) {
			if (page) setPages((before) => [...before, page]);
			setCurrent(null);
			setQueue((shots) => shots.slice(1));
		},
		move(from, to) {
			const moved = [...pages];
			moved.splice(to, 0, ...moved.splice(from, 1));
			setPages(moved);
		},
		remove(index) {
			const page = pages[index];
			if (page) files.discard(page.uri);
			setPages(pages.filter((other) => other !== page));
		},
	};
}
