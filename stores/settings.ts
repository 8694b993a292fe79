import type { Settings } from "@/types";
import { createCollection } from "./collection";

const DEFAULTS: Settings = {
	vibrate: true,
	autoOpenLinks: false,
	confirmLinks: true,
	keepHistory: true,
	docExport: "pdf",
};

export const settings = createCollection<Settings & { id: string }>(
	"settings",
	(stored) =>
		[
			stored.vibrate,
			stored.autoOpenLinks,
			stored.confirmLinks,
			stored.keepHistory,
		].every((value) => typeof value === "boolean") &&
		(stored.docExport === "pdf" || stored.docExport === "images"),
);

export const currentSettings = (): Settings => settings.all()[0] ?? DEFAULTS;

export const useSetting = <K extends keyof Settings>(key: K): Settings[K] =>
	settings.useStore((state) => (state.records[0] ?? DEFAULTS)[key]);

export const changeSettings = (change: Partial<Settings>): void =>
	settings.replace([{ ...currentSettings(), ...change, id: "settings" }]);
