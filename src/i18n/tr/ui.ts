import type { Messages } from '../en';

export const ui: Messages['ui'] = {
  tabs: { home: 'Ana sayfa', templates: 'Şablonlar', history: 'Geçmiş', settings: 'Ayarlar' },
  choose: 'Seçin…',
  chooseDate: 'Tarih seçin',
  clear: 'Temizle: %{label}',
  clearSearch: 'Aramayı temizle',
  search: 'Ara',
  noMatches: 'Sonuç bulunamadı',
  showAll: 'Tümünü göster',
  loading: 'Yükleniyor',
  loadFailed: { title: 'Yüklenemedi', message: 'Kayıtlarınızda değişiklik yapılmadı.' },
  step: 'Adım %{current} / %{total}',
  switchUnits: { metric: 'Metrik birimlere geçer', imperial: 'Emperyal birimlere geçer' },
  invalidValue: 'Bu değeri kontrol edin.',
  number: {
    character: 'Harf veya simge olmadan yalnızca sayıyı yazın.',
    separator: 'Ondalık ve binlik ayırıcıları kontrol edin.',
    noDigits: 'Rakamlar eksik.',
    tooLarge: 'Bu sayı çok büyük.',
    ambiguous: 'Bu sayı iki şekilde okunabilir. Hangisi doğru?',
    changeSign: 'İşareti değiştir',
  },
  unsavedChanges: {
    title: 'Değişiklikler silinsin mi?',
    message: 'Burada yaptığınız değişiklikler kaydedilmedi.',
    keepEditing: 'Düzenlemeye dön',
  },
};
