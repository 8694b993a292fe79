import { create, type StoreApi, type UseBoundStore } from "zustand";
import { newId } from "@/services/device";
import { keyValue } from "@/services/keyValue";
import { system } from "@/services/system";
import type { Stored } from "@/types";
import { Failure } from "@/utils/failure";

/** See docs/storage.md. A change of shape needs a new number and a migration. */
const FORMAT_VERSION = 1;

export type CollectionName =
	"scans" | "codes" | "documents" | "pages" | "cards" | "notes" | "settings";

/** With a fault, the stored text is left alone: it shows as empty and refuses writes. */
type State<T> = { records: readonly T[]; fault: "damaged" | "newer" | null };

export type Collection<T> = {
	name: CollectionName;
	useStore: UseBoundStore<StoreApi<State<T>>>;
	all(): readonly T[];
	/** Every change is on disk before it is on screen. A failed one throws a `Failure`. */
	replace(records: readonly T[]): void;
	add(record: T): void;
	update(id: string, change: Partial<T>): void;
	remove(ids: readonly string[]): void;
};

export type Unchecked<T> = Partial<Record<keyof T, unknown>>;

export const stamp = (): Stored => ({
	id: newId(),
	createdAt: new Date().toISOString(),
});

function load<T>(
	name: string,
	isWhole: (record: Unchecked<T>) => boolean,
): State<T> {
	try {
		const text = keyValue.read(name);
		if (text === undefined) return { records: [], fault: null };
		const { version, records } = JSON.parse(text) as {
			version: number;
			records: T[];
		};
		if (version > FORMAT_VERSION) return { records: [], fault: "newer" };
		if (
			version === FORMAT_VERSION &&
			(records as Unchecked<T>[]).every(isWhole)
		) {
			return { records, fault: null };
		}
	} catch {
		// Not JSON, or not a list of objects.
	}
	return { records: [], fault: "damaged" };
}

/** Records under one key, newest first. `isWhole` is plain code: zod is ten times slower. */
export function createCollection<T extends { id: string }>(
	name: CollectionName,
	isWhole: (record: Unchecked<T>) => boolean,
): Collection<T> {
	const useStore = create<State<T>>(() => load(name, isWhole));
	system.onOutsideWrite(() => useStore.setState(load(name, isWhole)));
	const all = (): readonly T[] => useStore.getState().records;

	function replace(records: readonly T[]): void {
		if (useStore.getState().fault) throw new Failure("locked");
		try {
			keyValue.write(
				name,
				JSON.stringify({ version: FORMAT_VERSION, records }),
			);
		} catch {
			throw new Failure("storage");
		}
		useStore.setState({ records });
	}

	return {
		name,
		useStore,
		all,
		replace,
		add: (record) => replace([record].concat(all())),
		update(id, change) {
			if (!all().some((record) => record.id === id)) throw new Failure("gone");
			replace(
				all().map((record) =>
					record.id === id ? { ...record, ...change } : record,
				),
			);
		},
		remove(ids) {
			const gone = new Set(ids);
			replace(all().filter((record) => !gone.has(record.id)));
		},
	};
}

export const useRecords = <T>(collection: Collection<T>): readonly T[] =>
	collection.useStore((state) => state.records);

export const useRecord = <T extends { id: string }>(
	collection: Collection<T>,
	id: string | undefined,
): T | undefined =>
	collection.useStore((state) =>
		id === undefined
			? undefined
			: state.records.find((record) => record.id === id),
	);

export const isText = (value: unknown): value is string =>
	typeof value === "string";

export const isTextList = (value: unknown): boolean =>
	Array.isArray(value) && value.every(isText);
