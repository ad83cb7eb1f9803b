/** A run of words, in points along and across its own writing direction. */
export interface TextSegment {
  /** Lowercase, without accents. */
  text: string;
  left: number;
  right: number;
  baseline: number;
  fontSize: number;
  angleDegrees: number;
}

/** Lines from top to bottom, each with its segments from left to right. */
export type TextLayout = TextSegment[][];

interface PdfTextItem {
  str: string;
  width: number;
  transform: number[];
}

// Distances are multiples of the font size.
const MAX_BASELINE_OFFSET_EM = 0.4;
const MAX_LETTER_GAP_EM = 0.12;
const MAX_WORD_GAP_EM = 0.7;

function convertTextItem({ str, width, transform }: PdfTextItem): TextSegment {
  const [scaleX = 1, skewY = 0, skewX = 0, scaleY = 1, x = 0, y = 0] = transform;
  const angle = Math.atan2(skewY, scaleX);
  const left = x * Math.cos(angle) + y * Math.sin(angle);
  return {
    text: str.normalize('NFKD').replace(/\p{M}/gu, '').replace(/\s+/g, ' ').toLowerCase().trim(),
    left,
    right: left + width,
    baseline: y * Math.cos(angle) - x * Math.sin(angle),
    fontSize: Math.hypot(skewX, scaleY),
    angleDegrees: Math.round((angle * 180) / Math.PI),
  };
}

function isOnSameLine(first: TextSegment, second: TextSegment): boolean {
  const maxOffset = MAX_BASELINE_OFFSET_EM * Math.min(first.fontSize, second.fontSize);
  return (
    first.angleDegrees === second.angleDegrees && first.baseline - second.baseline <= maxOffset
  );
}

function mergeAdjacentSegments(line: TextSegment[]): TextSegment[] {
  const segments: TextSegment[] = [];
  for (const segment of line.toSorted((first, second) => first.left - second.left)) {
    const previous = segments.at(-1);
    const gapEm = previous ? (segment.left - previous.right) / segment.fontSize : Infinity;
    // A large negative gap is overprinted text, whose digits must not be concatenated.
    if (previous && gapEm >= -MAX_LETTER_GAP_EM && gapEm <= MAX_WORD_GAP_EM) {
      previous.text += gapEm > MAX_LETTER_GAP_EM ? ` ${segment.text}` : segment.text;
      previous.right = segment.right;
    } else {
      segments.push({ ...segment });
    }
  }
  return segments;
}

/** Orders text by position: payroll software often draws all the labels, then all the values. */
export function buildTextLayout(items: PdfTextItem[]): TextLayout {
  const segments = items
    .map(convertTextItem)
    .filter(({ text }) => text !== '')
    .sort(
      (first, second) =>
        first.angleDegrees - second.angleDegrees || second.baseline - first.baseline,
    );
  const lines: TextLayout = [];
  for (const segment of segments) {
    const line = lines.at(-1);
    if (line?.[0] && isOnSameLine(line[0], segment)) line.push(segment);
    else lines.push([segment]);
  }
  return lines.map(mergeAdjacentSegments);
}
