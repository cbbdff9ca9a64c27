import type { Messages } from '../en';

export const startup: Messages['startup'] = {
  failedTitle: 'Aplomb n’a pas pu démarrer',
  failedMessage: 'Vos rapports n’ont pas été modifiés. Réessayez ou redémarrez le téléphone.',
  newerDatabase:
    'Vos rapports ont été enregistrés par une version plus récente d’Aplomb. Mettez l’application à jour pour les ouvrir. Rien n’a été modifié.',
  notFoundTitle: 'Cette page n’existe pas',
  goHome: 'Aller à l’accueil',
};
