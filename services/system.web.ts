import type { System } from "./shapes";

// One object: the decoder is thrown away whenever it is given different overrides.
const overrides = { locateFile: (name: string): string => `/engines/${name}` };

export const system: System = {
	openSettings: async () => false,
	onDismiss(listener) {
		const onKey = (event: KeyboardEvent): void => {
			// A dialog above has taken the key if it is already prevented.
			if (event.key === "Escape" && !event.defaultPrevented) listener();
		};
		window.addEventListener("keydown", onKey);
		return () => window.removeEventListener("keydown", onKey);
	},
	onOutsideWrite: (listener) => window.addEventListener("storage", listener),
	async prepareDecoder() {
		// Left alone, it fetches its WebAssembly from a CDN.
		const { prepareZXingModule } = await import("barcode-detector");
		prepareZXingModule({ overrides });
	},
	setLanguage(language) {
		document.documentElement.lang = language;
	},
};
