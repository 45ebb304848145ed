import type { ComponentType } from 'react';

import type { GameLog } from '../../../domain/game/log';
import { MoveGameSheet } from '../../books/MoveGameSheet';
import { DropDialog } from '../Correction/DropDialog';
import { ReseatSheet } from '../Correction/ReseatSheet';
import { SaveSheet } from '../Correction/SaveSheet';
import { DiscardGameDialog } from '../DiscardGameDialog';
import { RulesSheet } from '../Edit/RulesSheet';
import { DealerSheet } from './DealerSheet';
import { EndDialog, UndoDialog } from './GameDialogs';
import { ReentrySheet } from './ReentrySheet';
import { JoinSheet, LeaveSheet, SeatsSheet } from './TableSheets';

interface Props {
  log: GameLog;
  onClose: () => void;
}

/** What can open over the Scoreboard, each under the handle of the button that opens it. */
export const OVERLAYS = {
  reentry: ReentrySheet,
  join: JoinSheet,
  leave: LeaveSheet,
  'next-dealer': DealerSheet,
  seats: SeatsSheet,
  undo: UndoDialog,
  stake: RulesSheet,
  'end-game': EndDialog,
  'move-game': MoveGameSheet,
  'discard-game': DiscardGameDialog,
  reseat: ReseatSheet,
  'save-correction': SaveSheet,
  'drop-correction': DropDialog,
} satisfies Record<string, ComponentType<Props>>;

export type OverlayName = keyof typeof OVERLAYS;
