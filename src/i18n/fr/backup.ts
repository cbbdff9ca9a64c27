import type { Messages } from '../en';

export const backup: Messages['backup'] = {
  title: 'Sauvegarde et restauration',
  section: 'Vos données',
  start: 'Sauvegarder',
  failed: 'La sauvegarde a échoué',
  megabytes: '%{size}\u00A0Mo',
  gigabytes: '%{size}\u00A0Go',
  missingFiles: {
    one: 'Il manque %{number} fichier dans cette sauvegarde. Les données sont complètes, et un PDF manquant est recréé à l’ouverture du rapport.',
    other:
      'Il manque %{number} fichiers dans cette sauvegarde. Les données sont complètes, et un PDF manquant est recréé à l’ouverture du rapport.',
  },
  status: {
    label: 'Dernière sauvegarde',
    none: 'Aucune sauvegarde',
    lastOn: 'Sauvegarde du %{date}',
    newerReports: {
      one: '%{number} rapport plus récent',
      other: '%{number} rapports plus récents',
    },
    unprotectedReports: {
      one: '%{number} rapport à sauvegarder',
      other: '%{number} rapports à sauvegarder',
    },
    upToDate: 'Aucun rapport plus récent',
    noReports: 'Pas encore de rapport',
    advice:
      'Vos données ne sont enregistrées que sur ce téléphone. Gardez une sauvegarde ailleurs, sur un ordinateur ou un espace en ligne.',
  },
  contents: {
    label: 'Contenu du fichier zip',
    reports: 'Rapports et pesées',
    reportsHint: 'PDF et photos compris',
    library: 'Modèles et balances',
    libraryHint: 'Marques et étalonnages compris',
    settings: 'Réglages',
    settingsHint: 'Société, logo et signataire',
    footnote: 'Le fichier n’a pas de mot de passe\u00A0: quiconque le détient peut le lire.',
  },
  parts: {
    label: 'Cette sauvegarde',
    single: 'Fichier de sauvegarde',
    part: 'Partie %{partNumber} sur %{partCount}',
    share: 'Partager la partie %{partNumber} sur %{partCount}',
    shareAgain: 'Partager à nouveau',
    notShared: 'Pas encore partagée',
    splitTitle: 'Cette sauvegarde compte %{partCount}\u00A0parties',
    splitMessage:
      'Chacune fait au plus %{size} et se restaure seule. Attendez qu’une partie soit arrivée avant de partager la suivante.',
    madeTitle: 'Sauvegarde créée',
    madeMessage:
      'Vérifiez qu’elle est arrivée à destination. Si vous avez fermé le menu de partage, partagez-la à nouveau.',
  },
  task: {
    plan: 'Inventaire des données et des fichiers…',
    create: 'Écriture de la sauvegarde…',
    inspect: 'Vérification du fichier…',
    restore: 'Copie des PDF et des photos…',
    commit: 'Ajout des données…',
    cancel: 'Annulation…',
    percent: '%{percent}\u00A0%',
    keepOpen: 'Gardez Aplomb ouvert jusqu’à la fin.',
  },
  stop: {
    title: 'Arrêter avant la fin\u00A0?',
    message: 'Vos données restent telles quelles.',
    confirm: 'Arrêter',
  },
  records: {
    reports: 'Rapports',
    unfinishedWeighings: 'Pesées en cours',
    templates: 'Modèles',
    scales: 'Balances',
    files: 'PDF et images',
  },
  restore: {
    title: 'Restauration',
    row: 'Restaurer une sauvegarde',
    rowHint: 'De ce téléphone ou d’un autre',
    introTitle: 'Retrouvez vos données',
    introMessage:
      'Le contenu du fichier s’affiche avant toute modification. Ses données s’ajoutent à celles du téléphone.',
    pick: 'Choisir un fichier',
    pickAnother: 'Changer de fichier',
    failed: 'Rien n’a été restauré',
  },
  summary: {
    label: 'Sauvegarde du',
    contents: 'Dans ce fichier',
    changeFile: 'Changer',
    newReports: {
      one: 'Dont %{number} nouveau',
      other: 'Dont %{number} nouveaux',
    },
    noNewReports: 'Tous déjà sur ce téléphone',
    otherParts:
      'Les autres rapports sont dans les autres parties. Restaurez-les toutes, dans n’importe quel ordre.',
    settings: 'Restaurer aussi les réglages',
    settingsHint: 'Remplace les unités, la langue, la société, le logo et le signataire',
    safety: 'Aucun rapport n’est écrasé ni supprimé.',
    restore: 'Restaurer',
  },
  outcome: {
    label: 'Terminé',
    restored: 'Sauvegarde restaurée',
    nothingNew: 'Aucune donnée nouvelle',
    changes: 'Ajouts et mises à jour',
    nextPart: 'Choisir la partie suivante',
    settings: {
      applied: 'Les réglages de la sauvegarde sont appliqués.',
      kept: 'Les réglages de ce téléphone sont conservés.',
      failed:
        'Les réglages n’ont pas pu être enregistrés. Restaurez à nouveau le fichier pour les appliquer.',
    },
    sharedNumbers: {
      one: '%{number} rapport porte désormais le même numéro qu’un autre. Tous sont conservés et signalés dans l’historique.',
      other:
        '%{number} rapports portent désormais le même numéro qu’un autre. Tous sont conservés et signalés dans l’historique.',
    },
    renamedTemplates: {
      one: 'Le nom de %{number} modèle était déjà pris\u00A0: un numéro y a été ajouté.',
      other: 'Les noms de %{number} modèles étaient déjà pris\u00A0: un numéro y a été ajouté.',
    },
  },
  refusal: {
    foreign:
      'Ce fichier n’est pas une sauvegarde Aplomb. Cherchez un fichier zip dont le nom commence par «\u00A0aplomb-backup\u00A0».',
    truncated:
      'Ce fichier est incomplet\u00A0: il en manque la fin. Copiez-le ou téléchargez-le à nouveau.',
    newerVersion:
      'Cette sauvegarde vient d’une version plus récente d’Aplomb. Mettez l’application à jour, puis réessayez.',
    unsafePath:
      'Cette sauvegarde désigne un fichier hors de ses propres dossiers\u00A0: elle a été modifiée. Utilisez le fichier d’origine.',
    tooLarge:
      'Ce fichier est trop volumineux. Une sauvegarde contient au plus %{archiveSize} en tout, et %{entrySize} par fichier.',
    encrypted:
      'Ce fichier zip est protégé par un mot de passe. Décompressez-le sur un ordinateur et recompressez-le sans protection.',
    unsupportedCompression:
      'Ce fichier zip utilise une compression qu’Aplomb ne lit pas. Recompressez-le avec la méthode standard (Deflate).',
    multipleBackups:
      'Ce fichier zip contient plusieurs sauvegardes. Compressez-les séparément et restaurez-les une à une.',
    damaged:
      'Cette sauvegarde est endommagée\u00A0: une partie est illisible. Essayez une autre copie ou une sauvegarde antérieure.',
  },
};
