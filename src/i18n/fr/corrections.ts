import type { Messages } from '../en';

export const corrections: Messages['corrections'] = {
  title: 'Corrections',
  summary: 'Carburant, huile, équipements',
  count: { one: '%{count} correction', other: '%{count} corrections' },
  states: 'Pendant la pesée',
  list: 'Retraits et ajouts',
  listNote:
    'Retirez ce qui a été pesé sans faire partie de l’aéronef à vide. Ajoutez ce qui manquait.',
  add: 'Ajouter une correction',
  review: 'Vérifier',
  deleteTitle: 'Supprimer cette correction\u00A0?',
  action: { remove: 'Retrait', add: 'Ajout' },
  actionHint: {
    remove: 'Pesé, mais ne fait pas partie de l’aéronef à vide.',
    add: 'Fait partie de l’aéronef à vide, mais n’a pas été pesé.',
  },
  kind: {
    usableFuel: 'Carburant utilisable',
    unusableFuel: 'Carburant inutilisable',
    oil: 'Huile',
    item: 'Équipement',
  },
  form: {
    newTitle: 'Nouvelle correction',
    editTitle: 'Correction',
    action: 'Retrait ou ajout',
    kind: 'Nature',
    label: 'Désignation',
    optionalLabel: 'Désignation (facultative)',
    amountType: 'Quantité en',
    weight: 'Masse',
    volume: 'Volume',
    density: 'Densité',
    fuelType: 'Type de carburant',
  },
  staleFuel: {
    title: 'Supprimer la correction de carburant\u00A0?',
    message:
      'Sa quantité a été saisie pour un autre état du carburant. Avec le nouvel état, le carburant à bord doit être saisi à nouveau.',
  },
  proposal: {
    title: {
      usableFuel: 'Retirer le carburant utilisable',
      unusableFuel: 'Ajouter le carburant inutilisable',
      oil: 'Ajouter l’huile',
    },
    byVolume:
      'Le modèle indique %{amount} au bras de %{arm}. Choisissez le type de carburant pour obtenir la masse à vide.',
    byWeight: 'Le modèle indique %{amount} au bras de %{arm}. La masse à vide l’inclut.',
    apply: 'Ajouter',
    adjust: 'Autres valeurs',
    enter: 'Saisir les valeurs',
  },
  errors: {
    labelRequired: 'Saisissez une désignation.',
    fuelTypeRequired: 'Choisissez le type de carburant.',
    density: 'Saisissez une densité entre %{min} et %{max}.',
    notPositive: 'Saisissez une valeur supérieure à 0. Le choix Retrait ou Ajout fixe le signe.',
    tooHeavy: 'Une correction ne peut pas dépasser %{max}.',
    leavesNoWeight: 'La masse de l’aéronef serait nulle ou négative.',
    totalLeavesNoWeight: 'Les retraits atteignent ou dépassent la masse pesée',
    tooMany: 'Une pesée compte au plus %{max} corrections.',
  },
};
