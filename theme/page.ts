/** A4, in points. */
export const PAGE_SIZE_PT = { width: 595, height: 842 };
export const PAGE_MARGIN_PT = 40;
export const PAGE_MARGIN_STYLE = `<style>@page { margin: ${PAGE_MARGIN_PT}pt }</style>`;

/** The area inside the margins, in CSS pixels. */
export const PAGE_CONTENT_PX = { width: 686, height: 1016 };
