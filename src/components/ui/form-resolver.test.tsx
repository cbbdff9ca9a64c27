import { z } from 'zod';

import { createFormResolver } from './form-resolver';

const resolveForm = createFormResolver(
  z.object({
    name: z.string().trim().min(1, 'required').regex(/\w/, 'letters'),
    points: z.array(z.object({ arm: z.number('armRequired') })),
  }),
);

test('returns the parsed values of a valid form', () => {
  expect(resolveForm({ name: ' Robin ', points: [] })).toEqual({
    values: { name: 'Robin', points: [] },
    errors: {},
  });
});

test('gives a field its first issue', () => {
  expect(resolveForm({ name: '', points: [] }).errors.name.message).toBe('required');
});

test('nests the issue of an array item under its index', () => {
  const { errors } = resolveForm({ name: 'Robin', points: [{ arm: 1 }, { arm: NaN }] });
  expect(errors.points).toEqual([
    undefined,
    { arm: expect.objectContaining({ message: 'armRequired' }) },
  ]);
});
