/** Splits `text` into lines that satisfy `fitsLine`. A word longer than a line is split too. */
export function wrapText(text: string, fitsLine: (line: string) => boolean): string[] {
  return text.split('\n').flatMap((paragraph) => {
    const words = paragraph
      .split(' ')
      .flatMap((word) => (fitsLine(word) ? word : joinIntoLines([...word], '', fitsLine)));
    return joinIntoLines(words, ' ', fitsLine);
  });
}

function joinIntoLines(
  parts: string[],
  separator: string,
  fitsLine: (line: string) => boolean,
): string[] {
  const lines: string[] = [];
  for (const part of parts) {
    const lastLine = lines.at(-1);
    if (lastLine !== undefined && fitsLine(lastLine + separator + part)) {
      lines[lines.length - 1] = lastLine + separator + part;
    } else {
      lines.push(part);
    }
  }
  return lines;
}
