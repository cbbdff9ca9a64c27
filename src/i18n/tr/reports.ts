import type { Messages } from '../en';

export const reports: Messages['reports'] = {
  title: 'Rapor',
  share: 'Paylaş/e-posta',
  print: 'Yazdır',
  sendFailed: {
    share: 'PDF paylaşılamadı. Yeniden deneyin.',
    print: 'PDF yazdırılamadı. Yeniden deneyin.',
  },
  weighingChanged:
    'Tartım bu sırada değiştiği için rapor kaydedilmedi. Kontrol edip yeniden kaydedin.',
  missing: { title: 'Rapor bulunamadı', message: 'Rapor artık bu telefonda değil.' },
  open: 'Aç: %{name} (%{date})',
  supersededBy: {
    title: 'Yerine %{number} no.lu rapor geçti',
    message: 'Bu hava aracı daha sonra yeniden tartıldı. Yüklemede yeni raporu kullanın.',
  },
  supersedes: {
    title: '%{number} no.lu raporun yerine geçer',
    notStored: 'bu telefonda yok',
  },
  sameNumber: {
    title: 'Bu numarada başka bir rapor var',
    message: 'Biri geri yüklenen bir yedekten geldi. İkisi de saklanıyor.',
  },
  pdf: {
    title: 'Asıl PDF',
    open: 'Tam ekran göster',
    rebuild: 'PDF’yi yeniden oluştur',
    rebuilding: {
      title: 'PDF yeniden oluşturuluyor…',
      message: 'Kayıtlı rapordan, aynı değerlerle yeniden hazırlanıyor.',
    },
    rebuildFailed: 'PDF yeniden oluşturulamadı',
    unreadable: {
      title: 'PDF gösterilemiyor',
      message: 'Kayıtlı rapor sağlam; PDF ondan yeniden oluşturulabilir.',
    },
  },
  copy: {
    title: 'Kopya oluştur',
    subtitle: 'Başka bir dilde veya birimde',
    message: 'Kayıtlı rapordan hazırlanır, “Kopya” ibaresi taşır. Asıl PDF değişmez.',
    units: 'Birimler',
    share: 'Kopyayı paylaş',
    print: 'Kopyayı yazdır',
    preparing: 'Kopya hazırlanıyor…',
  },
  duplicate: { title: 'Yeni tartım olarak çoğalt', subtitle: 'Aynı hava aracı, yeni ölçüm' },
  delete: {
    action: 'Raporu sil',
    title: '%{number} no.lu rapor silinsin mi?',
    message: 'Okunan değerler, fotoğraflar ve PDF bu telefondan silinir. Bu işlem geri alınamaz.',
    done: '%{number} no.lu rapor silindi',
  },
};
