import { create } from "zustand";
import type { ScanRecord } from "@/types";

/** The scan in the Code Result sheet. It is `fresh` when it has only just been read. */
export const useOpenScan = create<{ scan: ScanRecord | null; fresh: boolean }>(
	() => ({
		scan: null,
		fresh: false,
	}),
);

export const openScan = (scan: ScanRecord, fresh = false): void =>
	useOpenScan.setState({ scan, fresh });
