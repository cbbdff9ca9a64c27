import { eq } from 'drizzle-orm';

import { createTestDatabase } from '../../../dev/testing/create-test-database';
import { storeWeighing } from '../../../dev/testing/store-records';
import {
  buildCapturedWeighing,
  buildCorrection,
  buildDraft,
} from '../../../dev/testing/weighing-builders';
import { readings } from '../schema';
import {
  deleteUnfinishedWeighing,
  findWeighing,
  listUnfinishedWeighings,
  updateWeighing,
} from './weighings';

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

const storeSavedWeighing = () =>
  storeWeighing(database, buildCapturedWeighing(undefined, undefined, { state: 'saved' }));

test('reads back a weighing whole, unrounded and in order', () => {
  const weighing = buildCapturedWeighing(undefined, [0.1 + 0.2, 400 / 3, 400], {
    corrections: [buildCorrection({ id: 'b' }), buildCorrection({ id: 'a' })],
    photos: [{ id: 'photo', fileUri: 'photos/photo.jpg', takenAt: 1 }],
  });
  storeWeighing(database, weighing);
  expect(findWeighing(database, weighing.id)).toEqual(weighing);
});

test('stores the net weight of a reading', () => {
  const weighing = buildCapturedWeighing();
  weighing.readings[0].tare = 2.5;
  storeWeighing(database, weighing);
  expect(
    database.select().from(readings).where(eq(readings.id, weighing.readings[0].id)).get().net,
  ).toBe(197.5);
});

test('lists unfinished weighings, newest first', () => {
  const older = storeWeighing(database, buildDraft(undefined, { createdAt: 1 }));
  const newer = storeWeighing(
    database,
    buildCapturedWeighing(undefined, undefined, { createdAt: 2 }),
  );
  storeSavedWeighing();
  expect(listUnfinishedWeighings(database)).toEqual([newer, older]);
});

test('keeps the stored weighing when an update fails half-way', () => {
  const weighing = storeWeighing(database);
  const duplicateIds = (stored) => ({
    ...stored,
    corrections: [buildCorrection({ id: 'a' }), buildCorrection({ id: 'a' })],
  });
  expect(() => updateWeighing(database, weighing.id, duplicateIds)).toThrow();
  expect(findWeighing(database, weighing.id)).toEqual(weighing);
});

test('refuses to store a figure that is not a number', () => {
  const { id } = storeWeighing(database);
  expect(() =>
    updateWeighing(database, id, (stored) => ({
      ...stored,
      corrections: [buildCorrection({ arm: NaN })],
    })),
  ).toThrow('arm');
});

test('refuses to update a saved weighing', () => {
  const { id } = storeSavedWeighing();
  expect(() => updateWeighing(database, id, (stored) => ({ ...stored, remarks: 'Later' }))).toThrow(
    'read-only',
  );
});

test('does not discard a saved weighing', () => {
  const weighing = storeSavedWeighing();
  deleteUnfinishedWeighing(database, weighing.id);
  expect(findWeighing(database, weighing.id)).toEqual(weighing);
});

test('deletes the readings with their weighing', () => {
  deleteUnfinishedWeighing(database, storeWeighing(database).id);
  expect(database.select().from(readings).all()).toEqual([]);
});
