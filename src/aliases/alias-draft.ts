import { string } from 'decoders';

export const MAX_LABEL_LENGTH = 40;
const MAX_DESTINATION_LENGTH = 512;

/** Permissive, because the server extracts the address from pasted text and validates it. */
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

/** `draft` is null if any field has an error. */
export function parseDraft(input: AliasDraft): { draft: AliasDraft | null; errors: DraftErrors } {
  const destination = destinationDecoder.decode(input.destination);
  const label = labelDecoder.decode(input.label);
  if (destination.ok && label.ok) {
    return { draft: { destination: destination.value, label: label.value }, errors: {} };
  }
  const errors = { destination: destination.error?.text, label: label.error?.text };
  return { draft: null, errors: errors as DraftErrors };
}
