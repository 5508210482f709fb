import type { Template } from '../templates';

const HEADER_DECORATIONS: Record<Template['headerDecoration'], string> = {
  none: '',
  rule: 'padding-bottom: 12pt; border-bottom: 0.75pt solid var(--tint);',
  doubleRule: 'padding-bottom: 11pt; border-bottom: 3pt double var(--accent);',
  panel: 'padding: 14pt 16pt 16pt; border-radius: 6pt; background: var(--tint);',
  sideBar: 'padding: 2pt 0 3pt 13pt; border-left: 6pt solid var(--accent);',
  topBar: 'padding-top: 10pt; border-top: 9pt solid var(--accent);',
};

const HEADING_DECORATIONS: Record<Template['headingDecoration'], string> = {
  none: '',
  rule: 'padding-bottom: 1pt; border-bottom: 0.75pt solid var(--tint);',
  thickRule: 'padding-bottom: 2pt; border-bottom: 1.5pt solid var(--accent);',
  topRule: 'padding-top: 8pt; border-top: 0.75pt solid var(--tint);',
  twoRules: 'padding: 2.5pt 0; border: solid var(--tint); border-width: 0.75pt 0;',
  fill: 'padding: 2.5pt 5pt; background: var(--tint);',
  sideBar: 'padding-left: 7pt; border-left: 3pt solid var(--tint);',
};

/**
 * Ligatures, letter-spacing above 0.1em, floats and positioned boxes change the text or its order
 * in the PDF, so no template can set them. Backgrounds are tints, legible if a printer drops them.
 */
export function buildStyleSheet(template: Template, widthPt: number, heightPt: number): string {
  return `
@page { size: ${widthPt}pt ${heightPt}pt; margin: ${template.marginPt}pt; }
* { margin: 0; box-sizing: border-box; }
html {
  --accent: ${template.accentColor};
  --tint: ${template.tintColor};
  -webkit-print-color-adjust: exact;
  -webkit-text-size-adjust: none;
}
body {
  font: ${template.bodySizePt}pt/${template.lineHeight} ${template.bodyFont};
  font-variant-ligatures: none;
  color: #1a1a1a;
  overflow-wrap: anywhere;
}
@media screen {
  main { width: ${widthPt}pt; min-height: ${heightPt}pt; padding: ${template.marginPt}pt; background: #fff; }
  main { box-shadow: inset 0 0 0 3px #e5e7eb; }
}
a { color: inherit; text-decoration: none; }
h1, h2 {
  font-family: ${template.displayFont};
  word-spacing: ${template.displayWordSpacingEm ?? 0}em;
  color: var(--accent);
}
h1 { font-size: ${template.nameSizePt}pt; line-height: 1.2; }
header { text-align: ${template.headerAlignment}; ${HEADER_DECORATIONS[template.headerDecoration]} }
.headline { margin: 1pt 0 3pt; font-size: 1.2em; }
.contact { color: #444; }
.contact span { display: inline-block; }
section { margin-top: ${template.lineHeight}em; }
h2 {
  margin-bottom: 6pt;
  font-size: ${template.headingSizePt}pt;
  letter-spacing: 0.04em;
  text-align: ${template.headingAlignment};
  text-transform: uppercase;
  ${HEADING_DECORATIONS[template.headingDecoration]}
}
.unbroken, .bullet { break-inside: avoid; }
.entry + .entry { margin-top: ${(template.lineHeight * 0.75).toFixed(2)}em; }
.row { display: flex; justify-content: space-between; align-items: baseline; }
.aside { flex-shrink: 0; max-width: 40%; margin-left: 14pt; text-align: right; color: #444; }
.entry b { font-size: 1.05em; }
.subtitle { font-style: ${template.isSubtitleItalic ? 'italic' : 'normal'}; color: var(--accent); }
.separator { margin: 0 0.45em; font-style: normal; color: #8a8a8a; }
.muted { color: #444; }
.line, .bullet { margin-top: 2pt; }
.bullet { padding-left: 1.2em; text-indent: -1em; }
.marker { display: inline-block; width: 1em; text-indent: 0; color: var(--accent); }`;
}
