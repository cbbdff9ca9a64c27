import {
  buildCapturedWeighing,
  buildCorrection,
  buildDraft,
} from '../../dev/testing/weighing-builders';
import {
  assignScale,
  beginEditing,
  captureWeighing,
  editReading,
  finishEditing,
  hasManualValues,
  markSaved,
  nameTypedScale,
  reopenWeighing,
  setReadingSource,
  setStep,
  updateReading,
} from './weighing-transitions';

const draft = buildDraft();
const captured = captureWeighing(draft, [200, 400, 400]);
const [noseId, leftId] = draft.readings.map(({ id }) => id);
const edited = finishEditing(editReading(beginEditing(captured), noseId, { gross: 201 }));
const getGrossWeights = (weighing) => weighing.readings.map(({ gross }) => gross);

describe('captureWeighing', () => {
  test('stores the gross weights unrounded', () => {
    const weighing = captureWeighing(draft, [200.123456, 400, 400]);
    expect([weighing.state, getGrossWeights(weighing)]).toEqual([
      'captured',
      [200.123456, 400, 400],
    ]);
  });

  test.each([[[200, 400]], [[0, 0, 0]], [[-1, 400, 400]], [[20_001, 400, 400]]])(
    'refuses %p',
    (weights) => {
      expect(() => captureWeighing(draft, weights)).toThrow(
        'incomplete reading or no total weight',
      );
    },
  );
});

describe('editing', () => {
  test('returns a captured weighing to draft with its values', () => {
    expect(beginEditing(captured)).toMatchObject({ state: 'draft', readings: captured.readings });
  });

  test.each([{ gross: 201 }, { tare: 1 }])('flags the change %p', (patch) => {
    expect(editReading(beginEditing(captured), noseId, patch).manuallyEdited).toBe(true);
  });

  test('does not flag a value that is typed again unchanged', () => {
    expect(editReading(beginEditing(captured), noseId, { gross: 200 }).manuallyEdited).toBe(false);
  });

  test('clears the flag when every point is recaptured from scales', () => {
    expect(captureWeighing(reopenWeighing(edited), [200, 400, 400]).manuallyEdited).toBe(false);
  });

  test('keeps the flag when a recaptured point is typed', () => {
    expect(
      captureWeighing(setReadingSource(edited, noseId, 'manual'), [200, 400, 400]).manuallyEdited,
    ).toBe(true);
  });
});

describe('reopening', () => {
  test('clears scale values and keeps typed ones', () => {
    const mixed = captureWeighing(setReadingSource(draft, noseId, 'manual'), [200, 400, 400]);
    expect(getGrossWeights(reopenWeighing(mixed))).toEqual([200, null, null]);
  });

  test('does not happen on a visit to an earlier step', () => {
    expect(setStep(captured, 'live')).toBe(captured);
  });

  test('happens when a tare changes outside Edit values', () => {
    expect(updateReading(captured, noseId, { tare: 2 }).state).toBe('draft');
  });

  test('does not happen when a typed point changes, so the scale values stay', () => {
    const mixed = captureWeighing(setReadingSource(draft, noseId, 'manual'), [200, 400, 400]);
    const changed = finishEditing(updateReading(mixed, noseId, { gross: 201 }));
    expect(getGrossWeights(changed)).toEqual([201, 400, 400]);
  });

  test('never turns a scale value into a typed one', () => {
    expect(setReadingSource(captured, noseId, 'manual').readings[0].gross).toBeNull();
  });
});

describe('assignScale', () => {
  const tared = updateReading(assignScale(draft, noseId, 'A'), noseId, { tare: 2 });

  test('takes the scale from the point that had it', () => {
    expect(assignScale(tared, leftId, 'A').readings.map(({ scaleId }) => scaleId)).toEqual([
      null,
      'A',
      null,
    ]);
  });

  test('resets the tare when the scale changes', () => {
    expect(assignScale(tared, noseId, 'B').readings[0].tare).toBe(0);
  });

  test.each([
    ['B', 0],
    ['A', 2],
    [null, 2],
  ])('leaves a point that is then typed from scale %p with a tare of %p', (scaleId, expected) => {
    expect(nameTypedScale(tared, noseId, scaleId).readings[0].tare).toBe(expected);
  });

  test('keeps the tare when the same scale is chosen again', () => {
    expect(assignScale(tared, noseId, 'A').readings[0].tare).toBe(2);
  });
});

describe('markSaved', () => {
  test('refuses a draft', () => {
    expect(() => markSaved(draft)).toThrow('has state "draft"');
  });

  test('refuses corrections that leave no weight', () => {
    const corrections = [buildCorrection({ amount: { type: 'weight', weight: 1000 } })];
    expect(() => markSaved(buildCapturedWeighing(undefined, undefined, { corrections }))).toThrow(
      'leave no weight',
    );
  });

  test.each([
    ['reopenWeighing', reopenWeighing],
    ['beginEditing', beginEditing],
    ['captureWeighing', (weighing) => captureWeighing(weighing, [1, 1, 1])],
    ['updateReading', (weighing) => updateReading(weighing, noseId, { tare: 1 })],
    ['editReading', (weighing) => editReading(weighing, noseId, { tare: 1 })],
  ])('makes %s fail afterwards', (_name, transition) => {
    expect(() => transition(markSaved(captured))).toThrow('has state "saved"');
  });
});

test.each([
  ['scale readings alone', false, captured],
  ['one typed point', true, setReadingSource(draft, noseId, 'manual')],
  ['an edited value', true, edited],
])('hasManualValues for %s is %p', (_name, expected, weighing) => {
  expect(hasManualValues(weighing)).toBe(expected);
});
