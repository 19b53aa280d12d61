import type { CoachTurn } from '../../contract/coach';

export interface CoachMessage extends CoachTurn {
  id: string;
  createdAtMs: number;
}
