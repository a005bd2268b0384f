import type { Task } from './types';

export interface SearchEntry {
  task: Task;
  text: string;
}

const NON_ASCII_CHARACTER = /[\u0080-\uffff]/;
const COMBINING_MARKS = /[\u0300-\u036f]/g;

// Letters that Unicode does not decompose, and the apostrophe that phone keyboards substitute.
const PLAIN_FORMS: Record<string, string> = {
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '’': "'",
};
const SPECIAL_CHARACTERS = new RegExp(`[${Object.keys(PLAIN_FORMS).join('')}]`, 'g');

function foldText(text: string): string {
  const lowerCaseText = text.toLowerCase();
  if (!NON_ASCII_CHARACTER.test(lowerCaseText)) return lowerCaseText;
  return lowerCaseText
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(SPECIAL_CHARACTERS, (character) => PLAIN_FORMS[character] ?? character);
}

export function createSearchEntry(task: Task): SearchEntry {
  return { task, text: foldText(`${task.title}\n${task.notes}`) };
}

/** The tasks whose title or notes contain every word of `query`, ignoring case and accents. */
export function searchTasks(entries: readonly SearchEntry[], query: string): Task[] {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return [];
  let matches = entries;
  for (const word of words) matches = matches.filter(({ text }) => text.includes(word));
  return matches.map(({ task }) => task);
}
