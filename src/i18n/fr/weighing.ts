import type { Messages } from '../en';

export const weighing: Messages['weighing'] = {
  notFound: 'Cette pesée a été abandonnée',
  alreadySaved: 'Le rapport de cette pesée est enregistré',
  discard: {
    title: 'Abandonner cette pesée\u00A0?',
    message: 'Ses relevés, corrections et photos seront supprimés.',
  },

  details: {
    title: 'Aéronef',
    aircraft: 'Identification',
    conditions: 'Conditions',
    template: 'Modèle',
    chooseTemplate: 'Marque et modèle',
    templateNote: 'Le modèle fournit les points de pesée, la référence et les limites.',
    templateRequired: 'Choisissez un modèle pour continuer.',
    registration: 'Immatriculation',
    registrationRequired: 'Saisissez l’immatriculation.',
    serial: 'Numéro de série',
    operator: 'Exploitant',
    location: 'Lieu',
    performedAt: 'Date et heure',
    equipmentRef: 'Référence de la liste d’équipement',
    remarks: 'Remarques',
    fuelState: 'État du carburant',
    oilState: 'État de l’huile',
    recentAircraft: 'Aéronefs récents',
    recentAircraftNote:
      'En choisir un reprend son modèle, son numéro de série, son exploitant et ses bras de levier.',
    changeTemplate: {
      title: 'Changer de modèle\u00A0?',
      message: 'Les bras de levier, relevés et corrections de cette pesée seront effacés.',
      confirm: 'Changer de modèle',
    },
  },
  nextSteps: {
    label: 'Étapes suivantes',
    scales: { title: 'Connecter les balances', note: 'Par wifi, ou en saisie manuelle' },
    live: { title: 'Relever les masses', note: 'Dès que les balances sont stables' },
    result: { title: 'Émettre le rapport', note: 'Avec corrections, photos et centrage' },
  },
  arms: {
    title: 'Bras de levier',
    armOf: 'Bras\u00A0: %{point}',
    toMeasure: 'À mesurer',
    required: 'Mesurez ce bras de levier et saisissez-le.',
    signNote: 'Mesuré depuis la référence. Négatif en avant de celle-ci.',
    restore: 'Reprendre les bras du modèle',
    helper: 'Bras à partir de deux mesures',
    helperNote: 'Référence–train principal et empattement',
    helperMessage: 'Mesurez au sol, l’aéronef étant en ligne de vol.',
    datumToMains: 'De la référence au train principal',
    datumToMainsHint: 'Négatif si le train principal est en avant de la référence.',
    wheelbase: 'Empattement',
    wheelbaseHint: {
      nose: 'Du train principal à la roue avant.',
      tail: 'Du train principal à la roulette de queue.',
    },
    wheelbaseNotPositive: 'L’empattement doit être supérieur à 0.',
    apply: 'Utiliser ces bras',
    reused: {
      title: 'Ces bras de levier ont été mesurés sur %{registration}',
      clear: 'Autre aéronef\u00A0: effacer les bras',
      keep: 'Même aéronef\u00A0: garder les bras',
    },
  },
  live: {
    capture: 'Relever',
    allStable: 'Toutes les balances sont stables.',
    capturedNote:
      'Les valeurs relevées sont conservées tant que vous ne modifiez pas un point et ne relevez pas à nouveau.',
    showCaptured: 'Voir les valeurs relevées',
    editNote: 'Si vous modifiez une valeur, le rapport indique «\u00A0%{notice}\u00A0».',
  },
  tile: {
    tare: 'Tare %{weight}',
    net: 'Net %{weight}',
    typeGross: 'Saisir la masse lue',
    weightOf: 'Masse\u00A0: %{point}',
    zeroTare: 'Zéro/tare',
    setTare: 'Tarer',
    reconnect: 'Réessayer',
    typeIt: 'Saisir',
  },
  status: {
    stable: 'Stable',
    unstable: 'Instable',
    connecting: 'Connexion',
    lost: 'Signal perdu',
    overload: 'Surcharge',
    underload: 'Sous le zéro',
    unassigned: 'Sans balance',
    netMode: 'Mode net',
    zero: { refused: 'Zéro refusé', unsupported: 'Zéro sur l’indicateur' },
  },
  errors: {
    negativeNet: 'Masse nette négative\u00A0: vérifiez la tare.',
    tooHeavy: 'Un point accepte au plus %{max}.',
    tareRequired: 'Saisissez la tare, ou 0 s’il n’y en a pas.',
    tareNegative: 'Une tare ne peut pas être négative.',
  },
  blocked: {
    unassigned: '%{point}\u00A0: attribuez une balance ou saisissez la masse.',
    empty: '%{point}\u00A0: saisissez la masse.',
    connecting: '%{point}\u00A0: connexion à la balance…',
    unstable: '%{point}\u00A0: en attente d’une masse stable…',
    lost: '%{point}\u00A0: signal perdu. Réessayez ou saisissez la masse.',
    overload: '%{point}\u00A0: la balance est en surcharge.',
    underload: '%{point}\u00A0: la balance est sous le zéro. Mettez-la à zéro à vide.',
    negativeNet: '%{point}\u00A0: la masse nette est négative.',
    tooHeavy: '%{point}\u00A0: la masse est trop élevée.',
    noTotal: 'La masse totale doit être supérieure à 0.',
    missingArm: 'Il manque un bras de levier. Saisissez-le à l’étape Aéronef.',
  },
  tare: {
    zero: 'Mettre à zéro la balance vide',
    zeroNote: 'Rien dessus. Efface aussi la tare.',
    takeCurrent: 'Prendre la masse actuelle comme tare',
    takeCurrentNote: 'Seulement les cales dessus.',
    type: 'Saisir la tare',
    explanation:
      'La tare est ce qui repose sur la balance sans faire partie de l’aéronef, comme les cales.',
    noWeight: '%{point}\u00A0: aucune masse à prendre comme tare.',
    underLoad: {
      zeroTitle: 'Mettre à zéro une balance chargée\u00A0?',
      tareTitle: 'Prendre cette charge comme tare\u00A0?',
      zeroConfirm: 'Mettre à zéro',
      tareConfirm: 'Prendre comme tare',
      message: '%{point} indique %{weight}. Cette masse sera exclue du résultat.',
      unknownLoad:
        '%{point} n’indique aucune masse. Toute charge présente sera exclue du résultat.',
    },
    zeroFailure: {
      refused:
        '%{point}\u00A0: la balance a refusé la mise à zéro. Videz-la, laissez-la se stabiliser et réessayez.',
      unsupported:
        '%{point}\u00A0: cette balance ne se met pas à zéro depuis l’application. Utilisez la touche zéro de l’indicateur.',
    },
  },
  checks: {
    title: 'À vérifier avant de relever',
    confirm: 'Relever quand même',
    zeroPoint: '%{point} indique %{weight}. L’aéronef repose-t-il sur ce point\u00A0?',
    lateralImbalance:
      'La gauche (%{left}) et la droite (%{right}) diffèrent de plus de 10\u00A0%. Vérifiez la mise à niveau et les balances.',
    aboveMaxWeight:
      'Le total (%{total}) dépasse la masse maximale au décollage (%{max}). Vérifiez les unités et le modèle.',
    doubleTare:
      '%{point}\u00A0: l’indicateur est en mode net et l’application a aussi une tare. Les deux seront déduites.',
    calibrationOverdue:
      'L’étalonnage de %{scale} est échu depuis le %{date}. Le rapport le mentionnera.',
  },
  result: {
    title: 'Résultat',
    readings: 'Relevés',
    editValues: 'Modifier',
    saveReport: 'Enregistrer le rapport',
    recapture: 'Repeser',
    recaptureTitle: 'Peser à nouveau\u00A0?',
    recaptureMessage:
      'Les masses relevées sur les balances seront effacées. Les tares, masses saisies, corrections et photos sont conservées.',
    noSigner: 'Ajoutez votre nom et votre numéro de licence',
    incompleteDetails: 'Un renseignement ou un bras de levier est manquant ou trop long',
  },
};
