import { buildCessnaReport } from '../../../../dev/pdf-cases/sample-reports';
import { extractHtmlText } from '../../../../dev/testing/extract-html-text';
import { buildSavedReport } from '../../../../dev/testing/report-builders';
import { buildScale } from '../../../../dev/testing/scale-builders';
import {
  buildCapturedWeighing,
  buildCorrection,
  buildFaaExampleWeighing,
  buildTemplate,
} from '../../../../dev/testing/weighing-builders';
import { buildReportHtml } from './build-report-html';

const NO_IMAGES = { logo: null, photos: [] };
const MANUAL_VALUES = 'Values entered/edited manually';

function getText(savedReport, copy = null) {
  return extractHtmlText(buildReportHtml(savedReport, NO_IMAGES, copy));
}

function getPlainText(template, weighing = {}, grossWeights) {
  return getText(
    buildSavedReport(buildCapturedWeighing(buildTemplate(template), grossWeights, weighing)),
  );
}

describe('a full report', () => {
  test.each([
    [
      'the header',
      'Sample Aero Services Aircraft weighing report No. 2027-003 · 8 January 2027, 09:12 N123AB Cessna 172S Skyhawk SP',
    ],
    [
      'the superseded report',
      'Supersedes No. 2022-014 of 3 March 2022 Since that report: +4.2 lb, CG +0.11 in',
    ],
    [
      'the key figures',
      'Empty weight 1,658.5 lb Centre of gravity 40.09 in % MAC 24.1 Useful load 891.5 lb',
    ],
    ['the status and margin', 'Within flight range 5.09 in inside the forward limit'],
    [
      'the loading check and limit note',
      'A loading check before each flight decides. Normal category.',
    ],
    [
      'the aircraft',
      'Serial number 172S00000 Operator Flying club Location Hangar 2 Equipment list EL-172-07',
    ],
    [
      'the conditions',
      'Fuel Full Oil Full Arms Measured on 8 Jan 2027 Maximum take-off weight 2,550 lb Datum Front face',
    ],
    ['a point', 'Nose wheel 514.0 2.0 512.0 −6.80 −3,482'],
    ['the as-weighed total', 'As weighed 1,976.5 41.36 81,752'],
    ['a correction', 'Removed: usable fuel, Avgas, 53.0 US gal at 6.0 lb/gal −318.0 48.00 −15,264'],
    ['the corrected total', 'Empty weight 1,658.5 40.09 66,488'],
    [
      'the drawing',
      'LEMAC 25.90 · MAC 58.80 CG 40.09 Datum Fwd 35.00 Aft 47.30 Nose wheel −6.80 Mains 58.20',
    ],
    ['a scale', 'Left main wheel 24-0118, calibration due 14 Jun 2027'],
    [
      'the remarks and signature block',
      'doors closed. Duty technician B1-000000 Weighed by Licence or approval no. Date Signature',
    ],
  ])('prints %s', (_title, expected) => {
    expect(getText(buildCessnaReport())).toContain(expected);
  });

  test.each([
    ['fr', 'Masse à vide 1 658,5 lb Centre de gravité 40,09 in'],
    ['tr', 'Boş ağırlık 1.658,5 lb Ağırlık merkezi 40,09 in'],
  ])('prints its labels and figures in %s', (language, expected) => {
    expect(getText(buildCessnaReport({ language }))).toContain(expected);
  });

  test('prints the FAA handbook’s example', () => {
    expect(getText(buildSavedReport(buildFaaExampleWeighing()))).toMatch(
      /As weighed 1,502\.5 55\.19 .* Empty weight 1,331\.5 50\.09 /,
    );
  });
});

describe('a report with no extras', () => {
  test('prints the totals, with n/a for a missing chord', () => {
    expect(getPlainText({})).toMatch(
      /As weighed 1,000 kg Centre of gravity 820 mm % MAC n\/a .* As weighed 1,000\.0 820 820,000/,
    );
  });

  test('leaves out every empty section and note', () => {
    expect(getPlainText({})).not.toMatch(
      /Scales|Photos|Remarks|Supersedes|Useful load|Operator|Levelling|LEMAC|loading check|empty weight|COPY/,
    );
  });
});

describe('manual values', () => {
  test('are flagged for one typed point among scale readings', () => {
    const { readings } = buildCapturedWeighing();
    const mixedReadings = readings.map((reading, index) =>
      index === 1 ? { ...reading, source: 'manual' } : reading,
    );
    expect(getPlainText({}, { readings: mixedReadings })).toContain(MANUAL_VALUES);
  });

  test('are flagged for an edited value', () => {
    expect(getPlainText({}, { manuallyEdited: true })).toContain(MANUAL_VALUES);
  });

  test('are not flagged for scale readings alone', () => {
    expect(getPlainText({})).not.toContain(MANUAL_VALUES);
  });
});

describe('limits', () => {
  test.each([{}, { fwdLimit: 700 }, { aftLimit: 900 }])('are not met with only %o', (limits) => {
    expect(getPlainText(limits)).toContain('No limits set');
  });

  test('show a margin that would round to 0', () => {
    expect(getPlainText({ fwdLimit: 850, aftLimit: 1000 }, {}, [166.7, 416.6, 416.7])).toContain(
      'Forward of limit 0.03 mm forward of the limit',
    );
  });
});

describe('fluids', () => {
  test('full tanks with no correction are "As weighed", with the reason and no useful load', () => {
    const text = getText(buildCessnaReport({}, { corrections: [] }));
    expect(text).toMatch(/As weighed 1,976\.5 lb .* The usable fuel on board has not been removed/);
    expect(text).not.toContain('Useful load');
  });

  test('a left-over fuel removal is named, and is no empty weight', () => {
    const text = getText(buildCessnaReport({}, { fuelState: 'unusableOnly' }));
    expect(text).toContain('“Removed: usable fuel” does not match the fuel state (Unusable only).');
    expect(text).not.toContain('Empty weight');
  });

  test('a corrected weight says that its fuel state is not set', () => {
    expect(getPlainText({}, { corrections: [buildCorrection()] })).toContain(
      'The fuel state is not set',
    );
  });
});

test.each([
  ['2027-01-07', '24-0117, calibration overdue, was due 7 Jan 2027'],
  ['2027-01-08', '24-0117, calibration due 8 Jan 2027'],
  [null, '24-0117, calibration not recorded'],
])('prints a calibration due on %s as of the day of the weighing', (calibrationDueOn, expected) => {
  expect(getText(buildCessnaReport({}, {}, [buildScale({ calibrationDueOn })]))).toContain(
    expected,
  );
});

test('a copy is marked, and converts the same record', () => {
  const savedReport = buildSavedReport(
    buildCapturedWeighing(buildTemplate({ lemac: 700, macLength: 1200 })),
  );
  const issuedAt = new Date(2028, 4, 2).getTime();
  expect(getText(savedReport, { language: 'en', unitSystem: 'imperial', issuedAt })).toContain(
    'COPY issued on 2 May 2028 As weighed 2,204.6 lb Centre of gravity 32.28 in % MAC 10.0',
  );
});

test('no text of the user’s becomes markup', () => {
  const text = '<img src=x>';
  const template = buildTemplate({
    brandName: text,
    model: text,
    datumNote: text,
    levellingNote: text,
    limitNote: text,
  });
  const points = template.points.map((point) => ({ ...point, label: text }));
  const savedReport = buildCessnaReport(
    { companyName: text, signerName: text, signerLicenceNumber: text },
    {
      ...buildCapturedWeighing({ ...template, points }),
      registration: text,
      serial: text,
      operator: text,
      location: text,
      equipmentRef: text,
      remarks: text,
      corrections: [buildCorrection({ kind: 'oil', label: text })],
    },
  );
  const html = buildReportHtml(savedReport, NO_IMAGES);
  expect(html).toContain('&lt;img src=x&gt;');
  expect(html).not.toContain('<img');
});

test('a run of blank lines in the remarks prints as one', () => {
  const savedReport = buildCessnaReport({}, { remarks: `First\nSecond${'\n '.repeat(900)}\nLast` });
  expect(buildReportHtml(savedReport, NO_IMAGES)).toContain('First\nSecond\n\nLast');
});
