import {markup} from './markup';
import {FOOTER_HEIGHT, PAGE_MARGIN} from './paper';

// Pagination computes the height of every block from these values, so the style sheet must use them too.
export const BODY_TEXT = {fontSize: 12, lineHeight: 17};
export const TITLE_TEXT = {fontSize: 15, lineHeight: 21};
export const SUBTITLE_TEXT = {fontSize: 13.5, lineHeight: 17};
export const NOTE_TEXT = {fontSize: 10, lineHeight: 14};
export const BLOCK_GAP = 12;
export const COLUMN_GAP = 16;
export const HEADING_GAP = 10;
export const PANEL_INSET = 14;
export const ROW_INSET = 4;

const describeFont = ({fontSize, lineHeight}) => `font-size:${fontSize}px;line-height:${lineHeight}px`;

/** Returns the style sheet. It uses only what both WebKit and Chromium print. */
export function buildStyleSheet({paper, palette}) {
  return markup`
@page{margin:0}
*{box-sizing:border-box;margin:0}
body{width:${paper.width}px;margin:0 auto;background:${palette.background};color:${palette.textPrimary};${describeFont(BODY_TEXT)};
  font-family:-apple-system,Roboto,Helvetica,Arial,sans-serif;font-variant-numeric:tabular-nums;overflow-wrap:anywhere;
  -webkit-text-size-adjust:none;-webkit-print-color-adjust:exact}
svg,img{display:block;flex:none;letter-spacing:0}
b,.strong{font-weight:600}
.page{position:relative;height:${paper.height}px;padding:${PAGE_MARGIN}px;overflow:hidden;page-break-inside:avoid}
.page+.page{page-break-before:always}
footer{position:absolute;left:${PAGE_MARGIN}px;right:${PAGE_MARGIN}px;bottom:${PAGE_MARGIN - BLOCK_GAP}px;
  height:${FOOTER_HEIGHT}px;padding-top:6px;border-top:1px solid ${palette.divider}}
.block{margin-bottom:${BLOCK_GAP}px}
.line{display:flex;justify-content:space-between;gap:${COLUMN_GAP}px}
.columns{display:flex;gap:${COLUMN_GAP}px}
.centered{align-items:center}
.fixed{flex:none}
.wrap{display:flex;flex-wrap:wrap;column-gap:${COLUMN_GAP}px}
.title{${describeFont(TITLE_TEXT)};font-weight:600}
.subtitle{${describeFont(SUBTITLE_TEXT)};font-weight:600}
.topic{font-weight:600;color:${palette.primary}}
.note{${describeFont(NOTE_TEXT)};color:${palette.textSecondary}}
.overline{font-size:10px;font-weight:600;letter-spacing:.5px;text-transform:uppercase;color:${palette.textSecondary}}
.muted{color:${palette.textSecondary}}
.warning{font-size:10px;font-weight:600;color:${palette.warning};white-space:nowrap}
.warning.light{font-weight:400}
.entry{padding-top:${BLOCK_GAP - 1}px;border-top:1px solid ${palette.divider}}
.marked{display:inline-flex;vertical-align:top;align-items:center;gap:4px;white-space:nowrap}
.panel{padding:${PANEL_INSET - 1}px;border:1px solid ${palette.brand};border-radius:12px}
.panel.plain{border-color:${palette.divider}}
.panel.notice{border-color:${palette.warningContainer};background:${palette.warningContainer};color:${palette.warning}}
.figure{position:relative;border:1px solid ${palette.divider};border-radius:12px;overflow:hidden}
.tag{position:absolute;left:8px;bottom:8px;padding:1px 8px;border-radius:6px;font-size:10px;font-weight:600;
  background:${palette.darkBackground};color:${palette.darkTextPrimary}}
.tag.light{font-weight:400;background:${palette.background};color:${palette.textSecondary}}
.row{display:flex;align-items:center;padding:${ROW_INSET}px 0 ${ROW_INSET - 1}px;border-bottom:1px solid ${palette.divider}}
.row.heading{background:${palette.surfaceVariant};border-color:${palette.surfaceVariant}}
.row+.row.heading .cell+.cell{visibility:hidden}
.cell{flex:none;padding:0 8px}
.end{text-align:right}
h1{font-size:22px;line-height:28px;font-weight:700;letter-spacing:-.3px}
h2{font-size:17px;line-height:24px;font-weight:700}
.block+.block>h2{padding-top:${HEADING_GAP}px}`;
}
