import { countPdfPages } from './countPdfPages';

const encodePdf = (...dictionaries) =>
  btoa(dictionaries.map((text, index) => `${index + 1} 0 obj\n${text}\nendobj\n`).join(''));

it.each([
  ['Skia', '<</Type /Page\n/Resources <<>>>>', '<</Type /Pages\n/Count 2>>'],
  ['Quartz', '<< /Type /Page /Parent 3 0 R >>', '<< /Type /Pages /Count 2 >>'],
])('counts the pages that %s writes', (_name, page, pageTree) => {
  expect(countPdfPages(encodePdf(page, page, pageTree))).toBe(2);
});

it('gives no count for a PDF whose objects are compressed', () => {
  expect(countPdfPages(encodePdf('<< /Type /ObjStm /N 9 >>'))).toBeNull();
});
