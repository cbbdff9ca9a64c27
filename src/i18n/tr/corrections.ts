import type { Messages } from '../en';

export const corrections: Messages['corrections'] = {
  title: 'Düzeltmeler',
  summary: 'Eklenecek veya çıkarılacak yakıt, yağ, kalemler',
  count: { one: '%{count} düzeltme', other: '%{count} düzeltme' },
  states: 'Tartım sırasında',
  list: 'Çıkarılan ve eklenenler',
  listNote: 'Tartılan ama boş hava aracına ait olmayanı çıkarın. Eksik olanı ekleyin.',
  add: 'Düzeltme ekle',
  review: 'İncele',
  deleteTitle: 'Bu düzeltme silinsin mi?',
  action: { remove: 'Çıkar', add: 'Ekle' },
  actionHint: {
    remove: 'Tartıldı ama boş hava aracına ait değil.',
    add: 'Boş hava aracına ait ama tartılmadı.',
  },
  kind: {
    usableFuel: 'Kullanılabilir yakıt',
    unusableFuel: 'Kullanılamayan yakıt',
    oil: 'Yağ',
    item: 'Kalem',
  },
  form: {
    newTitle: 'Yeni düzeltme',
    editTitle: 'Düzeltme',
    action: 'Çıkar veya ekle',
    kind: 'Tür',
    label: 'Tanım',
    optionalLabel: 'Tanım (isteğe bağlı)',
    amountType: 'Ölçü',
    weight: 'Ağırlık',
    volume: 'Hacim',
    density: 'Yoğunluk',
    fuelType: 'Yakıt türü',
  },
  staleFuel: {
    title: 'Yakıt düzeltmesi silinsin mi?',
    message:
      'Miktarı başka bir yakıt durumu için girilmişti. Yeni durumda, uçaktaki yakıt yeniden girilmelidir.',
  },
  proposal: {
    title: {
      usableFuel: 'Kullanılabilir yakıtı çıkarın',
      unusableFuel: 'Kullanılamayan yakıtı ekleyin',
      oil: 'Yağı ekleyin',
    },
    byVolume: 'Şablona göre %{arm} kolunda %{amount}. Boş ağırlık için yakıt türünü seçin.',
    byWeight: 'Şablona göre %{arm} kolunda %{amount}. Boş ağırlık bunu içerir.',
    apply: 'Ekle',
    adjust: 'Başka değerler',
    enter: 'Değerleri gir',
  },
  errors: {
    labelRequired: 'Kalemi tanımlayın.',
    fuelTypeRequired: 'Yakıt türünü seçin.',
    density: '%{min} ile %{max} arasında bir yoğunluk girin.',
    notPositive: '0’dan büyük bir değer girin. İşareti Çıkar veya Ekle belirler.',
    tooHeavy: 'Bir düzeltme en fazla %{max} olabilir.',
    leavesNoWeight: 'Bu, hava aracında hiç ağırlık bırakmaz.',
    totalLeavesNoWeight: 'Düzeltmeler tartılan kadar veya daha fazlasını çıkarıyor',
    tooMany: 'Bir tartımda en fazla %{max} düzeltme olabilir.',
  },
};
