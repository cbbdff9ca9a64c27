import type { Messages } from '../en';

export const pdf: Messages['pdf'] = {
  title: 'Rapport de pesée',
  number: 'N°\u00A0%{number}',
  copy: 'Copie',
  copyIssuedOn: 'émise le %{date}',
  supersedes: 'Annule et remplace le n°\u00A0%{number} du %{date}',
  change: 'Écart avec celui-ci\u00A0: %{weight}, CG %{cg}',
  conditions: 'Aéronef et conditions',
  location: 'Lieu',
  equipmentList: 'Liste d’équipement',
  arms: 'Bras de levier',
  drawingTitle: {
    metric: 'Centrage, en millimètres depuis la référence',
    imperial: 'Centrage, en pouces depuis la référence',
  },
  mains: 'Train principal',
  chord: 'Bord d’attaque de la CMA %{lemac} · CMA %{macLength}',
  calibration: {
    due: 'à étalonner le %{date}',
    overdue: 'étalonnage échu le %{date}',
    notRecorded: 'étalonnage non renseigné',
  },
  missingPhoto: 'Photo indisponible',
  remarks: 'Remarques',
  weighedBy: 'Pesée effectuée par',
  licenceNumber: 'N°\u00A0de licence ou d’agrément',
  date: 'Date',
  signature: 'Signature',
};
