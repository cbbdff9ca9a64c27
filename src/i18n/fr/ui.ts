import type { Messages } from '../en';

export const ui: Messages['ui'] = {
  tabs: { home: 'Accueil', templates: 'Modèles', history: 'Historique', settings: 'Réglages' },
  choose: 'Choisir…',
  chooseDate: 'Choisir une date',
  clear: 'Effacer %{label}',
  clearSearch: 'Effacer la recherche',
  search: 'Rechercher',
  noMatches: 'Aucun résultat',
  showAll: 'Tout afficher',
  loading: 'Chargement',
  loadFailed: { title: 'Chargement impossible', message: 'Vos données n’ont pas été modifiées.' },
  step: 'Étape %{current} sur %{total}',
  switchUnits: { metric: 'Passe en unités métriques', imperial: 'Passe en unités impériales' },
  invalidValue: 'Vérifiez cette valeur.',
  number: {
    character: 'Saisissez le nombre seul, sans lettre ni symbole.',
    separator: 'Vérifiez la virgule et les séparateurs de milliers.',
    noDigits: 'Il manque les chiffres.',
    tooLarge: 'Ce nombre est trop grand.',
    ambiguous: 'Deux lectures sont possibles. Laquelle est la bonne\u00A0?',
    changeSign: 'Changer de signe',
  },
  unsavedChanges: {
    title: 'Abandonner les modifications\u00A0?',
    message: 'Vos modifications n’ont pas été enregistrées.',
    keepEditing: 'Continuer la saisie',
  },
};
