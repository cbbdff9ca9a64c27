import fc from 'fast-check';

import { createPdfFileName } from './report-paths';

test.each([
  ['F-GXYZ', 'F-GXYZ_2027-003.pdf'],
  ['TC/İ%_1', 'TC-I-1_2027-003.pdf'],
  ['../N 123', 'N-123_2027-003.pdf'],
  ['РА', '2027-003.pdf'],
])('names the PDF of %s as %s', (registration, expected) => {
  expect(createPdfFileName([registration, '2027-003'])).toBe(expected);
});

test('any registration gives a short, portable file name', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 120, size: 'max' }), (registration) => {
      expect(createPdfFileName([registration, '2027-003'])).toMatch(
        /^([A-Z0-9][A-Z0-9-]{0,39}_)?2027-003\.pdf$/,
      );
    }),
    { seed: 1 },
  );
});
