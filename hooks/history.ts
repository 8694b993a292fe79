import { readContent, titleOf } from "@/codes/content";
import { files } from "@/services/files";
import { sharing } from "@/services/sharing";
import { textFile } from "@/services/textFile";
import { codes } from "@/stores/codes";
import { scans } from "@/stores/scans";
import type { GeneratedCode, ScanRecord } from "@/types";
import { toCsv } from "@/utils/csv";

export type Segment = "scanned" | "created";
export type HistoryRecord = ScanRecord | GeneratedCode;

export const isScan = (record: HistoryRecord): record is ScanRecord =>
	"rawValue" in record;

export const valueIn = (record: HistoryRecord): string =>
	isScan(record) ? record.rawValue : record.encodedValue;

/** A network's name and not its raw value, which holds the password. */
export const nameOf = (record: HistoryRecord): string =>
	isScan(record) ? titleOf(readContent(record.rawValue)) : record.label;

/** The value, and its parsed name where escapes or encoding could hide it. */
export function searchTextOf(record: HistoryRecord): string {
	const value = valueIn(record);
	return isScan(record) && !/[\\=%]/.test(value)
		? value
		: `${nameOf(record)}\n${value}`;
}

export async function removeFromHistory(
	segment: Segment,
	ids: readonly string[],
): Promise<void> {
	(segment === "scanned" ? scans : codes).remove(ids);
	await files.clearExports();
}

export async function exportCsv(
	records: readonly HistoryRecord[],
	title: string,
): Promise<void> {
	const csv = toCsv(
		["createdAt", "format", "contentType", "rawValue"],
		records.map((record) => [
			record.createdAt,
			record.format,
			record.contentType,
			valueIn(record),
		]),
	);
	await sharing.shareFile(await textFile(csv, "csv"), title, "csv");
}
