export const photos = {
  title: 'Photos',
  count: '%{photoCount} of %{max}',
  add: 'Add photo',
  numbered: 'Photo %{number}',
  notFound: 'This photo has been removed',
  limitReached: 'A report holds at most %{max} photos. Remove one to take another.',
  readOnly: 'Photos can only be added to a weighing in progress',
  camera: {
    title: 'Photo %{number} of %{max}',
    hint: 'Turn the phone sideways to fit the whole aircraft',
    shutter: 'Take photo',
    retake: 'Retake',
    use: 'Use photo',
    skip: 'Continue without a photo',
  },
  permission: {
    title: 'Camera access is off',
    message:
      'Aplomb needs the camera to add photos of the aircraft to the report. You can still save the report without a photo.',
    allow: 'Allow camera',
  },
  mountError: {
    title: 'The camera did not start',
    message: 'Close any other app that is using it, then try again.',
  },
  remove: {
    action: 'Remove photo',
    title: 'Remove this photo?',
    message: 'It will be deleted and will not appear in the report.',
  },
};
