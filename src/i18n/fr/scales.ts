import type { Messages } from '../en';

export const scales: Messages['scales'] = {
  title: 'Balances',
  settingsHint: 'Noms, n°\u00A0de série, étalonnage',
  addByAddress: 'Ajouter par adresse',
  listWithoutAddress: 'Ajouter sans wifi',
  readByEye: 'Lecture visuelle',
  status: {
    found: 'Trouvée',
    connecting: 'Connexion…',
    live: 'Connectée',
    lost: 'Signal perdu',
    overload: 'Surcharge',
    underload: 'Sous le zéro',
  },
  protocols: {
    sma: {
      name: 'SMA',
      makers: 'Cardinal, Avery, Sartorius',
    },
    mtSics: {
      name: 'MT-SICS',
      makers: 'Mettler Toledo, Ohaus, Kern',
    },
    stGs: {
      name: 'ST/GS continu',
      makers: 'A&D, CAS, Dini Argeo, Excell, T-Scale',
    },
    unknown: {
      name: 'Émission continue',
    },
  },
  permission: {
    title: 'L’accès au réseau local est désactivé',
    message:
      'Aplomb en a besoin pour trouver et lire vos balances wifi. Autorisez-le dans les réglages du téléphone. En attendant, saisissez les masses à la main.',
  },
  connection: {
    assignedCount: 'Attribués\u00A0: %{assigned} sur %{total}',
    noScale: 'Sans balance',
    noScaleNamed: 'Balance non précisée',
    assign: 'Attribuer',
    assignPoint: 'Attribuer\u00A0: %{point}',
    typed: 'Saisie',
    wifiScales: 'Balances sur ce wifi',
    otherScales: 'Autres balances',
    searching: 'Recherche…',
    lastSeen: 'Vue %{time}',
    needsProtocol: 'Touchez pour choisir son protocole',
    choosePoint: 'Sous quel point se trouve cette balance\u00A0?',
    nowAt: 'sous «\u00A0%{point}\u00A0»',
    source: 'Origine de la masse',
    sources: {
      scale: 'Balance wifi',
      manual: 'Saisir',
    },
    sourceHints: {
      scale: 'Un doute\u00A0? Appuyez sur le plateau et regardez quelle masse varie.',
      manual:
        'Précisez la balance utilisée\u00A0: son n°\u00A0de série et son échéance d’étalonnage figureront au rapport.',
    },
    typeWithoutScale: 'Saisir sans préciser de balance',
    empty:
      'Aucune balance trouvée – rejoignez le wifi des balances ou saisissez les masses à la main',
    emptyHint:
      'Vérifiez que le wifi du téléphone est activé et que les balances sont allumées. Le réseau n’a pas besoin d’Internet.',
    enterManually: 'Saisir les masses à la main',
    calibrationOverdue: '%{name}\u00A0: étalonnage échu. Le rapport le mentionnera.',
    updateCalibration: 'Modifier la date',
    manualEntry: 'Saisie manuelle',
    manualEntryHint: 'Pour tous les points',
    manualFootnote: 'Touchez un point pour préciser la balance utilisée.',
    startHint: '%{point}\u00A0: attribuez une balance ou saisissez la masse',
    start: 'Commencer la pesée',
  },
  add: {
    title: 'Ajouter une balance',
    introduction:
      'L’adresse et le port figurent dans les réglages réseau de l’indicateur ou de sa passerelle wifi.',
    host: 'Adresse IP ou nom d’hôte',
    port: 'Port',
    portHint: 'Souvent 10001, 8899 ou 23',
    connect: 'Connecter',
    errors: {
      missingHost: 'Saisissez l’adresse de la balance.',
      invalidHost: 'Saisissez quatre nombres de 0 à 255, comme 192.168.4.1, ou un nom d’hôte.',
      missingPort: 'Saisissez le port de la balance.',
      invalidPort: 'Le port est un nombre entier de 1 à 65535.',
      conflictingPorts: 'L’adresse ci-dessus se termine par un autre port. N’en gardez qu’un.',
      taken:
        '«\u00A0%{name}\u00A0» a déjà cette adresse. Pour la remplacer, oubliez-la d’abord dans les réglages.',
    },
    liveWeight: 'Masse en direct',
    noWeight: 'Aucune masse reçue',
    probe: {
      listening: 'En attente d’une masse…',
      compare: 'Vérifiez que cette valeur correspond à celle de l’indicateur.',
      unreachable:
        'Rien ne répond à cette adresse. Vérifiez-la, ainsi que le wifi auquel le téléphone est connecté.',
      silent:
        'L’appareil est connecté mais n’envoie aucune masse de lui-même. Choisissez son protocole pour qu’Aplomb l’interroge.',
      wrongProtocol:
        'L’appareil n’envoie aucune masse dans ce protocole. Vérifiez les réglages de sortie de l’indicateur.',
    },
    protocol: 'Protocole',
    protocolWarning:
      'Consultez la notice de l’indicateur\u00A0: les commandes d’un autre protocole peuvent le tarer ou le réinitialiser.',
    defaultName: 'Balance %{number}',
    keep: 'Garder cette balance',
    keepHint: 'Possible dès qu’une masse s’affiche',
  },
  list: {
    heading: 'Vos balances',
    footnote:
      'Les rapports indiquent le numéro de série et l’échéance d’étalonnage de chaque balance.',
    emptyTitle: 'Aucune balance',
    emptyMessage:
      'Une balance est mémorisée dès que vous l’attribuez dans une pesée. Vous pouvez aussi en ajouter une maintenant.',
    noCalibration: 'Étalonnage non renseigné',
    calibrationDue: 'À étalonner le %{date}',
    calibrationExpired: 'Étalonnage échu le %{date}',
  },
  details: {
    title: 'Balance',
    newTitle: 'Nouvelle balance',
    name: 'Nom',
    serialNumber: 'Numéro de série',
    calibrationDue: 'Échéance d’étalonnage',
    calibrationHint: 'Dernier jour de validité du certificat d’étalonnage',
    connection: 'Connexion',
    readByEyeHint: 'Masses saisies à la main, balance citée dans le rapport',
    forgetScale: 'Oublier cette balance',
    forgetTitle: 'Oublier «\u00A0%{name}\u00A0»\u00A0?',
    forgetMessage:
      'Son adresse et sa date d’étalonnage seront supprimées, et les pesées en cours ne la mentionneront plus. Les rapports enregistrés ne changent pas.',
    forget: 'Oublier',
  },
};
