/** A4 in points. The system's printer takes one size for the whole file. */
export const PAPER = { width: 595, height: 842 };

const escapeHtml = (text: string): string =>
	text.replace(/[&<>]/g, (mark) => `&#${mark.charCodeAt(0)};`);

/**
 * One sheet for each JPEG, given in base64. Platforms disagree on a point's size in CSS,
 * so a sheet's height is a share of its width, just under A4's 141.5%. With breaks only
 * between sheets, nothing can spill onto a blank page.
 */
export const printHtml = (jpegs: readonly string[], title: string): string =>
	`<!DOCTYPE html><html><head><meta charset="utf-8"><title>${escapeHtml(title)}</title><style>
@page{margin:0}html,body{margin:0}
div{position:relative;padding-top:140.5%;overflow:hidden;page-break-inside:avoid}
div+div{page-break-before:always}
img{position:absolute;top:0;left:0;width:100%;height:100%;object-fit:contain}
</style></head><body>${jpegs.map((jpeg) => `<div><img src="data:image/jpeg;base64,${jpeg}"></div>`).join("")}</body></html>`;
