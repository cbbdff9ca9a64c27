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
    hint: 'Tournez le téléphone pour cadrer tout l’aéronef',
    shutter: 'Prendre la photo',
    retake: 'Reprendre',
    use: 'Utiliser la photo',
    skip: 'Continuer sans photo',
  },
  permission: {
    title: 'L’accès à l’appareil photo est désactivé',
    message:
      'Aplomb a besoin de l’appareil photo pour joindre des photos de l’aéronef au rapport. Vous pouvez aussi enregistrer le rapport sans photo.',
    allow: 'Autoriser l’appareil photo',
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
