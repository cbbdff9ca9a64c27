import type { Messages } from '../en';

export const startup: Messages['startup'] = {
  failedTitle: 'Aplomb başlatılamadı',
  failedMessage: 'Raporlarınız değişmedi. Yeniden deneyin veya telefonu yeniden başlatın.',
  newerDatabase:
    'Raporlarınız Aplomb’un daha yeni bir sürümüyle kaydedilmiş. Açmak için uygulamayı güncelleyin. Hiçbir şey değişmedi.',
  notFoundTitle: 'Böyle bir sayfa yok',
  goHome: 'Ana sayfaya git',
};
