import { buildRememberedScale, NO_ADDRESS } from '../../dev/testing/scale-builders';
import { buildDraft, buildTemplate } from '../../dev/testing/weighing-builders';
import {
  disableManualEntry,
  enableManualEntry,
  proposeAssignments,
  recordAssignments,
} from './scale-assignment';
import { assignScale, nameTypedScale } from './weighing-transitions';

const SCALES = [0, 1, 2].map((index) => buildRememberedScale(index));

const listScaleIds = ({ readings }) => readings.map(({ scaleId }) => scaleId);

function buildDraftWithPositions(...positions) {
  const points = positions.map((position, index) => ({
    id: `point-${index}`,
    label: position,
    position,
    arm: index,
  }));
  return buildDraft(buildTemplate({ points }));
}

test('proposes each scale for its last position, in any order of points', () => {
  const proposal = proposeAssignments(buildDraftWithPositions('left', 'right', 'tail'), SCALES);
  expect(listScaleIds(proposal)).toEqual(['24-0118', '24-0119', null]);
});

test('tells points of one position apart by their index', () => {
  const scales = [1, 0].map((index) => buildRememberedScale(index, { lastPosition: 'other' }));
  const proposal = proposeAssignments(buildDraftWithPositions('other', 'other', 'other'), scales);
  expect(listScaleIds(proposal)).toEqual(['24-0117', '24-0118', null]);
});

test('proposes no scale that is in use, and leaves a typed point alone', () => {
  const draft = buildDraft();
  const [, left, right] = draft.readings;
  const changed = nameTypedScale(assignScale(draft, left.id, '24-0117'), right.id, null);
  expect(listScaleIds(proposeAssignments(changed, SCALES))).toEqual([null, '24-0117', null]);
});

test('proposes a scale without an address as the source of a typed weight', () => {
  const proposal = proposeAssignments(buildDraft(), [buildRememberedScale(0, NO_ADDRESS)]);
  expect(proposal.readings[0]).toMatchObject({ source: 'manual', scaleId: '24-0117' });
});

test('manual entry names none of the proposed scales', () => {
  const { readings } = enableManualEntry(proposeAssignments(buildDraft(), SCALES));
  expect(readings).toMatchObject(Array(3).fill({ source: 'manual', scaleId: null }));
});

test('leaving manual entry discards typed weights', () => {
  const draft = enableManualEntry(buildDraft());
  const typed = { ...draft, readings: draft.readings.map((reading) => ({ ...reading, gross: 5 })) };
  const { readings } = disableManualEntry(typed);
  expect(readings).toMatchObject(Array(3).fill({ source: 'scale', gross: null }));
});

test('a scale that takes a point displaces the one that had it', () => {
  const draft = buildDraft();
  const weighing = assignScale(draft, draft.readings[1].id, '24-0117');
  expect(recordAssignments(weighing, SCALES)).toMatchObject([
    { id: '24-0117', lastPosition: 'left', lastPointIndex: 1 },
    { id: '24-0118', lastPosition: null, lastPointIndex: null },
  ]);
});
