import {
  buildCapturedWeighing,
  buildCorrection,
  buildTemplate,
} from '../../dev/testing/weighing-builders';
import { setMeasuredArms } from './arms';
import { duplicateWeighing, replaceTemplate } from './create-weighing';
import { convertTemplate } from './template-conversion';

const context = { createId: () => 'new-id', now: 9000, unitSystem: 'metric' };
const template = buildTemplate();
const details = {
  registration: 'F-GXYZ',
  serial: '2210',
  operator: 'Aero club',
  location: 'Hangar 2',
  equipmentRef: 'EL-7',
};
const previous = buildCapturedWeighing(template, undefined, {
  ...details,
  state: 'saved',
  fuelState: 'full',
  oilState: 'full',
  remarks: 'After repaint',
  manuallyEdited: true,
  corrections: [buildCorrection()],
  photos: [{ id: 'photo', fileUri: 'photos/photo.jpg', takenAt: 1 }],
});
const measured = setMeasuredArms(previous, [254, 1016, 1016], 500);
const getArms = (weighing) => weighing.readings.map(({ arm }) => arm);

describe('duplicateWeighing', () => {
  test('keeps the aircraft details in a draft dated now', () => {
    expect(duplicateWeighing(previous, template, context)).toMatchObject({
      ...details,
      state: 'draft',
      performedAt: 9000,
    });
  });

  test('clears everything that belongs to the earlier weighing', () => {
    expect(duplicateWeighing(previous, template, context)).toMatchObject({
      fuelState: null,
      oilState: null,
      remarks: '',
      manuallyEdited: false,
      corrections: [],
      photos: [],
      readings: [{ gross: null }, { gross: null }, { gross: null }],
    });
  });

  test('takes a new snapshot of the current template', () => {
    const edited = { ...template, aftLimit: 1200 };
    expect(duplicateWeighing(previous, edited, context).templateSnapshot).toBe(edited);
  });

  test('keeps the old snapshot when the template is hidden', () => {
    const hidden = { ...template, aftLimit: 1200, isHidden: true };
    expect(duplicateWeighing(previous, hidden, context).templateSnapshot).toBe(template);
  });

  test('keeps measured arms with their measurement date', () => {
    const duplicate = duplicateWeighing(measured, template, context);
    expect([getArms(duplicate), duplicate.armsMeasuredAt]).toEqual([[254, 1016, 1016], 500]);
  });

  test('converts measured arms when the template changed its units', () => {
    expect(
      getArms(
        duplicateWeighing(
          measured,
          { ...template, ...convertTemplate(template, 'imperial') },
          context,
        ),
      ),
    ).toEqual([10, 40, 40]);
  });

  test('keeps measured arms after a save in the editor, which gives every point a new id', () => {
    const points = template.points.map((point) => ({ ...point, id: `new-${point.id}` }));
    const edited = { ...template, points, aftLimit: 1200 };
    expect(getArms(duplicateWeighing(measured, edited, context))).toEqual([254, 1016, 1016]);
  });

  test('keeps each measured arm with its point when the points are reordered', () => {
    const reordered = { ...template, points: [...template.points].reverse() };
    expect(getArms(duplicateWeighing(measured, reordered, context))).toEqual([1016, 1016, 254]);
  });

  test('identifies points with one position and one template arm by their labels', () => {
    const points = template.points.map((point) => ({ ...point, position: 'other' }));
    const source = buildCapturedWeighing({ ...template, points });
    const reordered = { ...template, points: [...points].reverse() };
    expect(
      getArms(duplicateWeighing(setMeasuredArms(source, [99, 998, 1002], 500), reordered, context)),
    ).toEqual([1002, 998, 99]);
  });

  test('dates arms that were typed for a backdated weighing as its report does', () => {
    const backdated = setMeasuredArms(
      { ...previous, performedAt: 300 },
      [1, 2, 2],
      previous.createdAt,
    );
    expect(duplicateWeighing(backdated, template, context).armsMeasuredAt).toBe(300);
  });

  test.each([
    ['datum', { datumNote: 'Firewall' }],
    ['arms', { points: template.points.map((point) => ({ ...point, arm: point.arm + 50 })) }],
    ['point count', { points: template.points.slice(0, 2) }],
  ])('drops measured arms when the template changed its %s', (_name, changes) => {
    expect(
      duplicateWeighing(measured, { ...template, ...changes }, context).armsMeasuredAt,
    ).toBeNull();
  });
});

test('drops the figures of the old datum when the template is replaced', () => {
  const replaced = replaceTemplate(measured, buildTemplate({}, [5, 50, 50]), context.createId);
  expect(replaced).toMatchObject({
    ...details,
    state: 'draft',
    armsMeasuredAt: null,
    corrections: [],
    readings: [5, 50, 50].map((arm) => ({ arm, gross: null })),
  });
});
