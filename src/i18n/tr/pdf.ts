import type { Messages } from '../en';

export const pdf: Messages['pdf'] = {
  title: 'Hava aracı tartım raporu',
  number: 'No. %{number}',
  copy: 'Kopya',
  copyIssuedOn: '%{date} tarihinde oluşturuldu',
  supersedes: '%{date} tarihli %{number} no.lu raporun yerine geçer',
  change: 'Önceki rapora göre: %{weight}, CG %{cg}',
  conditions: 'Hava aracı ve koşullar',
  location: 'Tartım yeri',
  equipmentList: 'Ekipman listesi',
  arms: 'Moment kolları',
  drawingTitle: {
    metric: 'Ağırlık merkezi (referans hattına göre, mm)',
    imperial: 'Ağırlık merkezi (referans hattına göre, inç)',
  },
  mains: 'Ana iniş takımı',
  chord: 'LEMAC %{lemac} · MAC %{macLength}',
  calibration: {
    due: 'kalibrasyon bitişi %{date}',
    overdue: 'kalibrasyon süresi %{date} tarihinde doldu',
    notRecorded: 'kalibrasyon kaydı yok',
  },
  missingPhoto: 'Fotoğraf artık mevcut değil',
  remarks: 'Açıklamalar',
  weighedBy: 'Tartımı yapan',
  licenceNumber: 'Lisans veya onay no.',
  date: 'Tarih',
  signature: 'İmza',
};
