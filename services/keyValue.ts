import { createMMKV } from "react-native-mmkv";

export type KeyValue = {
	read(key: string): string | undefined;
	/** Throws, and leaves the old text in place, if there is no room. */
	write(key: string, text: string): void;
};

// By default one bad checksum makes MMKV discard the whole store.
const mmkv = createMMKV({
	id: "records",
	recoveryStrategy: "recover-on-error",
});

export const keyValue: KeyValue = {
	read: (key) => mmkv.getString(key),
	write: (key, text) => mmkv.set(key, text),
};
