import type { ContentType } from "@/codes/content";
import type { Fields } from "@/codes/content/shape";
import type { EcLevel, Format } from "@/codes/formats";

/** Times are ISO 8601 strings in UTC. File paths are names within the app's image folder. */
export type Stored = { id: string; createdAt: string };

export type ScanRecord = Stored & {
	format: Format;
	rawValue: string;
	contentType: ContentType;
	parsed: Fields;
	source: "camera" | "gallery";
	favourite: boolean;
};

export type GeneratedCode = Stored & {
	contentType: ContentType;
	fields: Fields;
	encodedValue: string;
	format: Format;
	fgColor: string;
	bgColor: string;
	ecLevel: EcLevel | null;
	size: number;
	label: string;
	favourite: boolean;
	updatedAt: string;
};

export type ScannedDocument = Stored & {
	title: string;
	pageCount: number;
	ocrText: string | null;
	updatedAt: string;
};

export type Point = { x: number; y: number };

/** Clockwise from the top left, as fractions of the picture's width and height. */
export type Corners = readonly [Point, Point, Point, Point];

export type PageFilter = "original" | "enhanced" | "bw";

export type Picture = { uri: string; width: number; height: number };

/** A finished page whose image is still a temporary file. */
export type PageDraft = Picture & { filter: PageFilter; corners: Corners };

export type Page = {
	id: string;
	documentId: string;
	index: number;
	imagePath: string;
	filter: PageFilter;
	corners: Corners;
	width: number;
	height: number;
};

export type CardFields = {
	fullName: string;
	company: string;
	jobTitle: string;
	phones: string[];
	emails: string[];
	website: string;
	address: string;
};

export type BusinessCard = Stored & CardFields & { imagePath: string };

export type TextNote = Stored & {
	title: string;
	body: string;
	sourceImagePath: string | null;
};

export type Settings = {
	vibrate: boolean;
	autoOpenLinks: boolean;
	confirmLinks: boolean;
	keepHistory: boolean;
	docExport: "pdf" | "images";
};

/** A recognised line, with the height of its letters in pixels. */
export type TextLine = { text: string; height: number };

export type Recognition = { text: string; lines: TextLine[] };

/** A temporary picture as it arrives: any size, any rotation. */
export type Shot = { uri: string; opaque: boolean };
