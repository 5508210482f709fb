import { deflateSync } from 'node:zlib';
import JSZip from 'jszip';

const WORD_NAMESPACE = 'xmlns:w="http://schemas.openxmlformats.org/wordprocessingml/2006/main"';

export const drawText = (text, { x = 50, y, size = 10, isBold = false }) =>
  `BT /${isBold ? 'Bold' : 'Regular'} ${size} Tf ${x} ${792 - y} Td (${text}) Tj ET\n`;

export const drawDot = ({ x, y }) => `${x} ${792 - y + 2} 3 3 re f\n`;

/** One Letter page per content stream. It has no cross-reference table, which pdf.js rebuilds. */
export function buildPdf(pageContents, { trailer = '' } = {}) {
  const font = name => `<</Type/Font/Subtype/Type1/BaseFont/${name}>>`;
  const resources = `<</Font<</Regular ${font('Helvetica')}/Bold ${font('Helvetica-Bold')}>>>>`;
  const pageReferences = pageContents.map((_, index) => `${3 + index * 2} 0 R`).join(' ');
  const objects = [
    '<</Type/Catalog/Pages 2 0 R>>',
    `<</Type/Pages/Count ${pageContents.length}/Kids[${pageReferences}]>>`,
    ...pageContents.flatMap((content, index) => {
      const stream = deflateSync(content).toString('latin1');
      return [
        `<</Type/Page/Parent 2 0 R/MediaBox[0 0 612 792]/Resources${resources}/Contents ${4 + index * 2} 0 R>>`,
        `<</Filter/FlateDecode/Length ${stream.length}>>\nstream\n${stream}\nendstream`,
      ];
    }),
  ];
  const body = objects.map((object, index) => `${index + 1} 0 obj\n${object}\nendobj\n`).join('');
  return Buffer.from(`%PDF-1.4\n${body}trailer\n<</Root 1 0 R${trailer}>>\n%%EOF`, 'latin1');
}

export function buildEncryptedPdf() {
  const hash = `<${'ab'.repeat(32)}>`;
  const trailer = `/ID[<01><01>]/Encrypt<</Filter/Standard/V 1/R 2/P -4/O${hash}/U${hash}>>`;
  return buildPdf([drawText('Secret', { y: 100 })], { trailer });
}

export const buildRun = (text, { isBold = false } = {}) =>
  `<w:r>${isBold ? '<w:rPr><w:b/></w:rPr>' : ''}<w:t xml:space="preserve">${text}</w:t></w:r>`;

export const buildParagraph = (...runs) => `<w:p>${runs.join('')}</w:p>`;

export const buildListItem = text =>
  `<w:p><w:pPr><w:numPr><w:ilvl w:val="0"/><w:numId w:val="1"/></w:numPr></w:pPr>${buildRun(text)}</w:p>`;

export function buildDocx(bodyXml, { headerXml = '' } = {}) {
  const numbering =
    '<w:abstractNum w:abstractNumId="0"><w:lvl w:ilvl="0"><w:numFmt w:val="bullet"/></w:lvl></w:abstractNum>' +
    '<w:num w:numId="1"><w:abstractNumId w:val="0"/></w:num>';
  return new JSZip()
    .file(
      'word/document.xml',
      `<w:document ${WORD_NAMESPACE}><w:body>${bodyXml}</w:body></w:document>`,
    )
    .file('word/numbering.xml', `<w:numbering ${WORD_NAMESPACE}>${numbering}</w:numbering>`)
    .file('word/header1.xml', `<w:hdr ${WORD_NAMESPACE}>${headerXml}</w:hdr>`)
    .generateAsync({ type: 'nodebuffer', compression: 'DEFLATE' });
}

/** The signature of a compound file, and the name of the stream that identifies its content. */
export const buildCompoundFile = streamName =>
  Buffer.concat([Buffer.from('d0cf11e0a1b11ae1', 'hex'), Buffer.from(streamName, 'utf16le')]);
