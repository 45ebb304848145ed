import { isAbsence } from '../amounts';
import { columnOf, type Block } from '../blocks';
import { dateOrSerialIn } from '../dates';
import { inTurns, type Desk } from '../desk';
import { figureColumns, type FigureReader } from '../figures';
import { textOf } from '../grid';
import { addFigure, newNight, partyNamed, type Night } from '../night';
import { isTotalLabel, summaryIn } from '../words';
import { dated } from './dated';

/** A row for each night, and a column for each player. */
export async function readNightRows(desk: Desk, blocks: Block[], reader: FigureReader) {
  const nights: Night[] = [];
  for (const { body, columns } of blocks) {
    const [date, game, title] = (['date', 'game', 'title'] as const).map((role) =>
      columnOf(columns, role),
    );
    const players = figureColumns(columns)
      .filter((own) => body.some((row) => own.some(({ at }) => !isAbsence(desk.rows[row]![at]))))
      .map((own) => ({ own, person: partyNamed(desk, own[0].heading) }));

    await inTurns(body, desk.progress, (row) => {
      const cells = desk.rows[row]!;
      const words = cells.filter((cell) => cell !== '' && isAbsence(cell));
      const labels = dateOrSerialIn(cells[date!])
        ? cells.filter(isTotalLabel)
        : [cells[date!], words[0]];
      const summary = summaryIn(labels);
      if (summary) {
        desk.leaveOut('summary', { row }, labels.find(Boolean));
        for (const { own, person } of summary === 'total' ? players : [])
          desk.state(person, reader.amountOf(cells[columnOf(own, 'net')]));
        return;
      }
      const night = newNight({ row }, cells[date!], textOf(cells[game!]), textOf(cells[title!]));
      night.remarks = words.join(' ');
      for (const { own, person } of players) addFigure(night, person, reader.figureAt(row, own));
      nights.push(night);
    });
  }
  return dated(desk, nights);
}
