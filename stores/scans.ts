import { contents } from "@/codes/content";
import { symbologies } from "@/codes/symbologies";
import type { ScanRecord } from "@/types";
import { createCollection } from "./collection";

export const scans = createCollection<ScanRecord>(
	"scans",
	(scan) =>
		typeof scan.id === "string" &&
		typeof scan.createdAt === "string" &&
		typeof scan.rawValue === "string" &&
		(scan.format as string) in symbologies &&
		(scan.contentType as string) in contents,
);
