import { useState } from 'react';

export interface OpenQuestion<Subject> {
  subject: Subject;
  onConfirm: () => void;
  onCancel: () => void;
}

type Ask<Subject> = (subject: Subject) => Promise<boolean>;

/** Lets a save await the user's answer. The caller renders a dialog while a question is open. */
export function useQuestion<Subject>(): [OpenQuestion<Subject> | undefined, Ask<Subject>] {
  const [question, setQuestion] = useState<OpenQuestion<Subject>>();

  const ask: Ask<Subject> = (subject) =>
    new Promise<boolean>((resolve) =>
      setQuestion({ subject, onConfirm: () => resolve(true), onCancel: () => resolve(false) }),
    ).finally(() => setQuestion(undefined));

  return [question, ask];
}
