import { parseDraft } from './alias-draft';

it.each([
  'me@inbox.example',
  ' Name <Me@Inbox.Example> ',
  'mailto:me@inbox.example?subject=Hello',
  'mailto:me%40inbox.example',
  'me @ inbox.example',
  'ｍｅ＠ｉｎｂｏｘ．ｅｘａｍｐｌｅ',
  '\u200eme@inbox.example\r\n',
  'me@bücher.example',
])('passes the destination %j to the server', (destination) => {
  expect(parseDraft({ destination, label: '' }).errors).toEqual({});
});

it.each([
  ['  ', 'missingDestination'],
  ['inbox.example', 'invalidDestination'],
  ['@inbox.example', 'invalidDestination'],
  ['me@inbox', 'invalidDestination'],
  [`${'a'.repeat(512)}@inbox.example`, 'invalidDestination'],
])('refuses the destination %j', (destination, expectedError) => {
  expect(parseDraft({ destination, label: '' })).toEqual({
    draft: null,
    errors: { destination: expectedError },
  });
});

it('accepts a label of 40 code points, and trims it', () => {
  const label = '🛒'.repeat(40);
  const { draft } = parseDraft({ destination: 'me@inbox.example', label: ` ${label} ` });
  expect(draft.label).toBe(label);
});

it('refuses a label of 41 code points', () => {
  const { errors } = parseDraft({ destination: 'me@inbox.example', label: 'a'.repeat(41) });
  expect(errors).toEqual({ label: 'labelTooLong' });
});
