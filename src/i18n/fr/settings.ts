import type { Messages } from '../en';

export const settings: Messages['settings'] = {
  figures: 'Valeurs',
  units: 'Unités par défaut',
  decimals: {
    title: 'Décimales',
    subtitle: 'Seul l’affichage est arrondi, comme ci-dessous',
  },
  display: 'Affichage',
  language: { title: 'Langue', subtitle: 'Pour l’application et les nouveaux rapports' },
  appearance: { title: 'Apparence', system: 'Système', light: 'Clair', dark: 'Sombre' },
  weighing: 'Pesée',
  stability: {
    title: 'Durée de stabilisation',
    subtitle: 'Temps pendant lequel la mesure doit rester à 0,2\u00A0% près',
    seconds: '%{seconds} s',
  },
  report: 'Rapport',
  companyName: 'Nom de la société',
  logo: {
    title: 'Logo de la société',
    hint: 'Un fichier PNG ou JPEG, imprimé dans l’en-tête du rapport.',
    choose: 'Choisir un logo',
    change: 'Changer de logo',
    remove: 'Retirer le logo',
    removeTitle: 'Retirer le logo\u00A0?',
    removeMessage: 'Les rapports déjà enregistrés le conservent.',
    unreadable: 'Ce fichier n’est pas une image lisible. Choisissez un fichier PNG ou JPEG.',
    tooLarge: 'Ce fichier est trop volumineux. Choisissez une image de moins de %{max} Mo.',
  },
  paperSize: { title: 'Format du papier', a4: 'A4', letter: 'Lettre US' },
  signature: 'Signature',
  signerName: 'Nom du signataire',
  licenceNumber: 'Numéro de licence',
  reportFootnote: 'Imprimés sur les nouveaux rapports. Un rapport enregistré ne change jamais.',
  version: 'Aplomb %{version}',
  offline: 'Fonctionne hors ligne, sans compte.',
};
