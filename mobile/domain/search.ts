import type { Worker } from './records';

const COMBINING_MARKS = /[\u0300-\u036f]/g;
const PUNCTUATION = /[.,\-/'’]/g;

/** Splits `text` into words without accents, case or the punctuation of names and ids. */
export function getSearchTerms(text: string): string[] {
  const normalizedText = text
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(PUNCTUATION, '')
    .toLowerCase();
  return normalizedText.split(/\s+/).filter((term) => term !== '');
}

/** The text that search terms are matched against. It starts with the name, so it sorts by name. */
export function getWorkerSearchText(
  worker: Pick<Worker, 'fullName' | 'nationalId' | 'employeeCode' | 'cardCode'>,
): string {
  const { fullName, nationalId, employeeCode, cardCode } = worker;
  const codes = [nationalId, employeeCode, cardCode].map((code) =>
    getSearchTerms(code ?? '').join(''),
  );
  return [...getSearchTerms(fullName), ...codes].join(' ');
}
