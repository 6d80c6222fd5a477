/** A decision that the file does not settle. Its text is user-facing. */
export interface ImportQuestion {
  id: string;
  prompt: string;
  options: { value: string; label: string }[];
  /** Any currency code is a valid answer, besides `options`. */
  acceptsAnyCurrency?: boolean;
}

/** The chosen option value by question id. */
export type ImportAnswers = Record<string, string | undefined>;

export interface CellReading<Value> {
  /** `null` for a cell that is empty, unreadable or awaiting the answer to `question`. */
  value: Value | null;
  /** The user-facing cause of an unreadable or doubtful value. */
  problem?: string;
  /** The question that `value` depends on, answered or not. */
  question?: ImportQuestion;
}

const MAX_QUOTED_LENGTH = 40;

/** Quotes the start of a cell for a user-facing message. */
export function quoteCell(text: string): string {
  const characters = [...text.replace(/\s+/g, ' ')];
  const ellipsis = characters.length > MAX_QUOTED_LENGTH ? '…' : '';
  return `“${characters.slice(0, MAX_QUOTED_LENGTH).join('')}${ellipsis}”`;
}
