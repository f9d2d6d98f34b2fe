import { buildCrashReport, MAX_REPORT_LENGTH } from './crash-report';

function createError(message: string, frames = ''): Error {
  return Object.assign(new Error(message), { stack: `Error: ${message}${frames}` });
}

it.each([
  ['me+shop@inbox.example', '<email>'],
  ['me%40inbox.example', '<email>'],
  ['198.51.100.23', '<address>'],
  ['2001:db8::1', '<address>'],
  ['2001:db8:0:1:2:3:4:5', '<address>'],
  ['0a:1b:2c:3d:4e:5f', '<address>'],
  ['3f2b8c1e-7a4d-4e9b-b1c2-5d6e7f8a9b0c', '<id>'],
  ['2000000123456789', '<id>'],
  ['https://shop.example/cart?user=7', '<url>'],
  ['"Hotel Lisboa"', '<text>'],
])('replaces %s', (value, expectedText) => {
  expect(buildCrashReport(createError(`Bad ${value} here`), [])).toBe(
    `Error: Bad ${expectedText} here`,
  );
});

it('replaces private values that match no pattern', () => {
  const report = buildCrashReport(createError('Lost Flat 4 Upstairs'), [
    'Flat 4',
    'Flat 4 Upstairs',
  ]);
  expect(report).toBe('Error: Lost <private>');
});

it('keeps function names and bundle positions', () => {
  const frames =
    '\n  at render (http://192.168.1.4:8081/index.bundle:12:34)\nmount@main.jsbundle:1:56';
  expect(buildCrashReport(createError('Failed', frames), [])).toBe(
    'Error: Failed\n  at render (<url>:12:34)\nmount@main.jsbundle:1:56',
  );
});

it('leaves no part of an address that spans the size limit', () => {
  const padding = 'x'.repeat(MAX_REPORT_LENGTH - 'Error:  198.51.'.length);
  expect(buildCrashReport(createError(`${padding} 198.51.100.23`), [])).toBe(`Error: ${padding}`);
});

it('stays within the size limit when replacements lengthen the text', () => {
  const report = buildCrashReport(createError('a@b '.repeat(100_000)), []);
  expect(report.length).toBeLessThanOrEqual(MAX_REPORT_LENGTH);
});

it('omits the content of a thrown value that is not an Error', () => {
  expect(buildCrashReport({ label: 'Shops' }, [])).toBe('Thrown value of type object');
});
