/** What a student has marked on one open question. */
export interface Marks {
  choice: number | null;
  eliminated: number[];
  flagged: boolean;
}

export type MarkAction =
  | { type: "choose"; choice: number }
  | { type: "toggleRuleOut"; choice: number }
  | { type: "toggleFlag" }
  | { type: "leaveBlank" };

export const UNMARKED: Marks = { choice: null, eliminated: [], flagged: false };

export function applyMark<Marked extends Marks>(marks: Marked, action: MarkAction): Marked {
  const restoring = (choice: number) => marks.eliminated.filter((ruledOut) => ruledOut !== choice);
  switch (action.type) {
    case "choose":
      return { ...marks, choice: action.choice, eliminated: restoring(action.choice) };
    case "toggleRuleOut":
      return marks.eliminated.includes(action.choice)
        ? { ...marks, eliminated: restoring(action.choice) }
        : {
            ...marks,
            choice: marks.choice === action.choice ? null : marks.choice,
            eliminated: [...marks.eliminated, action.choice].sort(),
          };
    case "toggleFlag":
      return { ...marks, flagged: !marks.flagged };
    case "leaveBlank":
      return { ...marks, choice: null };
  }
}
