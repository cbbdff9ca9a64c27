import { fireEvent, screen } from '@testing-library/react-native';

import { storeTemplate, storeWeighing } from '../../../../dev/testing/store-records';
import { fillField, pressControl } from '../../../../dev/testing/interactions';
import { advanceTime, renderApp } from '../../../../dev/testing/render-app';
import { buildDraft, buildTemplate } from '../../../../dev/testing/weighing-builders';

import { findTemplate, listTemplateSummaries } from '@/db/repositories/templates';
import { findWeighing } from '@/db/repositories/weighings';

const template = buildTemplate({ lemac: 700, macLength: 1200, fwdLimit: 850, aftLimit: 1000 });
const LIMIT_ERROR = 'The forward limit must be less than the aft limit.';

const listValues = (label) => screen.getAllByLabelText(label).map(({ props }) => props.value);

async function renderEditor() {
  const app = await renderApp({
    url: `/templates/${template.id}`,
    prepare: ({ database }) => storeTemplate(database, template),
  });
  return { ...app, readTemplate: () => findTemplate(app.database, template.id) };
}

function listUserTemplates(database) {
  return listTemplateSummaries(database)
    .filter(({ isPredefined }) => !isPredefined)
    .map(({ id }) => findTemplate(database, id));
}

describe('a new template', () => {
  test('is saved once, under a brand added from the picker, and then listed', async () => {
    const app = await renderApp({ url: '/templates' });
    await pressControl('New template');
    await pressControl('Brand');
    fireEvent.changeText(screen.getByRole('searchbox'), 'Aeronca');
    await pressControl(/Add brand/);
    await fillField('Brand name', 'Aeronca');
    await pressControl('Add');
    await fillField('Model name', ' 7AC  Champion ');
    await pressControl('Tailwheel', 'radio');
    await fillField('Point 1 arm', '120');
    await fillField('Point 2 arm', '120');
    await fillField('Point 3 arm', '3 768');
    const saveButton = screen.getByRole('button', { name: 'Save' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime(200);

    expect(app.getPathname()).toBe('/templates');
    expect(screen.getByText('7AC Champion')).toBeOnTheScreen();
    expect(listUserTemplates(app.database)).toMatchObject([
      {
        brandName: 'Aeronca',
        gearType: 'tailwheel',
        lemac: null,
        points: [
          { position: 'left', arm: 120 },
          { position: 'right', arm: 120 },
          { position: 'tail', arm: 3768, label: { en: 'Tail wheel', tr: 'Kuyruk tekeri' } },
        ],
      },
    ]);
  });

  test('shows each missing field at once, and a blank arm is an error, not 0', async () => {
    const { database } = await renderApp({ url: '/templates/new' });
    await pressControl('Save');
    expect(screen.getByText('Choose a brand.')).toBeOnTheScreen();
    expect(screen.getByText('This is required.')).toBeOnTheScreen();
    expect(screen.getAllByText(/^Enter the arm/)).toHaveLength(3);
    expect(listUserTemplates(database)).toEqual([]);
  });
});

describe('typing figures', () => {
  test('4 , 5 typed one key at a time is 4.5 and the field is never reset', async () => {
    const { readTemplate } = await renderEditor();
    for (const text of ['4', '4,', '4,5']) {
      await fillField('Point 1 arm', text);
      expect(screen.getByLabelText('Point 1 arm')).toHaveDisplayValue(text);
    }
    await pressControl('Save');
    expect(readTemplate().points[0].arm).toBe(4.5);
  });

  test('1200 pasted with a zero-width space inside is 1200', async () => {
    const { readTemplate } = await renderEditor();
    await fillField('Aft limit', '12\u200B00');
    await pressControl('Save');
    expect(readTemplate().aftLimit).toBe(1200);
  });

  test.each(['1,000', '70o'])('%j in an optional field is not saved as blank', async (text) => {
    const { readTemplate } = await renderEditor();
    await fillField('LEMAC', text);
    await pressControl('Save');
    expect(screen.getByRole('alert')).toBeOnTheScreen();
    expect(readTemplate()).toEqual(template);
  });

  test('reversed limits are refused until either one is corrected', async () => {
    const { readTemplate } = await renderEditor();
    await fillField('Forward limit', '900');
    await fillField('Aft limit', '800');
    await pressControl('Save');
    expect(screen.getByText(LIMIT_ERROR)).toBeOnTheScreen();
    expect(readTemplate()).toEqual(template);
    await fillField('Aft limit', '950');
    expect(screen.queryByText(LIMIT_ERROR)).toBeNull();
  });

  test('the drawing follows the typing, and a nose behind the mains is pointed out', async () => {
    await renderEditor();
    await fillField('Point 1 arm', '1500');
    expect(screen.getByRole('img')).toHaveAccessibleName(/1,500 Nose/);
    expect(screen.getByText(/The nose point is not forward/)).toBeOnTheScreen();
    await fillField('Point 1 arm', '-1500');
    expect(screen.getByRole('img')).toHaveAccessibleName(/−1,500 Nose; Datum/);
    expect(screen.queryByText(/The nose point is not forward/)).toBeNull();
  });
});

describe('the unit system', () => {
  test('converts every field, and switching back changes no stored value', async () => {
    const { readTemplate } = await renderEditor();
    await fillField('Maximum take-off weight', '1000');
    await pressControl('Imperial', 'radio');
    expect(listValues(/^(Point 1 arm|LEMAC|Forward limit|Maximum take-off weight)$/)).toEqual([
      '3.937',
      '27.559',
      '33.465',
      '2204.62',
    ]);
    await pressControl('Metric', 'radio');
    await pressControl('Save');
    expect(readTemplate()).toMatchObject({
      lemac: 700,
      fwdLimit: 850,
      maxTakeoffWeight: 1000,
      points: [{ arm: 100 }, { arm: 1000 }, { arm: 1000 }],
    });
  });

  test('saves typed figures as typed and the others unrounded', async () => {
    const { readTemplate } = await renderEditor();
    await pressControl('Imperial', 'radio');
    await fillField('Aft limit', '47.3');
    await pressControl('Save');
    expect(readTemplate()).toMatchObject({
      unitSystem: 'imperial',
      aftLimit: 47.3,
      lemac: 700 / 25.4,
    });
  });
});

describe('points', () => {
  test('there can be no more than six and no fewer than two', async () => {
    await renderEditor();
    for (let count = 3; count < 6; count += 1) await pressControl('Add point');
    expect(screen.getByRole('button', { name: 'Add point' })).toBeDisabled();
    for (let count = 6; count > 2; count -= 1) await pressControl('Remove point 1');
    expect(screen.getByRole('button', { name: 'Remove point 1' })).toBeDisabled();
  });

  test('a moved point takes its label and its typed text with it', async () => {
    await renderEditor();
    await fillField('Point 1 arm', '1,000');
    await pressControl('Move point 1 down');
    expect(listValues(/^Point \d label$/)).toEqual(['Left main', 'Nose wheel', 'Right main']);
    expect(listValues(/^Point \d arm$/)).toEqual(['1000', '1,000', '1000']);
  });

  test('removing a point leaves the arms of the others', async () => {
    const { readTemplate } = await renderEditor();
    await fillField('Point 3 arm', '990');
    await pressControl('Remove point 1');
    await pressControl('Save');
    expect(readTemplate().points).toMatchObject([
      { position: 'left', arm: 1000 },
      { position: 'right', arm: 990 },
    ]);
  });

  test('the gear type keeps the arms that were just typed', async () => {
    await renderEditor();
    await fillField('Point 2 arm', '120');
    await fillField('Point 3 arm', '130');
    await pressControl('Tailwheel', 'radio');
    expect(listValues(/^Point \d label$/)).toEqual(['Left main', 'Right main', 'Tail wheel']);
    expect(listValues(/^Point \d arm$/)).toEqual(['120', '130', '100']);
  });

  test('a new position changes a standard label and keeps the arm', async () => {
    const { readTemplate } = await renderEditor();
    await pressControl('Point 1 position, Nose');
    await pressControl('Tail');
    await pressControl('Save');
    expect(readTemplate().points[0]).toMatchObject({
      position: 'tail',
      label: { en: 'Tail wheel' },
      arm: 100,
    });
  });
});

describe('leaving and saving', () => {
  test('Back with no change leaves at once', async () => {
    await renderEditor();
    await pressControl('Back');
    expect(screen.queryByText('Edit template')).toBeNull();
  });

  test('Back with a change asks first', async () => {
    const app = await renderEditor();
    await fillField('Model name', 'T-200');
    await pressControl('Back');
    await pressControl('Keep editing');
    expect(screen.getByLabelText('Model name')).toHaveDisplayValue('T-200');
    await pressControl('Back');
    await pressControl('Discard');
    expect(screen.queryByText('Edit template')).toBeNull();
    expect(app.readTemplate()).toEqual(template);
  });

  test('full storage is reported and nothing typed is lost', async () => {
    const { services } = await renderEditor();
    services.sqliteClient.execSync('VACUUM; PRAGMA max_page_count = 1');
    for (const label of ['Datum description', 'Levelling note'])
      await fillField(label, '€'.repeat(2000));
    await pressControl('Save');
    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Levelling note')).toHaveDisplayValue('€'.repeat(2000));
  });

  test('a draft that uses the template stays on its snapshot', async () => {
    const { database, readTemplate } = await renderEditor();
    const draft = storeWeighing(database, buildDraft(template));
    await fillField('Point 2 arm', '1100');
    await pressControl('Remove point 1');
    await pressControl('Save');
    expect(readTemplate().points[0].arm).toBe(1100);
    expect(findWeighing(database, draft.id)).toEqual(draft);
  });
});
