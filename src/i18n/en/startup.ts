export const startup = {
  failedTitle: 'Aplomb could not start',
  failedMessage: 'Your reports have not been changed. Try again, or restart the phone.',
  newerDatabase:
    'Your reports were saved by a newer version of Aplomb. Update the app to open them. Nothing has been changed.',
  notFoundTitle: 'This page does not exist',
  goHome: 'Go to Home',
};
