import type { Messages } from '../en';

export const reports: Messages['reports'] = {
  title: 'Rapport',
  share: 'Partager',
  print: 'Imprimer',
  sendFailed: {
    share: 'Le PDF n’a pas pu être partagé. Réessayez.',
    print: 'Le PDF n’a pas pu être imprimé. Réessayez.',
  },
  weighingChanged:
    'Aucun rapport n’a été enregistré, car la pesée a changé entre-temps. Vérifiez-la, puis enregistrez à nouveau.',
  missing: { title: 'Rapport introuvable', message: 'Il n’est plus sur ce téléphone.' },
  open: 'Ouvrir %{name} du %{date}',
  supersededBy: {
    title: 'Remplacé par le n°\u00A0%{number}',
    message:
      'Cet aéronef a été repesé depuis. Utilisez le rapport le plus récent pour le chargement.',
  },
  supersedes: {
    title: 'Annule et remplace le n°\u00A0%{number}',
    notStored: 'n’est plus sur ce téléphone',
  },
  sameNumber: {
    title: 'Un autre rapport porte ce numéro',
    message: 'L’un des deux provient d’une sauvegarde restaurée. Les deux sont conservés.',
  },
  pdf: {
    title: 'PDF émis',
    open: 'Plein écran',
    rebuild: 'Recréer le PDF',
    rebuilding: {
      title: 'Création du PDF…',
      message: 'Il est recréé à partir du rapport enregistré, avec les mêmes valeurs.',
    },
    rebuildFailed: 'Le PDF n’a pas pu être recréé',
    unreadable: {
      title: 'Le PDF ne peut pas être affiché',
      message: 'Le rapport enregistré est intact et permet de recréer le PDF.',
    },
  },
  copy: {
    title: 'Émettre une copie',
    subtitle: 'Autre langue ou autres unités',
    message:
      'Elle reprend le rapport enregistré, avec la mention «\u00A0copie\u00A0». Le PDF émis reste inchangé.',
    units: 'Unités',
    share: 'Partager la copie',
    print: 'Imprimer la copie',
    preparing: 'Préparation de la copie…',
  },
  duplicate: { title: 'Repeser cet aéronef', subtitle: 'Crée une nouvelle pesée' },
  delete: {
    action: 'Supprimer le rapport',
    title: 'Supprimer le rapport n°\u00A0%{number}\u00A0?',
    message:
      'Ses relevés, ses photos et son PDF seront effacés de ce téléphone. Cette action est définitive.',
    done: 'Rapport n°\u00A0%{number} supprimé',
  },
};
