import type { SpecimenContent } from './specimen-contents';

const TEXT_COLOR = '#11231E';
const LABEL_COLOR = '#52615B';

function drawText(text: string, x: number, y: number, attributes: string): string {
  return `<text x="${x}" y="${y}" ${attributes}>${text}</text>`;
}

function wrapSvg(width: number, height: number, elements: string[]): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" font-family="sans-serif" fill="${TEXT_COLOR}">
    <rect width="${width}" height="${height}" fill="#FFFDF7"/>${elements.join('')}
    ${drawText('SPÉCIMEN', width / 2, height - 24, `font-size="18" letter-spacing="8" text-anchor="middle" fill="${LABEL_COLOR}"`)}
  </svg>`;
}

function drawCard({ color, issuer, title, fields }: SpecimenContent): string {
  return wrapSvg(856, 540, [
    `<rect width="856" height="540" fill="${color}" opacity="0.1"/><rect width="856" height="104" fill="${color}"/>`,
    drawText(title, 40, 66, 'font-size="36" font-weight="bold" fill="white"'),
    `<g fill="${color}" opacity="0.45"><rect x="40" y="144" width="220" height="280" rx="16" opacity="0.35"/><circle cx="150" cy="254" r="56"/><path d="M60 424a90 96 0 0 1 180 0z"/></g>`,
    drawText(issuer, 40, 462, `font-size="20" fill="${LABEL_COLOR}"`),
    ...fields.flatMap(([label, value], index) => [
      drawText(label, 300, 170 + index * 100, `font-size="21" fill="${LABEL_COLOR}"`),
      drawText(
        value,
        300,
        210 + index * 100,
        `font-size="${Math.min(32, 780 / value.length)}" font-weight="bold"`,
      ),
    ]),
  ]);
}

function drawPage({ color, issuer, title, fields }: SpecimenContent): string {
  return wrapSvg(700, 990, [
    `<rect x="60" y="60" width="68" height="68" rx="18" fill="${color}"/>`,
    drawText(
      issuer.charAt(0),
      94,
      108,
      'font-size="40" font-weight="bold" text-anchor="middle" fill="white"',
    ),
    drawText(issuer, 148, 104, `font-size="28" font-weight="bold" fill="${color}"`),
    drawText(title, 60, 220, 'font-size="36" font-weight="bold"'),
    `<rect x="60" y="260" width="580" height="${fields.length * 54 + 30}" rx="16" fill="${color}" opacity="0.09"/>`,
    ...fields.flatMap(([label, value], index) => [
      drawText(label, 84, 310 + index * 54, `font-size="20" fill="${LABEL_COLOR}"`),
      drawText(
        value,
        616,
        310 + index * 54,
        `font-size="${Math.min(21, 660 / value.length)}" font-weight="bold" text-anchor="end"`,
      ),
    ]),
    ...[580, 530, 560, 320].map(
      (width, index) =>
        `<rect x="60" y="${630 + index * 30}" width="${width}" height="11" rx="5" fill="#D8DAD5"/>`,
    ),
    `<g fill="none" stroke-width="3"><circle cx="170" cy="840" r="56" stroke="${color}"/><circle cx="170" cy="840" r="42" stroke="${color}"/>`,
    `<path d="M420 866c30-80 60-70 34-10 30-50 44-30 40 0 24-34 30 4 56-12l56-14" stroke="${TEXT_COLOR}"/></g>`,
  ]);
}

/** Returns the SVG source of a fictional document. */
export function drawSpecimen(
  content: SpecimenContent,
  holderName: string,
  expiresAt?: string,
): string {
  const fields: SpecimenContent['fields'] = [['Titulaire', holderName], ...content.fields];
  if (expiresAt) fields.push(['Valable jusqu’au', expiresAt.split('-').reverse().join('/')]);
  const drawFormat = content.format === 'card' ? drawCard : drawPage;
  return drawFormat({ ...content, fields });
}
