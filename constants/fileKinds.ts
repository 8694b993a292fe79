/** Every kind of file that the app writes, by extension. */
export const FILE_KINDS = {
	png: { mimeType: "image/png", UTI: "public.png" },
	jpg: { mimeType: "image/jpeg", UTI: "public.jpeg" },
	svg: { mimeType: "image/svg+xml", UTI: "public.svg-image" },
	pdf: { mimeType: "application/pdf", UTI: "com.adobe.pdf" },
	zip: { mimeType: "application/zip", UTI: "public.zip-archive" },
	csv: { mimeType: "text/csv", UTI: "public.comma-separated-values-text" },
	vcf: { mimeType: "text/x-vcard", UTI: "public.vcard" },
	txt: { mimeType: "text/plain", UTI: "public.plain-text" },
} as const;

export type FileKind = keyof typeof FILE_KINDS;
