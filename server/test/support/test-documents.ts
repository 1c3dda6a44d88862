/** Character width of Courier, in text heights. */
const CHARACTER_WIDTH = 0.6;
const LINE_HEIGHT = 1.3;

/** Lays `text` out as a fixed-width page. Two or more spaces separate boxes; a box ending in "~" is a doubtful reading. */
export function createTextPage(text, { digitConfidence = 1 } = {}) {
  return text.split('\n').flatMap((line, lineIndex) =>
    [...line.matchAll(/\S+(?: \S+)*/g)].map((match) => ({
      text: match[0].replace(/~$/, ''),
      digitConfidence: match[0].endsWith('~') ? 0.5 : digitConfidence,
      left: match.index * CHARACTER_WIDTH,
      right: (match.index + match[0].length) * CHARACTER_WIDTH,
      centerY: lineIndex * LINE_HEIGHT,
      height: 1,
    })),
  );
}

function serializePdf(objects, trailerEntries = '') {
  let body = '%PDF-1.4\n';
  const offsets = objects.map((object, index) => {
    const offset = body.length;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
    return `${String(offset).padStart(10, '0')} 00000 n \n`;
  });
  const size = objects.length + 1;
  const table = `xref\n0 ${size}\n0000000000 65535 f \n${offsets.join('')}`;
  const trailer = `trailer\n<< /Size ${size} /Root 1 0 R ${trailerEntries} >>\nstartxref\n${body.length}\n%%EOF\n`;
  return Buffer.from(body + table + trailer, 'latin1');
}

function createStream(content, entries = '') {
  return `<< ${entries} /Length ${content.length} >>\nstream\n${content}\nendstream`;
}

/** `resource` becomes object 3, which `resources` refers to. */
function createPdf(pageContents, { resource, resources, width = 595, height = 842, rotation = 0, trailerEntries }) {
  const pageReferences = pageContents.map((_, index) => `${4 + 2 * index} 0 R`).join(' ');
  const pageEntries = `/Parent 2 0 R /MediaBox [0 0 ${width} ${height}] /Rotate ${rotation} /Resources << ${resources} >>`;
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Kids [${pageReferences}] /Count ${pageContents.length} >>`,
    resource,
    ...pageContents.flatMap((content, index) => [
      `<< /Type /Page ${pageEntries} /Contents ${5 + 2 * index} 0 R >>`,
      createStream(content),
    ]),
  ];
  return serializePdf(objects, trailerEntries);
}

/** Creates a PDF with a text layer: one A4 page of Courier for each text. */
export function createTextPdf(pageTexts, options = {}) {
  const pageContents = pageTexts.map((text) => {
    const lines = text.split('\n').map((line) => `(${line.replace(/[\\()]/g, '\\$&')}) '`);
    return `BT /F1 10 Tf 13 TL 40 800 Td\n${lines.join('\n')}\nET`;
  });
  const resource = '<< /Type /Font /Subtype /Type1 /BaseFont /Courier /Encoding /WinAnsiEncoding >>';
  return createPdf(pageContents, { resource, resources: '/Font << /F1 3 0 R >>', ...options });
}

/** Creates a PDF whose only page is a colour JPEG, as a scanner does. */
export function createScannedPdf(jpeg, { width, height }) {
  const imageEntries = `/Subtype /Image /Width ${width} /Height ${height} /ColorSpace /DeviceRGB /BitsPerComponent 8`;
  const resource = createStream(jpeg.toString('latin1'), `${imageEntries} /Filter /DCTDecode`);
  const content = `${width} 0 0 ${height} 0 0 cm /Scan Do`;
  return createPdf([content], { resource, resources: '/XObject << /Scan 3 0 R >>', width, height });
}

/** Its encryption dictionary holds hashes that the empty password does not match. */
export function createPasswordProtectedPdf() {
  const hash = `<${'ab'.repeat(32)}>`;
  const trailerEntries = `/ID [<01> <01>] /Encrypt << /Filter /Standard /V 1 /R 2 /P -4 /O ${hash} /U ${hash} >>`;
  return createTextPdf(['TOTAL R$ 10,00'], { trailerEntries });
}
