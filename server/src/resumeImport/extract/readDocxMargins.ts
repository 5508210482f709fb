import { DOMParser } from '@xmldom/xmldom';
import JSZip from 'jszip';

function getParagraphText(paragraph: Element): string {
  const texts = Array.from(paragraph.getElementsByTagName('*'), element => {
    const isTab = element.tagName === 'w:tab' && element.parentNode?.nodeName === 'w:r';
    if (isTab || element.tagName === 'w:br') return '\t';
    return element.tagName === 'w:t' ? element.textContent : '';
  });
  return texts.join('');
}

/** The paragraphs of the page headers and footers, which mammoth does not read. */
export async function readDocxMargins(file: Buffer): Promise<string[]> {
  const archive = await JSZip.loadAsync(file);
  const parts = [/^word\/header\d*\.xml$/, /^word\/footer\d*\.xml$/].flatMap(path =>
    archive.file(path),
  );
  const xmlTexts = await Promise.all(parts.map(part => part.async('string')));
  const paragraphs = xmlTexts.flatMap(xml =>
    Array.from(new DOMParser().parseFromString(xml, 'text/xml').getElementsByTagName('w:p')),
  );
  return paragraphs.map(getParagraphText);
}
