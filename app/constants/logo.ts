/** The mark is a heart made of spreadsheet cells, in a square of this size. */
export const LOGO_SIZE = 100

const CELL_PITCH = 14.5
export const LOGO_CELL_SIZE = 13
export const LOGO_CELL_RADIUS = 3

/** "#" is a cell, and "=" is a cell of the selected row, which takes the data tint. */
const CELL_ROWS = [".##.##.", "#######", "=======", ".#####.", "..###..", "...#..."]

export const LOGO_CELLS = CELL_ROWS.flatMap((row, rowIndex) =>
  [...row].flatMap((symbol, columnIndex) =>
    symbol === "."
      ? []
      : { x: columnIndex * CELL_PITCH, y: (rowIndex + 0.6) * CELL_PITCH, isTinted: symbol === "=" },
  ),
)
