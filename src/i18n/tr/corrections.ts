import type { Messages } from '../en';

export const corrections: Messages['corrections'] = {
  title: 'Düzeltmeler',
  summary: 'Yakıt, yağ ve malzeme',
  count: { one: '%{count} düzeltme', other: '%{count} düzeltme' },
  states: 'Tartım sırasında',
  list: 'Çıkarılanlar ve eklenenler',
  listNote: 'Tartıma giren ama boş ağırlığa dahil olmayanları çıkarın. Eksik olanları ekleyin.',
  add: 'Düzeltme ekle',
  review: 'İncele',
  deleteTitle: 'Bu düzeltme silinsin mi?',
  action: { remove: 'Çıkar', add: 'Ekle' },
  actionHint: {
    remove: 'Tartıldı ama boş ağırlığa dahil değil.',
    add: 'Boş ağırlığa dahil ama tartılmadı.',
  },
  kind: {
    usableFuel: 'Kullanılabilir yakıt',
    unusableFuel: 'Kullanılamayan yakıt',
    oil: 'Yağ',
    item: 'Malzeme',
  },
  form: {
    newTitle: 'Yeni düzeltme',
    editTitle: 'Düzeltme',
    action: 'Çıkar veya ekle',
    kind: 'Tür',
    label: 'Tanım',
    optionalLabel: 'Tanım (isteğe bağlı)',
    amountType: 'Miktar türü',
    weight: 'Ağırlık',
    volume: 'Hacim',
    density: 'Yoğunluk',
    fuelType: 'Yakıt türü',
  },
  staleFuel: {
    title: 'Yakıt düzeltmesi silinsin mi?',
    message:
      'Miktarı başka bir yakıt durumu için girilmişti. Hava aracındaki yakıtı yeni duruma göre yeniden girin.',
  },
  proposal: {
    title: {
      usableFuel: 'Kullanılabilir yakıtı çıkarın',
      unusableFuel: 'Kullanılamayan yakıtı ekleyin',
      oil: 'Yağı ekleyin',
    },
    byVolume: 'Şablondaki değer: %{amount}, kol %{arm}. Boş ağırlık için yakıt türünü seçin.',
    byWeight: 'Şablondaki değer: %{amount}, kol %{arm}. Bu miktar boş ağırlığa dahildir.',
    apply: 'Ekle',
    adjust: 'Farklı değer gir',
    enter: 'Değerleri gir',
  },
  errors: {
    labelRequired: 'Malzemenin tanımını girin.',
    fuelTypeRequired: 'Yakıt türünü seçin.',
    density: '%{min} ile %{max} arasında bir yoğunluk girin.',
    notPositive: '0’dan büyük bir değer girin. İşareti “Çıkar” veya “Ekle” seçimi belirler.',
    tooHeavy: 'Bir düzeltme en fazla %{max} olabilir.',
    leavesNoWeight: 'Bu düzeltmeyle ağırlık sıfır veya negatif olur.',
    totalLeavesNoWeight: 'Düzeltmelerden sonra ağırlık sıfır veya negatif oluyor',
    tooMany: 'Bir tartımda en fazla %{max} düzeltme olabilir.',
  },
};
