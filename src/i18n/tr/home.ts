import type { Messages } from '../en';

export const home: Messages['home'] = {
  newWeighing: 'Yeni tartım',
  recentReports: 'Son raporlar',
  seeAll: 'Tümünü gör',
  empty: {
    title: 'Henüz rapor yok – yeni bir tartım başlatın',
    message: 'Hava aracını seçin, terazileri okuyun ve raporu oluşturun. İnternet gerekmez.',
  },
  unfinished: {
    label: 'Devam eden tartım',
    noRegistration: 'Tescil girilmedi',
    started: 'Başlangıç: %{time}',
    resume: 'Devam et',
    resumeLabel: 'Devam et: %{name}',
    discardLabel: 'Sil: %{name}',
  },
};
