import type { TextLayout, TextSegment } from '../pdf/text-layout';

const MAX_ROW_DISTANCE_EM = 3.5;
/** Colons and dot leaders. A dash is a separator only before a space: otherwise it is a sign. */
const SEPARATOR_PATTERN = /^(?:[\s:.#=_|]|[-–—](?!\d))+/;

export interface LabelledField {
  /** Has the global flag. */
  labelPattern: RegExp;
  /** Is anchored to the start of the text. */
  valuePattern: RegExp;
  /** The widest space between the label and a value beside it. */
  maxGapEm: number;
}

interface LabelledValue {
  text: string;
  /** Only its position, beside or under the label, links the value to the label. */
  isDetached: boolean;
  /** The rest of the value's segment. */
  followingText: string;
}

function removeSeparator(text: string): string {
  return text.replace(SEPARATOR_PATTERN, '');
}

/** A detached value fills its segment, which excludes `69003 lyon` and `12 rue garibaldi`. */
function readDetachedValue(segment: TextSegment | undefined, valuePattern: RegExp): string[] {
  const text = removeSeparator(segment?.text ?? '');
  return valuePattern.exec(text)?.[0] === text ? [text] : [];
}

/** Reads down to the first cell that is not a value, so that a list of workers gives them all. */
function readColumnValues(
  label: TextSegment,
  linesBelow: TextLayout,
  valuePattern: RegExp,
): string[] {
  const values: string[] = [];
  let previousBaseline = label.baseline;
  for (const line of linesBelow) {
    const cells = line.filter(
      ({ left, right, angleDegrees }) =>
        angleDegrees === label.angleDegrees && left < label.right && right > label.left,
    );
    const [cell] = cells;
    if (!cell) continue;
    const cellValues = cells.flatMap((segment) => readDetachedValue(segment, valuePattern));
    const hasOwnLabel = line[line.indexOf(cell) - 1]?.text.endsWith(':');
    const isNear = previousBaseline - cell.baseline <= MAX_ROW_DISTANCE_EM * label.fontSize;
    if (cellValues.length === 0 || hasOwnLabel || !isNear) break;
    values.push(...cellValues);
    previousBaseline = cell.baseline;
  }
  return values;
}

function readDetachedValues(
  label: TextSegment,
  [line = [], ...linesBelow]: TextLayout,
  { valuePattern, maxGapEm }: LabelledField,
): string[] {
  const maxLeft = label.right + maxGapEm * label.fontSize;
  const nextSegment = line.find(
    ({ left, text }) => left >= label.right && left <= maxLeft && removeSeparator(text) !== '',
  );
  const rowValues = readDetachedValue(nextSegment, valuePattern);
  if (rowValues.length > 0 && label.text.endsWith(':')) return rowValues;
  return [...rowValues, ...readColumnValues(label, linesBelow, valuePattern)];
}

/** Tight column headers form one segment, in which only the label's own width is its column. */
function cropSegmentStart(segment: TextSegment, startIndex: number): TextSegment {
  const { text, left, right } = segment;
  return {
    ...segment,
    text: text.slice(startIndex),
    left: left + ((right - left) * startIndex) / text.length,
  };
}

/** Returns every value that follows a label, or stands beside or under it. */
export function findLabelledValues(layout: TextLayout, field: LabelledField): LabelledValue[] {
  return layout.flatMap((line, lineIndex) =>
    line.flatMap((segment) =>
      [...segment.text.matchAll(field.labelPattern)].flatMap((label): LabelledValue[] => {
        const remainder = removeSeparator(segment.text.slice(label.index + label[0].length));
        if (remainder === '') {
          return readDetachedValues(
            cropSegmentStart(segment, label.index),
            layout.slice(lineIndex),
            field,
          ).map((text) => ({
            text,
            isDetached: true,
            followingText: '',
          }));
        }
        const text = field.valuePattern.exec(remainder)?.[0];
        return text
          ? [{ text, isDetached: false, followingText: remainder.slice(text.length) }]
          : [];
      }),
    ),
  );
}
