import { strToU8 } from 'fflate';

/** The text must be Latin-1. */
export interface PdfPage {
  title: string;
  lines: string[];
}

function drawText(text: string, font: string, y: number): string {
  return `BT ${font} Tf 56 ${y} Td (${text.replace(/[\\()]/g, '\\$&')}) Tj ET`;
}

function drawPage({ title, lines }: PdfPage, pageNumber: number): string {
  return [
    '0.13 0.2 0.29 rg 0 702 595 140 re f 1 g',
    drawText(title, '/Bold 28', 750),
    '0.15 g',
    ...lines.map((line, index) => drawText(line, '/Regular 15', 650 - index * 28)),
    '0.45 g',
    drawText(`Page ${pageNumber}`, '/Regular 11', 48),
  ].join('\n');
}

/** Writes an uncompressed A4 PDF. */
export function createPdfDocument(pages: PdfPage[]): Uint8Array {
  const firstPageId = 5;
  const getPageId = (index: number) => firstPageId + index * 2;
  const pageReferences = pages.map((_page, index) => `${getPageId(index)} 0 R`).join(' ');
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Kids [${pageReferences}] /Count ${pages.length} >>`,
    ...['Helvetica', 'Helvetica-Bold'].map(
      font => `<< /Type /Font /Subtype /Type1 /BaseFont /${font} /Encoding /WinAnsiEncoding >>`,
    ),
    ...pages.flatMap((page, index) => {
      const content = drawPage(page, index + 1);
      return [
        `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents ${getPageId(index) + 1} 0 R` +
          ' /Resources << /Font << /Regular 3 0 R /Bold 4 0 R >> >> >>',
        `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
      ];
    }),
  ];

  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}`;
  return strToU8(`${body}${crossReferences}${trailer}\n%%EOF\n`, true);
}
