import { isAmount } from '../amounts';
import { columnOf, type Block } from '../blocks';
import { inTurns, type Desk } from '../desk';
import { figureColumns, type FigureReader } from '../figures';
import { addFigure, newNight, partyNamed, type Night } from '../night';
import { isName, summaryIn } from '../words';
import { dated } from './dated';

/** A row for each player, and a column for each night. */
export async function readPlayerRows(desk: Desk, blocks: Block[], reader: FigureReader) {
  const nights: Night[][] = [];
  for (const { body, columns } of blocks) {
    const name = columnOf(columns, 'name');
    const totals = columns.filter(({ role }) => role === 'total');
    const figures = figureColumns(columns);
    const own = figures.map(([{ at, heading }]) => newNight({ column: at }, heading));
    nights.push(own);

    await inTurns(body, desk.progress, (row) => {
      const cells = desk.rows[row]!;
      if (!cells.some(isAmount)) return;
      const label = isName(cells[name]) ? cells[name] : cells.find(isName);
      if (summaryIn([label])) return desk.leaveOut('summary', { row }, label);
      if (!isName(cells[name])) return desk.leaveOut('nameMissing', { row });
      const person = partyNamed(desk, cells[name]);
      for (const [at, night] of own.entries()) {
        if (figures[at]![0].at >= cells.length) break;
        addFigure(night, person, reader.figureAt(row, figures[at]!));
      }
      for (const { at } of totals) desk.state(person, reader.amountOf(cells[at]));
    });
  }
  return dated(desk, nights.flat());
}
