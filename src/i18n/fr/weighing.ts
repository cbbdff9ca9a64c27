import type { Messages } from '../en';

export const weighing: Messages['weighing'] = {
  notFound: 'Cette pesée a été abandonnée',
  alreadySaved: 'Le rapport de cette pesée est enregistré',
  discard: {
    title: 'Abandonner cette pesée ?',
    message: 'Ses relevés, corrections et photos seront supprimés.',
  },
};
