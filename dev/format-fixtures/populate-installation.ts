import { saveBrand } from '@/db/repositories/brands';
import { setMetadata } from '@/db/repositories/metadata';
import { raiseReportCounter } from '@/db/repositories/reports';
import { saveScale } from '@/db/repositories/scales';
import { findTemplate, listTemplates, saveTemplate } from '@/db/repositories/templates';
import type { Weighing } from '@/domain/weighing';

import { encodeText } from '../testing/encode-text';
import type { Installation } from '../testing/installation';
import { buildSavedReport, buildSettings } from '../testing/report-builders';
import { buildScale, nameScales } from '../testing/scale-builders';
import { storeReport, storeWeighing } from '../testing/store-records';
import {
  addPhotoRow,
  buildCapturedWeighing,
  buildDraft,
  buildFaaExampleWeighing,
  buildTemplate,
} from '../testing/weighing-builders';

const SCALES = [
  buildScale({
    lastHost: '192.168.4.2',
    lastPort: 10001,
    protocol: 'sma',
    lastSeen: 1,
    lastPosition: 'nose',
    lastPointIndex: 0,
  }),
  buildScale({ id: 'bench', name: 'Bench scale', serialNumber: '', calibrationDueOn: null }),
];

const SETTINGS = buildSettings({
  language: 'fr',
  decimals: 2,
  companyName: 'Aéro Bakım & Co',
  logoUri: 'logos/current.png',
  signerName: 'Test signer',
  signerLicenceNumber: 'FR.66.0000',
});

function buildCorrectedWeighing(): Weighing {
  const figures = { lemac: 40, macLength: 50, fwdLimit: 48, aftLimit: 52, maxTakeoffWeight: 2300 };
  const weighing: Weighing = {
    ...buildFaaExampleWeighing({ id: 'imperial', model: 'Şahin 2', ...figures }),
    performedAt: Date.UTC(2027, 0, 8, 9, 12),
    serial: '0042',
    operator: 'A & B "Air"',
    location: 'LFMT',
    equipmentRef: 'EL-7',
    remarks: 'Première ligne\nİkinci satır',
    oilState: 'full',
    armsMeasuredAt: Date.UTC(2027, 0, 7, 12),
    manuallyEdited: true,
  };
  return addPhotoRow(nameScales(weighing, SCALES), 'report-photo');
}

/** Fills every table, with each kind of record. A file holds its own path as its content. */
export function populateInstallation(installation: Installation): void {
  const { database, files } = installation;
  installation.settings = SETTINGS;
  for (const scale of SCALES) saveScale(database, scale);
  saveBrand(database, { id: 'empty-brand', name: 'Zlín', isPredefined: false, updatedAt: 1 });

  const correctedWeighing = buildCorrectedWeighing();
  const firstWeighing = buildCapturedWeighing(correctedWeighing.templateSnapshot, [300, 350, 350], {
    performedAt: Date.UTC(2026, 5, 1, 10),
  });
  const previousReport = storeReport(
    installation,
    buildSavedReport(firstWeighing, { id: 'first', number: '2026-014' }),
  );
  const settings = { ...SETTINGS, logoUri: 'logos/printed.png' };
  const inputs = { id: 'second', number: '2027-001', settings, scales: SCALES, previousReport };
  storeReport(installation, buildSavedReport(correctedWeighing, inputs));
  raiseReportCounter(database, 2026, 15);
  raiseReportCounter(database, 2027, 1);

  const hiddenTemplate = buildTemplate({ id: 'hidden', isHidden: true });
  const captured = buildCapturedWeighing(hiddenTemplate, [200, 400, 400], {
    id: 'captured',
    registration: 'TC-İAB',
  });
  storeWeighing(database, addPhotoRow(captured, 'captured-photo'));
  const predefinedId = listTemplates(database).find(
    ({ key }) => key === 'cessna-172s-skyhawk-sp',
  )?.id;
  const predefined = findTemplate(database, predefinedId ?? '');
  if (predefined === null)
    throw new Error('The catalogue has no template with key "cessna-172s-skyhawk-sp"');
  saveTemplate(database, { ...predefined, isHidden: true, updatedAt: 1 });
  storeWeighing(database, buildDraft(predefined, { id: 'draft', registration: 'N172SP' }));

  for (const path of ['logos/current.png', 'photos/captured-photo.jpg'])
    files.putFile(path, encodeText(path));
  setMetadata(database, 'lastBackupAt', Date.UTC(2026, 11, 31, 12));
}
