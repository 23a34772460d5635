export interface Place {
  file: string;
  line: number;
}

export interface Problem extends Place {
  rule: string;
  message: string;
  /** A warning is printed, but does not fail the check. */
  warning?: boolean;
}

export const problemAt = ({ file, line }: Place, rule: string, message: string): Problem => ({ file, line, rule, message });

/** Thrown while parsing, by code that knows the line but not the file. */
export class SourceError extends Error {
  constructor(readonly line: number, message: string) {
    super(message);
  }
}

export const messageOf = (error: unknown): string => (error instanceof Error ? error.message : String(error));

/** Prints each problem, and returns whether the content passed. */
export function reportProblems(problems: Problem[]): boolean {
  const sorted = [...problems].sort((a, b) => a.file.localeCompare(b.file) || a.line - b.line);
  for (const { file, line, rule, message, warning } of sorted) {
    console.error(`${file}:${line} ${rule} ${warning ? "(warning) " : ""}${message}`);
  }
  return problems.every((problem) => problem.warning);
}
