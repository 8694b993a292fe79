import { t } from "i18next";
import { readContent } from "@/codes/content";
import { type CameraResult, type Sighting, toSighting } from "@/codes/sighting";
import { buzz } from "@/services/device";
import { files } from "@/services/files";
import { pickImage } from "@/services/gallery";
import { findCode } from "@/services/imageCodes";
import { stamp } from "@/stores/collection";
import { openScan, useOpenScan } from "@/stores/openScan";
import { scans } from "@/stores/scans";
import { currentSettings } from "@/stores/settings";
import type { ScanRecord } from "@/types";
import { attempt, notify } from "./notify";

const DUPLICATE_MS = 3000;

type Moment = { scan: ScanRecord; at: number };

let taken: Moment[] = [];
let closed: Moment | undefined;

const isRecent = ({ at }: Moment): boolean =>
	Math.abs(Date.now() - at) < DUPLICATE_MS;

const recentMatch = (
	moments: Moment[],
	{ format, value }: Sighting,
): ScanRecord | undefined =>
	moments
		.filter(isRecent)
		.find(({ scan }) => scan.format === format && scan.rawValue === value)
		?.scan;

function takeIn(
	{ format, value }: Sighting,
	source: ScanRecord["source"],
): void {
	const { type, fields } = readContent(value);
	const scan: ScanRecord = {
		...stamp(),
		format,
		rawValue: value,
		contentType: type,
		parsed: fields,
		source,
		favourite: false,
	};
	taken = [...taken.filter(isRecent), { scan, at: Date.now() }];
	const { vibrate, keepHistory } = currentSettings();
	if (vibrate) buzz();
	if (keepHistory) attempt(() => scans.add(scan));
	openScan(scan, true);
}

export function onCameraResult(result: CameraResult): void {
	const sighting = toSighting(result);
	if (!sighting || useOpenScan.getState().scan) return;
	if (!recentMatch(closed ? [...taken, closed] : taken, sighting))
		takeIn(sighting, "camera");
}

export async function scanFromGallery(): Promise<false> {
	const shot = await pickImage();
	if (!shot) return false;
	const sighting = await findCode(shot).finally(() => files.discard(shot.uri));
	const duplicate = sighting && recentMatch(taken, sighting);
	if (!sighting) notify(t("scan.noCode"), "error");
	// A picture was picked on purpose, so a duplicate is shown, though not stored again.
	else if (duplicate) openScan(duplicate, true);
	else takeIn(sighting, "gallery");
	// The picker is its own guard against a double tap.
	return false;
}

/** The code is often still in view, so the camera ignores it for three seconds more. */
export function closeResult(): void {
	const { scan, fresh } = useOpenScan.getState();
	if (scan && fresh) closed = { scan, at: Date.now() };
	useOpenScan.setState({ scan: null });
}
