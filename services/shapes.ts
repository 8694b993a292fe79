/** What a phone service and its `.web` sibling both provide. */
import type { View } from "react-native";
import type { Colours } from "@/codes/colours";
import type { Figure } from "@/codes/figure";
import type { FileKind } from "@/constants/fileKinds";
import type { Picture, Recognition } from "@/types";

type Append = (chunk: Uint8Array) => void;

export type Files = {
	/** Copies a temporary file into the image folder. */
	keep(uri: string, name: string): Promise<void>;
	uriOf(name: string): Promise<string>;
	remove(name: string): Promise<void>;
	list(): Promise<string[]>;
	read(uri: string): Promise<Uint8Array>;
	/** A new temporary file, written a chunk at a time. */
	temporary(
		kind: FileKind,
		produce: (append: Append) => void | Promise<void>,
	): Promise<string>;
	discard(uri: string): Promise<void>;
	/** Removes what was handed to the share sheet. */
	clearExports(): Promise<void>;
	/** Removes every temporary file. Safe only before any work has begun. */
	clearTemporary(): Promise<void>;
};

export type Sharing = {
	/** Each of these two takes over the temporary file. */
	shareFile(uri: string, title: string, kind: FileKind): Promise<void>;
	saveToPhotos(uri: string, title: string): Promise<"saved" | "denied">;
	shareText(text: string, title: string): Promise<void>;
};

export type PngJob = { figure: Figure; colours: Colours; size: number };

/** Gives a temporary PNG. `stage` lays the code out in a view, where one is needed. */
export type RenderPng = (
	job: PngJob,
	stage: (job: PngJob) => Promise<View>,
) => Promise<string>;

type UprightOptions = { side: number; quality: number; opaque: boolean };

/** A temporary copy that is upright, no longer than `side`, and without metadata. */
export type Upright = (
	uri: string,
	options: UprightOptions,
) => Promise<Picture & { opaque: boolean }>;

/** Loads Skia, on first use. */
export type LoadRaster = () => Promise<typeof import("./raster")>;

export type Recognise = (uri: string) => Promise<Recognition>;

/** Gives a temporary PDF with one page for each picture. */
export type MakePdf = (
	pages: readonly Picture[],
	title: string,
) => Promise<string>;

/** Cropped pages as temporary files, none on cancel. Null where there is no such scanner. */
export type ScanPages = ((limit: number) => Promise<string[]>) | null;

export type System = {
	/** False where the app cannot open its own settings. */
	openSettings(): Promise<boolean>;
	/** Android's back button, or Escape in a browser. Gives the way to stop listening. */
	onDismiss(listener: () => void): () => void;
	/** Fires when another browser tab has changed what is stored. */
	onOutsideWrite(listener: () => void): void;
	/** Readies the barcode decoder. Call it before the camera or gallery uses it. */
	prepareDecoder(): Promise<void>;
	setLanguage(language: string): void;
};
