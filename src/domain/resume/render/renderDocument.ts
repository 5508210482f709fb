import type { Resume } from '../../../api/generated';
import { joinTexts } from '../../text/joinTexts';
import { PAPER_SIZES } from '../paperSizes';
import { TEMPLATES, type Template } from '../templates';
import {
  buildOutline,
  type Outline,
  type OutlineEntry,
  type OutlineLine,
  type OutlineSection,
} from './buildOutline';
import { buildStyleSheet } from './buildStyleSheet';
import { wrapContactRow } from './wrapContactRow';

/** HTML with its page geometry, which the iOS exporter cannot read from the style sheet. */
export interface PrintDocument {
  html: string;
  widthPt: number;
  heightPt: number;
  marginPt: number;
}

export const CSS_PIXELS_PER_POINT = 96 / 72;
/** Its margins keep the texts on both sides separate runs in the PDF. */
const SEPARATOR = '<i class="separator"> | </i>';
const WEB_ADDRESS = /^(https?:\/\/)?([\w-]+(\.[\w-]+)+([/?#]\S*)?)$/i;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"]/g, character => `&#${character.charCodeAt(0)};`);
}

/** Empty when `html` is empty. */
function wrapHtml(tag: string, className: string, html: string): string {
  return html && `<${tag}${className && ` class="${className}"`}>${html}</${tag}>`;
}

function wrapText(tag: string, className: string, text: string): string {
  return wrapHtml(tag, className, escapeHtml(text));
}

/** Only an HTTP or HTTPS address becomes a link. */
function renderLink(text: string, url = ''): string {
  const [, scheme = 'https://', address] = WEB_ADDRESS.exec(url.trim()) ?? [];
  return address
    ? `<a href="${escapeHtml(scheme + address)}">${escapeHtml(text)}</a>`
    : escapeHtml(text);
}

function renderContactHeader({ fullName, headline, contactRows }: Outline): string {
  const rows = contactRows.flatMap(wrapContactRow).map(row => {
    const details = row.map(({ text, url }) => wrapHtml('span', '', renderLink(text, url)));
    return wrapHtml('p', 'contact', details.join(SEPARATOR));
  });
  const name = wrapText('h1', '', fullName);
  return wrapHtml('header', '', name + wrapText('p', 'headline', headline) + rows.join(''));
}

function renderLine({ label, text }: OutlineLine): string {
  const leadIn = wrapText('b', '', label && text ? `${label}:` : label);
  return wrapHtml('p', 'line', joinTexts([leadIn, escapeHtml(text)], ' '));
}

function renderRow(mainHtml: string, asideText = ''): string {
  const aside = wrapText('p', 'aside', asideText);
  return wrapHtml('div', 'row', (mainHtml || aside) && `<p>${mainHtml}</p>${aside}`);
}

function renderEntryHeader(entry: OutlineEntry, layout: Template['itemLayout']): string {
  const { title, organization, location, dates } = entry;
  const isOrganizationFirst = layout === 'organizationFirst' && entry.isAffiliation;
  const names = isOrganizationFirst ? [organization, title] : [title, organization];
  const [firstName = '', secondName = ''] = names.filter(Boolean);
  const lead = wrapText('b', '', firstName);
  const subtitle = wrapText('span', 'subtitle', secondName);
  const mutedLocation = wrapText('span', 'muted', location);
  switch (layout) {
    case 'singleLine':
      return renderRow(joinTexts([lead, subtitle, mutedLocation], SEPARATOR), dates);
    case 'stacked': {
      const details = [subtitle, mutedLocation, wrapText('span', 'muted', dates)];
      return renderRow(lead) + renderRow(joinTexts(details, SEPARATOR));
    }
    default:
      return renderRow(lead, dates) + renderRow(subtitle, location);
  }
}

/**
 * Keeps `header` on the page of the first block, and the last block on the page of the one before
 * it. WebKit ignores `break-after: avoid`.
 */
function renderBlocks(header: string, blocks: string[]): string {
  const [firstBlock = '', ...otherBlocks] = blocks.filter(Boolean);
  const groups = [wrapHtml('div', 'unbroken', header + firstBlock), ...otherBlocks];
  return groups.slice(0, -2).join('') + wrapHtml('div', 'unbroken', groups.slice(-2).join(''));
}

function renderEntry(entry: OutlineEntry, heading: string, template: Template): string {
  const blocks = [
    ...entry.lines.map(renderLine),
    ...entry.bullets.map(
      bullet => `<p class="bullet"><span class="marker">• </span>${escapeHtml(bullet)}</p>`,
    ),
    wrapHtml('p', 'line muted', renderLink(entry.url, entry.url)),
  ];
  const header = heading + renderEntryHeader(entry, template.itemLayout);
  return wrapHtml('div', 'entry', renderBlocks(header, blocks));
}

function renderResumeSection(
  { heading, lines, entries }: OutlineSection,
  template: Template,
): string {
  const headingHtml = wrapText('h2', '', heading);
  const content =
    lines.length > 0
      ? [renderBlocks(headingHtml, lines.map(renderLine))]
      : entries.map((entry, index) => renderEntry(entry, index === 0 ? headingHtml : '', template));
  return wrapHtml('section', '', content.join(''));
}

/** The one document behind the thumbnail, the preview and the PDF. */
export function renderDocument(
  resume: Resume,
  { widthPt, heightPt } = PAPER_SIZES[resume.paperSize],
): PrintDocument {
  const template = TEMPLATES[resume.templateId];
  const outline = buildOutline(resume);
  const sections = outline.sections.map(section => renderResumeSection(section, template));
  const html = `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=${Math.ceil(widthPt * CSS_PIXELS_PER_POINT)}, minimum-scale=0.1">
<title>${escapeHtml(outline.fullName || resume.name)}</title>
<style>${buildStyleSheet(template, widthPt, heightPt)}</style>
</head>
<body><main>${renderContactHeader(outline)}${sections.join('')}</main></body>
</html>`;
  return { html, widthPt, heightPt, marginPt: template.marginPt };
}
