import { createRegistrationKey, createSearchKey, normalizeRegistration } from './text';

test.each([
  ['Régent', 'regent'],
  ['İSTANBUL', 'istanbul'],
  ['Işık', 'isik'],
  ['  Super   Cub\u200B ', 'super cub'],
])('folds %p to the search key %p', (text, expected) => {
  expect(createSearchKey(text)).toBe(expected);
});

test.each(['F-GXYZ', 'f gxyz', 'FGXYZ', 'F–GXYZ'])('gives %p the key of F-GXYZ', (registration) => {
  expect(createRegistrationKey(registration)).toBe('fgxyz');
});

test('stores a registration trimmed and in capitals', () => {
  expect(normalizeRegistration(' tc-ain ')).toBe('TC-AIN');
});
