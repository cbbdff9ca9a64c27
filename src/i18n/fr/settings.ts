import type { Messages } from '../en';

export const settings: Messages['settings'] = {
  figures: 'Valeurs',
  units: 'Unités par défaut',
  decimals: {
    title: 'Décimales',
    subtitle: 'Seul l’affichage est arrondi',
  },
  display: 'Affichage',
  language: { title: 'Langue', subtitle: 'Pour l’application et les nouveaux rapports' },
  appearance: { title: 'Apparence', system: 'Système', light: 'Clair', dark: 'Sombre' },
  weighing: 'Pesée',
  stability: {
    title: 'Durée de stabilisation',
    subtitle: 'Pendant laquelle la mesure doit rester stable à 0,2\u00A0% près',
    seconds: '%{seconds}\u00A0s',
  },
  report: 'Rapport',
  companyName: 'Nom de la société',
  logo: {
    title: 'Logo de la société',
    hint: 'PNG ou JPEG, imprimé en tête du rapport.',
    choose: 'Choisir un logo',
    change: 'Changer de logo',
    remove: 'Retirer le logo',
    removeTitle: 'Retirer le logo\u00A0?',
    removeMessage: 'Les rapports déjà enregistrés le conservent.',
    unreadable: 'Ce fichier n’est pas une image lisible. Choisissez un fichier PNG ou JPEG.',
    tooLarge: 'Ce fichier est trop volumineux. Choisissez une image de moins de %{max}\u00A0Mo.',
  },
  paperSize: { title: 'Format du papier', a4: 'A4', letter: 'Lettre US' },
  signature: 'Signature',
  signerName: 'Nom du signataire',
  licenceNumber: 'Numéro de licence',
  reportFootnote:
    'Ces mentions figurent sur les nouveaux rapports. Un rapport enregistré ne change jamais.',
  version: 'Aplomb %{version}',
  offline: 'Fonctionne hors ligne, sans compte.',
};
