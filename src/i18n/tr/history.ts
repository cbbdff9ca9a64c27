import type { Messages } from '../en';

export const history: Messages['history'] = {
  reportCount: { one: '1 rapor', other: '%{number} rapor' },
  superseded: 'Yenisi var',
  sharedNumber: 'Yinelenen numara',
  empty: { title: 'Kayıtlı rapor yok', message: 'Kaydettiğiniz her rapor burada saklanır.' },
  noMatches: {
    title: 'Eşleşen rapor yok',
    message: 'Tescil işaretini kontrol edin ya da şablon ve tarih filtrelerini genişletin.',
    clear: 'Filtreleri temizle',
  },
  template: { all: 'Tüm şablonlar', hidden: 'Gizli şablon' },
  dates: {
    title: 'Tartım tarihi',
    all: 'Tüm tarihler',
    last30Days: 'Son 30 gün',
    thisYear: 'Bu yıl',
    lastYear: 'Geçen yıl',
    custom: 'Tarih seç…',
    from: 'Başlangıç',
    to: 'Bitiş',
    since: '%{date} ve sonrası',
    until: '%{date} ve öncesi',
  },
  csv: {
    export: 'CSV olarak dışa aktar',
    progress: 'CSV dosyası hazırlanıyor',
    fileName: 'Tartim-gecmisi',
    date: 'Tarih',
    time: 'Saat',
    aircraft: 'Hava aracı',
    resultKind: 'Ağırlık türü',
    limitStatus: 'Limit durumu',
    signer: 'İmzalayan',
    yes: 'Evet',
    no: 'Hayır',
  },
};
