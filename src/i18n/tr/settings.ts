import type { Messages } from '../en';

export const settings: Messages['settings'] = {
  figures: 'Değerler',
  units: 'Varsayılan birimler',
  decimals: {
    title: 'Ondalık basamak',
    subtitle: 'Yalnızca gösterimi yuvarlar',
  },
  display: 'Ekran',
  language: { title: 'Dil', subtitle: 'Uygulama ve yeni raporlar için' },
  appearance: { title: 'Görünüm', system: 'Sistem', light: 'Açık', dark: 'Koyu' },
  weighing: 'Tartım',
  stability: {
    title: 'Kararlılık süresi',
    subtitle: 'Okunan değerin %0,2 içinde kalması gereken süre',
    seconds: '%{seconds} sn',
  },
  report: 'Rapor',
  companyName: 'Şirket adı',
  logo: {
    title: 'Şirket logosu',
    hint: 'Rapor başlığına basılacak PNG veya JPEG dosyası.',
    choose: 'Logo seç',
    change: 'Logoyu değiştir',
    remove: 'Logoyu kaldır',
    removeTitle: 'Logo kaldırılsın mı?',
    removeMessage: 'Kayıtlı raporlarda logo kalır.',
    unreadable: 'Bu dosya görsel olarak okunamadı. Bir PNG veya JPEG dosyası seçin.',
    tooLarge: 'Bu dosya çok büyük. %{max} MB’tan küçük bir görsel seçin.',
  },
  paperSize: { title: 'Kâğıt boyutu', a4: 'A4', letter: 'US Letter' },
  signature: 'İmza',
  signerName: 'İmzalayanın adı',
  licenceNumber: 'Lisans numarası',
  reportFootnote: 'Yeni raporlara basılır. Kayıtlı raporlar değişmez.',
  version: 'Aplomb %{version}',
  offline: 'Çevrimdışı çalışır, hesap gerektirmez.',
};
