import type { Messages } from '../en';

export const history: Messages['history'] = {
  reportCount: { one: '%{number} rapport', other: '%{number} rapports' },
  superseded: 'Remplacé',
  sharedNumber: 'Numéro en double',
  empty: {
    title: 'Aucun rapport enregistré',
    message: 'Chaque rapport que vous enregistrez est conservé ici.',
  },
  noMatches: {
    title: 'Aucun rapport correspondant',
    message: 'Vérifiez l’immatriculation ou élargissez les filtres.',
    clear: 'Effacer les filtres',
  },
  template: { all: 'Tous les modèles', hidden: 'Modèle masqué' },
  dates: {
    title: 'Date de la pesée',
    all: 'Toutes dates',
    last30Days: '30 derniers jours',
    thisYear: 'Cette année',
    lastYear: 'L’année dernière',
    custom: 'Choisir les dates…',
    from: 'Du',
    to: 'Au',
    since: 'Depuis le %{date}',
    until: 'Jusqu’au %{date}',
  },
  csv: {
    export: 'Exporter en CSV',
    progress: 'Préparation du fichier CSV',
    fileName: 'Historique-des-pesees',
    date: 'Date',
    time: 'Heure',
    aircraft: 'Aéronef',
    resultKind: 'Type de masse',
    limitStatus: 'Centrage',
    signer: 'Signataire',
    yes: 'Oui',
    no: 'Non',
  },
};
