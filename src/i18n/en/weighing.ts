export const weighing = {
  notFound: 'This weighing was discarded',
  alreadySaved: 'This weighing is saved as a report',
  discard: {
    title: 'Discard this weighing?',
    message: 'Its readings, corrections and photos will be deleted.',
  },
};
