import fc from 'fast-check';

import { formatFieldText } from './format-quantity';
import { LANGUAGES } from './language';
import { parseDecimal } from './parse-decimal';

describe.each(LANGUAGES)('parseDecimal in %s', (language) => {
  test.each([
    ['412.5', 412.5],
    ['412,5', 412.5],
    ['  412,5\n', 412.5],
    ['+12', 12],
    ['-6.8', -6.8],
    ['−6,8', -6.8],
    ['-0', 0],
    ['4,', 4],
    ['.5', 0.5],
    ['12\u200B00', 1200],
    ['0,125', 0.125],
    ['0.125', 0.125],
    ['1234,567', 1234.567],
    ['1 046,5', 1046.5],
    ['1\u00A0046,5', 1046.5],
    ['1\u202F046.5', 1046.5],
    ['1,046.5', 1046.5],
    ['1.046,5', 1046.5],
    ['1 000', 1000],
    ['1,000,000', 1_000_000],
  ])('reads %p as %p', (text, value) => {
    expect(parseDecimal(text, language)).toEqual({ ok: true, value });
  });

  test.each(['', '   ', '\u200B'])('reports %p as empty, not as 0', (text) => {
    expect(parseDecimal(text, language)).toEqual({ ok: false, reason: 'empty' });
  });

  test.each([
    ['12 kg', 'character'],
    ['1e3', 'character'],
    ['0x10', 'character'],
    ['Infinity', 'character'],
    ['--5', 'character'],
    ['5-', 'character'],
    ['-', 'noDigits'],
    [',', 'noDigits'],
    ['1.2.3', 'separator'],
    ['12 5', 'separator'],
    ['1,04.5', 'separator'],
    ['1,046,5', 'separator'],
    ['1 000,000.5', 'separator'],
    ['9'.repeat(400), 'tooLarge'],
  ])('rejects %p and names the cause', (text, cause) => {
    expect(parseDecimal(text, language)).toEqual({ ok: false, reason: 'invalid', cause });
  });

  test('reads back the text of a field', () => {
    const format = {
      language,
      decimals: 1,
      storedUnitSystem: 'metric',
      displayUnitSystem: 'metric',
    };
    fc.assert(
      fc.property(fc.integer({ min: -99_999_999, max: 99_999_999 }), (thousandths) => {
        const value = thousandths / 1000;
        expect(parseDecimal(formatFieldText(value, 'length', format), language)).toEqual({
          ok: true,
          value,
        });
      }),
      { seed: 400, numRuns: 1000 },
    );
  });
});

describe('one separator before exactly three digits', () => {
  test.each([
    ['1.250', 'en'],
    ['1,250', 'fr'],
    ['1,250', 'tr'],
  ])('is a decimal mark for %p in %s', (text, language) => {
    expect(parseDecimal(text, language)).toEqual({ ok: true, value: 1.25 });
  });

  test.each([
    ['1,000', 'en', ['1000', '1.000']],
    ['-1.250', 'fr', ['-1250', '-1,250']],
    ['412.500', 'tr', ['412500', '412,500']],
  ])('is ambiguous for %p in %s', (text, language, candidates) => {
    expect(parseDecimal(text, language)).toEqual({ ok: false, reason: 'ambiguous', candidates });
  });
});
