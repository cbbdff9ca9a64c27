import type { Messages } from '../en';

export const photos: Messages['photos'] = {
  title: 'Photos',
  count: '%{photoCount} sur %{max}',
  add: 'Ajouter une photo',
  numbered: 'Photo %{number}',
  notFound: 'Cette photo a été retirée',
  limitReached:
    'Un rapport contient au plus %{max} photos. Retirez-en une pour en prendre une autre.',
  readOnly: 'Les photos ne s’ajoutent qu’à une pesée en cours',
  camera: {
    title: 'Photo %{number} sur %{max}',
    hint: 'Cadrez tout l’aéronef en mode paysage',
    shutter: 'Prendre la photo',
    retake: 'Reprendre',
    use: 'Utiliser la photo',
    skip: 'Continuer sans photo',
  },
  permission: {
    title: 'L’accès à l’appareil photo est désactivé',
    message:
      'Aplomb en a besoin pour photographier l’aéronef. Le rapport peut aussi être enregistré sans photo.',
    allow: 'Autoriser l’accès',
  },
  mountError: {
    title: 'L’appareil photo n’a pas démarré',
    message: 'Fermez toute autre application qui l’utilise, puis réessayez.',
  },
  remove: {
    action: 'Retirer la photo',
    title: 'Retirer cette photo\u00A0?',
    message: 'Elle sera supprimée et ne figurera pas dans le rapport.',
  },
};
