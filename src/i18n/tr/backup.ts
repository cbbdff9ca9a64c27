import type { Messages } from '../en';

export const backup: Messages['backup'] = {
  title: 'Yedekleme',
  section: 'Kayıtlarınız',
  start: 'Şimdi yedekle',
  failed: 'Yedek alınamadı',
  megabytes: '%{size}\u00A0MB',
  gigabytes: '%{size}\u00A0GB',
  missingFiles: {
    one: 'Bu yedekte %{number} dosya eksik. Kayıtlar tamdır; eksik bir PDF, rapor açıldığında yeniden oluşturulur.',
    other:
      'Bu yedekte %{number} dosya eksik. Kayıtlar tamdır; eksik bir PDF, rapor açıldığında yeniden oluşturulur.',
  },
  status: {
    label: 'Son yedek',
    none: 'Henüz yedek yok',
    lastOn: 'Son yedek: %{date}',
    newerReports: {
      one: 'Yedekten sonra %{number} yeni rapor',
      other: 'Yedekten sonra %{number} yeni rapor',
    },
    unprotectedReports: {
      one: 'Yedeklenecek %{number} rapor',
      other: 'Yedeklenecek %{number} rapor',
    },
    upToDate: 'Daha yeni rapor yok',
    noReports: 'Henüz rapor yok',
    advice:
      'Kayıtlarınız yalnızca bu telefonda saklanır. Bilgisayar veya bulut gibi başka bir yerde yedek tutun.',
  },
  contents: {
    label: 'Tek ZIP dosyasında',
    reports: 'Raporlar ve tartımlar',
    reportsHint: 'Tüm PDF ve fotoğraflar dahil',
    library: 'Şablonlar ve teraziler',
    libraryHint: 'Markalar, kalibrasyon tarihleri',
    settings: 'Ayarlar',
    settingsHint: 'Şirket, logo ve imza bilgileri',
    footnote: 'Dosya parolasızdır: eline geçen herkes okuyabilir.',
  },
  parts: {
    label: 'Bu yedek',
    single: 'Yedek dosyası',
    part: 'Parça %{partNumber}/%{partCount}',
    share: 'Paylaş: parça %{partNumber}/%{partCount}',
    shareAgain: 'Yeniden paylaş',
    notShared: 'Henüz paylaşılmadı',
    splitTitle: 'Bu yedek %{partCount} parçadan oluşuyor',
    splitMessage:
      'Her parça en çok %{size} olur ve tek başına geri yüklenir. Sonrakini paylaşmadan önce öncekinin ulaşmasını bekleyin.',
    madeTitle: 'Yedek oluşturuldu',
    madeMessage:
      'Gönderdiğiniz yere ulaştığını kontrol edin. Paylaşım menüsünü kapattıysanız yeniden paylaşın.',
  },
  task: {
    plan: 'Kayıtlar ve dosyalar sayılıyor…',
    create: 'Yedek yazılıyor…',
    inspect: 'Dosya kontrol ediliyor…',
    restore: 'PDF’ler ve fotoğraflar kopyalanıyor…',
    commit: 'Kayıtlar ekleniyor…',
    cancel: 'İptal ediliyor…',
    percent: '%%{percent}',
    keepOpen: 'İşlem bitene kadar Aplomb’u açık tutun.',
  },
  stop: {
    title: 'İşlem durdurulsun mu?',
    message: 'Kayıtlarınız olduğu gibi kalır.',
    confirm: 'Durdur',
  },
  records: {
    reports: 'Raporlar',
    unfinishedWeighings: 'Devam eden tartımlar',
    templates: 'Şablonlar',
    scales: 'Teraziler',
    files: 'PDF ve görseller',
  },
  restore: {
    title: 'Geri yükleme',
    row: 'Yedekten geri yükle',
    rowHint: 'Bu veya başka bir telefondan',
    introTitle: 'Kayıtlarınızı geri getirin',
    introMessage:
      'Geri yüklemeden önce dosyanın içeriğini görürsünüz. Kayıtlar bu telefondakilere eklenir.',
    pick: 'Yedek dosyası seç',
    pickAnother: 'Başka dosya seç',
    failed: 'Hiçbir şey geri yüklenmedi',
  },
  summary: {
    label: 'Yedek tarihi',
    contents: 'Bu dosyada',
    changeFile: 'Değiştir',
    newReports: {
      one: '%{number} tanesi bu telefonda yok',
      other: '%{number} tanesi bu telefonda yok',
    },
    noNewReports: 'Hepsi bu telefonda var',
    otherParts: 'Diğer raporlar öteki parçalardadır. Hepsini istediğiniz sırayla geri yükleyin.',
    settings: 'Ayarları da geri yükle',
    settingsHint: 'Birim, dil, şirket, logo ve imza bilgilerini değiştirir',
    safety: 'Kayıtlı hiçbir rapor değiştirilmez veya silinmez.',
    restore: 'Geri yükle',
  },
  outcome: {
    label: 'Tamamlandı',
    restored: 'Yedek geri yüklendi',
    nothingNew: 'Yeni kayıt yok',
    changes: 'Eklenen veya güncellenen',
    nextPart: 'Sonraki parçayı seç',
    settings: {
      applied: 'Yedekteki ayarlar uygulandı.',
      kept: 'Bu telefonun ayarları korundu.',
      failed: 'Ayarlar kaydedilemedi. Uygulamak için dosyayı yeniden geri yükleyin.',
    },
    sharedNumbers: {
      one: '%{number} rapor artık başka bir raporla aynı numarayı taşıyor. Hepsi saklandı ve Geçmiş’te işaretlendi.',
      other:
        '%{number} rapor artık başka bir raporla aynı numarayı taşıyor. Hepsi saklandı ve Geçmiş’te işaretlendi.',
    },
    renamedTemplates: {
      one: '%{number} şablonun adı kullanımda olduğundan adına bir numara eklendi.',
      other: '%{number} şablonun adı kullanımda olduğundan adına bir numara eklendi.',
    },
  },
  refusal: {
    foreign:
      'Bu dosya bir Aplomb yedeği değil. Adı “aplomb-backup” ile başlayan bir ZIP dosyası arayın.',
    truncated: 'Bu dosya yarım kalmış. Yeniden kopyalayın veya indirin.',
    newerVersion:
      'Bu yedek Aplomb’un daha yeni bir sürümüyle alınmış. Uygulamayı güncelleyip yeniden deneyin.',
    unsafePath:
      'Bu yedek kendi klasörleri dışındaki bir dosyayı gösteriyor, yani değiştirilmiş. Orijinal dosyayı kullanın.',
    tooLarge:
      'Bu dosya çok büyük. Bir yedek toplamda en çok %{archiveSize}, tek bir dosyada en çok %{entrySize} içerebilir.',
    encrypted: 'Bu ZIP dosyası parolalı. Bilgisayarda açıp parolasız olarak yeniden sıkıştırın.',
    unsupportedCompression:
      'Bu ZIP dosyası Aplomb’un okuyamadığı bir sıkıştırma kullanıyor. Standart yöntemle (Deflate) yeniden sıkıştırın.',
    multipleBackups:
      'Bu ZIP dosyasında birden çok yedek var. Her birini ayrı sıkıştırıp sırayla geri yükleyin.',
    damaged:
      'Bu yedek bozuk: bir bölümü okunamıyor. Başka bir kopyayı veya daha eski bir yedeği deneyin.',
  },
};
