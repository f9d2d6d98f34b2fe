import * as v from 'valibot';

export const MAX_LABEL_LENGTH = 40;
const MAX_DESTINATION_LENGTH = 512;

/** Loose, because the server extracts the address from pasted forms and has the last word. */
const ADDRESS_PATTERN = /\S\s*(@|%40)\s*[^\s@]+[.。][^\s@]/;

/** Counts code points, as the server does. */
export function getLabelLength(label: string): number {
  return [...label.trim()].length;
}

/** Each message is a key under `form.errors` in the `aliases` namespace. */
const AliasDraftSchema = v.object({
  destination: v.pipe(
    v.string(),
    v.normalize('NFKC'),
    v.trim(),
    v.nonEmpty('missingDestination'),
    v.maxLength(MAX_DESTINATION_LENGTH, 'invalidDestination'),
    v.regex(ADDRESS_PATTERN, 'invalidDestination'),
  ),
  label: v.pipe(
    v.string(),
    v.trim(),
    v.check((label) => getLabelLength(label) <= MAX_LABEL_LENGTH, 'labelTooLong'),
  ),
});

export type AliasDraft = v.InferOutput<typeof AliasDraftSchema>;

export type DraftErrors = {
  destination?: 'missingDestination' | 'invalidDestination';
  label?: 'labelTooLong';
};

/** `draft` is null unless `errors` is empty. */
export function parseDraft(input: AliasDraft): { draft: AliasDraft | null; errors: DraftErrors } {
  const result = v.safeParse(AliasDraftSchema, input, { abortPipeEarly: true });
  if (result.success) return { draft: result.output, errors: {} };
  const entries = result.issues.map((issue) => [v.getDotPath(issue), issue.message]);
  return { draft: null, errors: Object.fromEntries(entries) };
}
