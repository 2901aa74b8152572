import {yearOf} from '@/rules/photo/months';
import type {Month, MonthCount} from '@/types/series';

/** One heading and its photos: a month, or a run of months that have few. */
export type GridSection = {
  from: Month;
  to: Month;
  /** Its earliest photo's place in the series. */
  start: number;
  count: number;
  /** The list row of its heading, and that row's distance from the grid's top. */
  row: number;
  top: number;
};

export type GridMetrics = {
  columns: number;
  rowHeight: number;
  headingHeight: number;
  newestFirst: boolean;
};

export type GridLayout = GridMetrics & {sections: GridSection[]; rows: number};

export type GridRow = {
  section: GridSection;
  top: number;
  height: number;
  /** Places in the series, left to right. Null for a heading. */
  places: number[] | null;
};

type Run = Pick<GridSection, 'from' | 'to' | 'start' | 'count'> & {
  sparse: boolean;
};

/** Months that cannot fill a row share a heading with their like, up to a year's end. */
function runsOf(months: MonthCount[], columns: number): Run[] {
  const runs: Run[] = [];
  let start = 0;
  for (const {month, count} of months) {
    const last = runs.at(-1);
    const sparse = count < columns;
    if (
      sparse &&
      last?.sparse &&
      (last.count < columns || yearOf(last.to) === yearOf(month))
    ) {
      last.to = month;
      last.count += count;
    } else {
      runs.push({from: month, to: month, start, count, sparse});
    }
    start += count;
  }
  return runs;
}

export function gridLayout(
  months: MonthCount[],
  metrics: GridMetrics,
): GridLayout {
  const {columns, rowHeight, headingHeight, newestFirst} = metrics;
  const runs = runsOf(months, columns);
  let row = 0;
  let top = 0;
  const sections = (newestFirst ? runs.reverse() : runs).map(run => {
    const section = {...run, row, top};
    const lines = Math.ceil(run.count / columns);
    row += 1 + lines;
    top += headingHeight + lines * rowHeight;
    return section;
  });
  return {...metrics, sections, rows: row};
}

/** The last section that begins at or before this row, or this distance from the top. */
export function sectionAt(
  {sections}: GridLayout,
  key: 'row' | 'top',
  value: number,
): GridSection | undefined {
  let [low, high] = [0, sections.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (sections[middle]![key] <= value) low = middle + 1;
    else high = middle;
  }
  return sections[low - 1];
}

/** Whose heading is held at the top. None while that would cover the next heading. */
export function stuckSection(
  layout: GridLayout,
  scrolled: number,
): GridSection | undefined {
  const section = sectionAt(layout, 'top', scrolled - 1);
  const below = sectionAt(layout, 'top', scrolled + layout.headingHeight - 1);
  return section === below ? section : undefined;
}

export function gridRow(layout: GridLayout, row: number): GridRow {
  const {columns, rowHeight, headingHeight, newestFirst} = layout;
  const section = sectionAt(layout, 'row', row)!;
  const {start, count, top} = section;
  const line = row - section.row - 1;
  if (line < 0) return {section, top, height: headingHeight, places: null};
  const skipped = line * columns;
  return {
    section,
    top: top + headingHeight + line * rowHeight,
    height: rowHeight,
    places: Array.from(
      {length: Math.min(columns, count - skipped)},
      (_, column) => start + inOrder(skipped + column, count, newestFirst),
    ),
  };
}

export function rowOfPlace(
  layout: GridLayout,
  place: number,
): GridRow | undefined {
  const section = layout.sections.find(
    ({start, count}) => place >= start && place < start + count,
  );
  if (!section) return undefined;
  const shown = inOrder(
    place - section.start,
    section.count,
    layout.newestFirst,
  );
  return gridRow(layout, section.row + 1 + Math.floor(shown / layout.columns));
}

/** Turns a place in the series into a place on screen, and back. */
export function inOrder(
  place: number,
  count: number,
  newestFirst: boolean,
): number {
  return newestFirst ? count - 1 - place : place;
}
