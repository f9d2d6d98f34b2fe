import { getDirection } from './languages';

const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

/** Keeps an address or a timer in left-to-right order. The result is for display, never for copying. */
export function isolateLeftToRight(text: string, language: string): string {
  if (getDirection(language) === 'ltr') return text;
  return `${LEFT_TO_RIGHT_ISOLATE}${text}${POP_DIRECTIONAL_ISOLATE}`;
}
