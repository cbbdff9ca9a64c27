import type { Messages } from '../en';

export const weighing: Messages['weighing'] = {
  notFound: 'Bu tartım silindi',
  alreadySaved: 'Bu tartım rapor olarak kaydedildi',
  discard: {
    title: 'Bu tartımdan vazgeçilsin mi?',
    message: 'Okunan değerler, düzeltmeler ve fotoğraflar silinecek.',
  },
};
