import type { Messages } from '../en';

export const common: Messages['common'] = {
  add: 'Ajouter',
  back: 'Retour',
  cancel: 'Annuler',
  close: 'Fermer',
  continue: 'Continuer',
  delete: 'Supprimer',
  discard: 'Abandonner',
  done: 'Terminé',
  openSettings: 'Ouvrir les réglages',
  remove: 'Retirer',
  retry: 'Réessayer',
  save: 'Enregistrer',
  notAvailable: 'n.d.',
  notRecorded: 'Non renseigné',
  unitSystem: { metric: 'Métrique', imperial: 'Impérial' },
  required: 'Ce champ est obligatoire.',
  tooLong: 'Trop long\u00A0: %{max} caractères au maximum.',
  storageFull: 'Le stockage du téléphone est plein. Libérez de l’espace, puis réessayez.',
  actionFailed: 'L’opération a échoué et rien n’a été modifié. Réessayez.',
};
