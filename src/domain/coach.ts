import type { CoachTurn } from '../../contract/coach';

export interface CoachMessage extends CoachTurn {
  id: string;
  createdAtMs: number;
}

interface TextSpan {
  text: string;
  isBold: boolean;
}

/** Splits `text` at each `**bold**` phrase. A marker without its pair stays in the text. */
export function splitBoldSpans(text: string): TextSpan[] {
  // With a capture group, `split` puts the captured phrases at the odd indexes.
  return text
    .split(/\*\*(.+?)\*\*/)
    .map((part, index) => ({ text: part, isBold: index % 2 === 1 }))
    .filter(span => span.text !== '');
}
