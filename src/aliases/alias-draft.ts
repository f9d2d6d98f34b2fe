import { object, string } from 'decoders';

export const MAX_LABEL_LENGTH = 40;
const MAX_DESTINATION_LENGTH = 512;

/** Loose, because the server extracts the address from pasted forms and has the last word. */
const ADDRESS_PATTERN = /\S\s*(@|%40)\s*[^\s@]+[.。][^\s@]/;

/** Counts code points, as the server does. */
export function getLabelLength(label: string): number {
  return [...label.trim()].length;
}

export type AliasDraft = { destination: string; label: string };

/** Each value is a key under `form.errors` in the `aliases` namespace. */
export type DraftErrors = {
  destination?: 'missingDestination' | 'invalidDestination';
  label?: 'labelTooLong';
};

const destinationDecoder = string
  .transform((text) => text.normalize('NFKC').trim())
  .refine((text) => text !== '', 'missingDestination')
  .refine((text) => text.length <= MAX_DESTINATION_LENGTH, 'invalidDestination')
  .refine((text) => ADDRESS_PATTERN.test(text), 'invalidDestination');

const labelDecoder = string
  .transform((text) => text.trim())
  .refine((text) => getLabelLength(text) <= MAX_LABEL_LENGTH, 'labelTooLong');

const draftDecoder = object({ destination: destinationDecoder, label: labelDecoder });

/** `draft` is null unless `errors` is empty. */
export function parseDraft(input: AliasDraft): { draft: AliasDraft | null; errors: DraftErrors } {
  const { value, error } = draftDecoder.decode(input);
  if (value) return { draft: value, errors: {} };
  const fields = error.type === 'object' ? [...error.fields] : [];
  const entries = fields.filter(([, { text }]) => text).map(([name, { text }]) => [name, text]);
  return { draft: null, errors: Object.fromEntries(entries) };
}
