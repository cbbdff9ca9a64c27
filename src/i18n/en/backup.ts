export const backup = {
  title: 'Backup and restore',
  section: 'Your records',
  start: 'Back up now',
  failed: 'The backup was not made',
  megabytes: '%{size}\u00A0MB',
  gigabytes: '%{size}\u00A0GB',
  missingFiles: {
    one: '%{number} file is missing from this backup. Its record is complete, and a missing PDF is rebuilt when the report is opened.',
    other:
      '%{number} files are missing from this backup. Their records are complete, and a missing PDF is rebuilt when the report is opened.',
  },
  status: {
    label: 'Last backup',
    none: 'No backup yet',
    lastOn: 'Last backup %{date}',
    newerReports: { one: '%{number} report is newer', other: '%{number} reports are newer' },
    unprotectedReports: {
      one: '%{number} report to back up',
      other: '%{number} reports to back up',
    },
    upToDate: 'No newer reports',
    noReports: 'No reports yet',
    advice:
      'Your records are stored on this phone only. Keep a backup somewhere else, such as a computer or a cloud drive.',
  },
  contents: {
    label: 'One zip file holds',
    reports: 'Reports and weighings',
    reportsHint: 'With every PDF and photo',
    library: 'Templates and scales',
    libraryHint: 'With brands and calibration dates',
    settings: 'Settings',
    settingsHint: 'With company, logo and signer',
    footnote: 'The file has no password: anyone who has it can read it.',
  },
  parts: {
    label: 'This backup',
    single: 'Backup file',
    part: 'Part %{partNumber} of %{partCount}',
    share: 'Share part %{partNumber} of %{partCount}',
    shareAgain: 'Share again',
    notShared: 'Not shared yet',
    splitTitle: 'This backup has %{partCount} parts',
    splitMessage:
      'Each is at most %{size} and restores on its own. Wait until one has arrived before you share the next.',
    madeTitle: 'Backup made',
    madeMessage:
      'Check that it arrived where you sent it. If you closed the share sheet, share it again.',
  },
  task: {
    plan: 'Counting records and files…',
    create: 'Writing the backup…',
    inspect: 'Checking the file…',
    restore: 'Copying PDFs and photos…',
    commit: 'Adding the records…',
    cancel: 'Cancelling…',
    percent: '%{percent}\u00A0%',
    keepOpen: 'Keep Aplomb open until this finishes.',
  },
  stop: {
    title: 'Stop before it finishes?',
    message: 'Your records stay as they are.',
    confirm: 'Stop',
  },
  records: {
    reports: 'Reports',
    unfinishedWeighings: 'Unfinished weighings',
    templates: 'Templates',
    scales: 'Scales',
    files: 'PDFs and images',
  },
  restore: {
    title: 'Restore',
    row: 'Restore from a backup',
    rowHint: 'From this phone or another one',
    introTitle: 'Bring your records back',
    introMessage:
      'You see what the file holds before anything changes. Its records are added to the ones on this phone.',
    pick: 'Choose a backup file',
    pickAnother: 'Choose another file',
    failed: 'Nothing was restored',
  },
  summary: {
    label: 'Backup of',
    contents: 'In this file',
    changeFile: 'Change file',
    newReports: { one: '%{number} is new to this phone', other: '%{number} are new to this phone' },
    noNewReports: 'All are on this phone',
    otherParts: 'The other reports are in the other parts. Restore them all, in any order.',
    settings: 'Restore settings too',
    settingsHint: 'Replaces this phone’s units, language, company, logo and signer',
    safety: 'No saved report is overwritten or deleted.',
    restore: 'Restore',
  },
  outcome: {
    label: 'Finished',
    restored: 'Backup restored',
    nothingNew: 'No new records',
    changes: 'Added or updated',
    nextPart: 'Choose the next part',
    settings: {
      applied: 'The backup’s settings are now in use.',
      kept: 'This phone’s settings were kept.',
      failed: 'The settings could not be saved. Restore the file again to apply them.',
    },
    sharedNumbers: {
      one: '%{number} report now has the same number as another. All are kept, and marked in History.',
      other:
        '%{number} reports now have the same number as another. All are kept, and marked in History.',
    },
    renamedTemplates: {
      one: '%{number} template had a name that was taken, so it got a number after its name.',
      other: '%{number} templates had a name that was taken, so each got a number after its name.',
    },
  },
  refusal: {
    foreign:
      'This file is not an Aplomb backup. Look for a zip file whose name starts with “aplomb-backup”.',
    truncated: 'This file is incomplete: its end is missing. Copy or download it again.',
    newerVersion:
      'This backup was made by a newer version of Aplomb. Update the app, then try again.',
    unsafePath:
      'This backup names a file outside its own folders, so it has been altered. Use the original file.',
    tooLarge:
      'This file is too large. A backup can hold %{archiveSize} in all, and %{entrySize} in any one file.',
    encrypted: 'This zip file has a password. Unzip it on a computer and zip it again without one.',
    unsupportedCompression:
      'This zip file uses a compression that Aplomb cannot read. Zip it again with the standard one (Deflate).',
    multipleBackups:
      'This zip file holds several backups. Zip each one on its own and restore them in turn.',
    damaged:
      'This backup is damaged: part of it cannot be read. Try another copy or an earlier backup.',
  },
};
