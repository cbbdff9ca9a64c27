import type { Messages } from '../en';

export const balance: Messages['balance'] = {
  cg: 'CG',
  centreOfGravity: 'Centre de gravité',
  totalWeight: 'Masse totale',
  moment: 'Moment',
  percentMac: '% CMA',
  usefulLoad: 'Charge utile',
  maxTakeoffWeight: 'Masse maximale au décollage',
  sinceLastReport: 'Variation de masse',
  datum: 'Référence',
  levelling: 'Mise à niveau',
  point: 'Point',
  weight: 'Masse',
  gross: 'Masse lue',
  tare: 'Tare',
  net: 'Masse nette',
  arm: 'Bras',
  forwardLimit: 'Av. %{value}',
  aftLimit: 'Arr. %{value}',
  manualValues: 'Valeurs saisies/modifiées manuellement',
  loadingCheck:
    'Ces limites valent pour l’aéronef chargé. Seul le devis de masse et centrage avant chaque vol fait foi.',
  resultKind: {
    asWeighed: 'Masse à la pesée',
    correctedWeight: 'Masse corrigée',
    emptyWeight: 'Masse à vide',
  },
  noLimits: 'Limites non définies',
  limitStatus: {
    emptyWeight: {
      within: 'Dans les limites',
      forward: 'Hors limite avant',
      aft: 'Hors limite arrière',
    },
    flight: {
      within: 'Dans la plage de vol',
      forward: 'En avant de la plage de vol',
      aft: 'En arrière de la plage de vol',
    },
  },
  limitRange: { emptyWeight: 'Plage à vide', flight: 'Plage de vol' },
  margin: {
    forward: {
      inside: 'à %{distance} de la limite avant',
      on: 'sur la limite avant',
      outside: '%{distance} en avant de la limite',
    },
    aft: {
      inside: 'à %{distance} de la limite arrière',
      on: 'sur la limite arrière',
      outside: '%{distance} en arrière de la limite',
    },
  },
  armsOrigin: {
    published: 'Publiés par le constructeur',
    nominal: 'Valeurs nominales',
    template: 'Issus du modèle de l’utilisateur',
    measured: 'Mesurés le %{date}',
  },
  fuel: 'Carburant',
  fuelState: {
    unusableOnly: 'Inutilisable seul',
    drained: 'Vidangé',
    full: 'Plein',
    partial: 'Partiel',
  },
  oil: 'Huile',
  oilState: { full: 'Plein', drained: 'Vidangée' },
  fuelType: { avgas: 'Avgas', jetA1: 'Jet A-1' },
  correction: {
    remove: 'Retrait\u00A0: %{subject}',
    add: 'Ajout\u00A0: %{subject}',
    volume: '%{volume} à %{density}',
    kind: {
      usableFuel: 'carburant utilisable',
      unusableFuel: 'carburant inutilisable',
      oil: 'huile',
    },
  },
  mismatch: {
    fuelUnset: 'L’état du carburant n’est pas renseigné\u00A0: ce n’est pas une masse à vide.',
    usableFuel:
      'Le carburant utilisable à bord n’a pas été retiré\u00A0: ce n’est pas une masse à vide.',
    unusableFuel:
      'Le carburant inutilisable vidangé n’a pas été ajouté\u00A0: ce n’est pas une masse à vide.',
    oil: 'L’huile vidangée n’a pas été ajoutée\u00A0: ce n’est pas une masse à vide.',
    unexpectedFuel:
      '«\u00A0%{correction}\u00A0» ne correspond pas à l’état du carburant (%{state}).',
    unexpectedOil: '«\u00A0%{correction}\u00A0» ne correspond pas à l’état de l’huile (%{state}).',
  },
  datumSide: { forward: 'en avant de la référence', aft: 'en arrière de la référence' },
  gauge: 'Jauge de centrage, de %{from} à %{to}',
};
