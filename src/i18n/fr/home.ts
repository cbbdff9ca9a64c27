import type { Messages } from '../en';

export const home: Messages['home'] = {
  newWeighing: 'Nouvelle pesée',
  recentReports: 'Rapports récents',
  seeAll: 'Tout voir',
  empty: {
    title: 'Aucun rapport – commencez une nouvelle pesée',
    message:
      'Choisissez l’aéronef, relevez les balances et émettez le rapport, sans connexion Internet.',
  },
  unfinished: {
    label: 'Pesée en cours',
    noRegistration: 'Sans immatriculation',
    started: 'Début\u00A0: %{time}',
    resume: 'Reprendre',
    resumeLabel: 'Reprendre %{name}',
    discardLabel: 'Abandonner %{name}',
  },
};
