const NARROW = /[ ,.:'1iIjlrt]/;
const WIDE = /[mwMW@%]|[^ -\u052f]/u;

/** A generous guess at a line's width in bold Inter, in ems. */
function ems(text: string): number {
  return [...text].reduce(
    (sum, char) =>
      sum + (WIDE.test(char) ? 1.05 : NARROW.test(char) ? 0.42 : 0.68),
    0,
  );
}

/**
 * The largest font size, up to `size`, at which each text fits the width. A
 * capture cannot wait for text to measure itself, nor draw an ellipsis.
 */
export function fittedSize(
  texts: string[],
  width: number,
  size: number,
): number {
  return Math.min(size, ...texts.map(text => width / ems(text)));
}
