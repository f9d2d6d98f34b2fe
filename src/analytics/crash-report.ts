/** In UTF-16 code units. Half of the server's limit, and ample for the frames near the error. */
export const MAX_REPORT_LENGTH = 8_000;

/** In order: an earlier pattern can contain a later one. The server scrubs the report again. */
const REPLACEMENTS: [RegExp, string][] = [
  // The line and column that follow a bundle URL are kept.
  [/\b[a-z]{2,16}:\/\/[^\s)]*?(?=(?::\d+){2}|[\s)]|$)/gi, '<url>'],
  // A frame such as render@main.jsbundle:1:2 is not an e-mail address.
  [/[^\s@<(]{1,64}(?:@|%40)(?![^\s:]+:\d+:\d)[^\s>)]+/g, '<email>'],
  [/"[^"\n]*"|“[^”\n]*”/g, '<text>'],
  [/[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/gi, '<id>'],
  [/(?:\d{1,3}\.){3}\d{1,3}/g, '<address>'],
  // IPv6 and MAC addresses.
  [
    /(?:[0-9a-f]{1,4}:){1,6}(?::[0-9a-f]{0,4}){1,6}|(?:[0-9a-f]{1,4}:){5,7}[0-9a-f]{1,4}/gi,
    '<address>',
  ],
  // Store tokens and transaction ids.
  [/\d{12,}|\b(?=[\w-]*\d)[\w-]{24,}/g, '<id>'],
];

function describeError(error: unknown): string {
  if (!(error instanceof Error)) return `Thrown value of type ${typeof error}`;
  const summary = `${error.name}: ${error.message}`;
  // Not every engine repeats the summary in the stack.
  return error.stack?.includes(summary) ? error.stack : `${summary}\n${error.stack ?? ''}`;
}

/** Drops the word that the cut splits, because no pattern would match its remainder. */
function truncateText(text: string): string {
  if (text.length <= MAX_REPORT_LENGTH) return text;
  return text.slice(0, text.lastIndexOf(' ', MAX_REPORT_LENGTH));
}

/** `privateValues` are removed wherever they occur: free text that no pattern can recognise. */
export function buildCrashReport(error: unknown, privateValues: string[]): string {
  let report = truncateText(describeError(error));
  for (const [pattern, replacement] of REPLACEMENTS) report = report.replace(pattern, replacement);
  // Longest first, because one value can contain another.
  for (const value of [...privateValues].sort((a, b) => b.length - a.length)) {
    report = report.replaceAll(value, '<private>');
  }
  return truncateText(report);
}
