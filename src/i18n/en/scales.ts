export const scales = {
  title: 'Scales',
  settingsHint: 'Names, serial numbers and calibration',
  addByAddress: 'Add a scale by address',
  listWithoutAddress: 'List a scale without wifi',
  readByEye: 'Read by eye',
  status: {
    found: 'Found',
    connecting: 'Connecting…',
    live: 'Connected',
    lost: 'Lost',
    overload: 'Overload',
    underload: 'Below zero',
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
      name: 'ST/GS continuous',
      makers: 'A&D, CAS, Dini Argeo, Excell, T-Scale',
    },
    unknown: {
      name: 'Continuous output',
    },
  },
  permission: {
    title: 'Local network access is off',
    message:
      'Aplomb needs it to find your scales and read their weights over wifi. Allow it in the phone’s settings. Until then, weights are entered manually.',
  },
  connection: {
    assignedCount: '%{assigned} of %{total} assigned',
    noScale: 'No scale yet',
    noScaleNamed: 'No scale named',
    assign: 'Assign',
    assignPoint: 'Assign %{point}',
    typed: 'Typed',
    wifiScales: 'Scales on this wifi',
    otherScales: 'Other scales on this wifi',
    searching: 'Searching…',
    lastSeen: 'Last seen %{time}',
    needsProtocol: 'Tap to choose its protocol',
    choosePoint: 'Which point is this scale under?',
    nowAt: 'now at %{point}',
    source: 'Where the weight comes from',
    sources: {
      scale: 'Wifi scale',
      manual: 'Type it',
    },
    sourceHints: {
      scale: 'Not sure which is which? Press on the platform and watch which weight moves.',
      manual:
        'Name the scale that you read, and the report prints its serial number and calibration date.',
    },
    typeWithoutScale: 'Type it without naming a scale',
    empty: "No scales found – join the scale network's wifi or enter weights manually",
    emptyHint:
      'Check that the phone’s wifi is on and that the scales are switched on. The network needs no internet.',
    enterManually: 'Enter weights manually',
    calibrationOverdue: '%{name}: calibration overdue. The report will say so.',
    updateCalibration: 'Update the date',
    manualEntry: 'Manual entry',
    manualEntryHint: 'Type every weight yourself',
    manualFootnote: 'Tap a point to name the scale that you read it from.',
    startHint: 'Assign a scale to %{point}, or enter it manually',
    start: 'Start weighing',
  },
  add: {
    title: 'Add a scale',
    introduction:
      'The address and port are in the network settings of the indicator or its wifi bridge.',
    host: 'IP address or host name',
    port: 'Port',
    portHint: 'Often 10001, 8899 or 23',
    connect: 'Connect',
    errors: {
      missingHost: 'Enter the scale’s address.',
      invalidHost: 'Use four numbers from 0 to 255, such as 192.168.4.1, or a host name.',
      missingPort: 'Enter the scale’s port.',
      invalidPort: 'The port is a whole number from 1 to 65535.',
      conflictingPorts: 'The address above ends in another port. Keep only one.',
      taken: '“%{name}” already has this address. To replace it, forget it in Settings first.',
    },
    liveWeight: 'Live weight',
    noWeight: 'No weight received',
    probe: {
      listening: 'Listening for a weight…',
      compare: 'Check that this matches the indicator’s display.',
      unreachable:
        'Nothing answers at this address. Check it, and that the phone is on the scale’s wifi.',
      silent:
        'The device is connected but sends no weight by itself. Choose its protocol so that Aplomb can ask for one.',
      wrongProtocol:
        'The device sends no weight in this protocol. Check the indicator’s output settings.',
    },
    protocol: 'Protocol',
    protocolWarning:
      'Take it from the indicator’s manual. Another protocol’s commands can tare or reset an indicator.',
    defaultName: 'Scale %{number}',
    keep: 'Keep this scale',
    keepHint: 'A scale can be kept once it shows a weight',
  },
  list: {
    heading: 'Your scales',
    footnote: 'Reports print each scale’s serial number and calibration due date.',
    emptyTitle: 'No scales yet',
    emptyMessage:
      'A scale is remembered once you assign it in a weighing. You can also add one now.',
    noCalibration: 'Calibration not recorded',
    calibrationDue: 'Calibration due %{date}',
    calibrationExpired: 'Calibration expired %{date}',
  },
  details: {
    title: 'Scale',
    newTitle: 'New scale',
    name: 'Name',
    serialNumber: 'Serial number',
    calibrationDue: 'Calibration due',
    calibrationHint: 'The last valid day on the calibration certificate',
    connection: 'Connection',
    readByEyeHint: 'You type its weights, and the report names it',
    forgetScale: 'Forget this scale',
    forgetTitle: 'Forget %{name}?',
    forgetMessage:
      'Its address and calibration date are removed, and unfinished weighings no longer name it. Saved reports do not change.',
    forget: 'Forget',
  },
};
