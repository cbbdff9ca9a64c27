export const reports = {
  title: 'Report',
  share: 'Share/email',
  print: 'Print',
  sendFailed: {
    share: 'The PDF could not be shared. Try again.',
    print: 'The PDF could not be printed. Try again.',
  },
  weighingChanged:
    'No report was saved, because the weighing changed meanwhile. Check it and save again.',
  missing: { title: 'Report not found', message: 'It is no longer on this phone.' },
  open: 'Open %{name} of %{date}',
  supersededBy: {
    title: 'Superseded by No. %{number}',
    message: 'This aircraft has been weighed since. Use the newer report for loading.',
  },
  supersedes: { title: 'Supersedes No. %{number}', notStored: 'no longer on this phone' },
  sameNumber: {
    title: 'Another report has this number',
    message: 'One of the two came from a restored backup. Both are kept.',
  },
  pdf: {
    title: 'Issued PDF',
    open: 'View full screen',
    rebuild: 'Rebuild PDF',
    rebuilding: {
      title: 'Rebuilding the PDF…',
      message: 'It is being made again from the saved record, with the same figures.',
    },
    rebuildFailed: 'The PDF could not be rebuilt',
    unreadable: {
      title: 'The PDF cannot be shown',
      message: 'The saved record is intact, and the PDF can be made again from it.',
    },
  },
  copy: {
    title: 'Issue a copy',
    subtitle: 'In another language or other units',
    message:
      'It is made from the saved record and marked as a copy. The issued PDF stays as it is.',
    units: 'Units',
    share: 'Share copy',
    print: 'Print copy',
    preparing: 'Preparing the copy…',
  },
  duplicate: { title: 'Duplicate as new weighing', subtitle: 'Same aircraft, new readings' },
  delete: {
    action: 'Delete report',
    title: 'Delete report No. %{number}?',
    message: 'Its readings, photos and PDF are removed from this phone. This cannot be undone.',
    done: 'Report No. %{number} deleted',
  },
};
