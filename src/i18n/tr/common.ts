import type { Messages } from '../en';

export const common: Messages['common'] = {
  add: 'Ekle',
  back: 'Geri',
  cancel: 'İptal',
  close: 'Kapat',
  continue: 'Devam',
  delete: 'Sil',
  discard: 'Sil',
  done: 'Bitti',
  openSettings: 'Ayarları aç',
  remove: 'Kaldır',
  retry: 'Yeniden dene',
  save: 'Kaydet',
  notAvailable: 'yok',
  notRecorded: 'Belirtilmedi',
  unitSystem: { metric: 'Metrik', imperial: 'Emperyal' },
  required: 'Bu alan zorunludur.',
  tooLong: 'Çok uzun: en fazla %{max} karakter kullanın.',
  storageFull: 'Telefonun depolama alanı dolu. Yer açıp yeniden deneyin.',
  actionFailed: 'İşlem başarısız oldu ve hiçbir şey değişmedi. Yeniden deneyin.',
};
