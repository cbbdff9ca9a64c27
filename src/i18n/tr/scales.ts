import type { Messages } from '../en';

export const scales: Messages['scales'] = {
  title: 'Teraziler',
  settingsHint: 'Ad, seri no. ve kalibrasyon',
  addByAddress: 'Adresle terazi ekle',
  listWithoutAddress: 'Bağlantısız terazi ekle',
  readByEye: 'Gözle okunur',
  status: {
    found: 'Bulundu',
    connecting: 'Bağlanıyor…',
    live: 'Bağlı',
    lost: 'Sinyal yok',
    overload: 'Aşırı yük',
    underload: 'Sıfırın altında',
  },
  protocols: {
    sma: {
      name: 'SMA',
      makers: 'Cardinal, Avery, Sartorius',
    },
    mtSics: {
      name: 'MT-SICS',
      makers: 'Mettler Toledo, Ohaus, Kern',
    },
    stGs: {
      name: 'ST/GS sürekli',
      makers: 'A&D, CAS, Dini Argeo, Excell, T-Scale',
    },
    unknown: {
      name: 'Sürekli çıkış',
    },
  },
  permission: {
    title: 'Yerel ağ erişimi kapalı',
    message:
      'Terazileri wifi üzerinden bulmak ve okumak için bu izin gerekir. Telefonun ayarlarından izin verin. O zamana kadar ağırlıklar elle girilir.',
  },
  connection: {
    assignedCount: '%{assigned}/%{total} atandı',
    noScale: 'Henüz terazi yok',
    noScaleNamed: 'Terazi belirtilmedi',
    assign: 'Ata',
    assignPoint: 'Ata: %{point}',
    typed: 'Elle',
    wifiScales: 'Bu ağdaki teraziler',
    otherScales: 'Diğer teraziler',
    searching: 'Aranıyor…',
    lastSeen: 'Son görülme: %{time}',
    needsProtocol: 'Protokolünü seçmek için dokunun',
    choosePoint: 'Bu terazi hangi noktanın altında?',
    nowAt: 'şu an: %{point}',
    source: 'Ağırlığın kaynağı',
    sources: {
      scale: 'Wifi terazi',
      manual: 'Elle gir',
    },
    sourceHints: {
      scale: 'Terazileri ayırt etmek için platforma bastırıp hangi değerin değiştiğine bakın.',
      manual:
        'Okuduğunuz teraziyi belirtirseniz raporda seri numarası ve kalibrasyon tarihi yer alır.',
    },
    typeWithoutScale: 'Terazi belirtmeden elle gir',
    empty: 'Terazi bulunamadı – terazilerin wifi ağına bağlanın veya ağırlıkları elle girin',
    emptyHint: 'Teraziler ve telefonun wifi bağlantısı açık olmalıdır. İnternet gerekmez.',
    enterManually: 'Ağırlıkları elle gir',
    calibrationOverdue: '%{name}: kalibrasyon süresi dolmuş. Bu, raporda belirtilecek.',
    updateCalibration: 'Tarihi güncelle',
    manualEntry: 'Elle giriş',
    manualEntryHint: 'Tüm ağırlıkları kendiniz girin',
    manualFootnote: 'Hangi teraziden okuduğunuzu belirtmek için bir noktaya dokunun.',
    startHint: '%{point} için terazi atayın veya elle girin',
    start: 'Tartımı başlat',
  },
  add: {
    title: 'Terazi ekle',
    introduction: 'Adres ve port, göstergenin veya wifi modülünün ağ ayarlarında yazar.',
    host: 'IP adresi veya ana makine adı',
    port: 'Port',
    portHint: 'Genellikle 10001, 8899 veya 23',
    connect: 'Bağlan',
    errors: {
      missingHost: 'Terazinin adresini girin.',
      invalidHost: '0–255 arası dört sayı (ör. 192.168.4.1) veya ana makine adı girin.',
      missingPort: 'Terazinin portunu girin.',
      invalidPort: 'Port, 1 ile 65535 arasında bir tam sayıdır.',
      conflictingPorts: 'Yukarıdaki adres başka bir portla bitiyor. Yalnızca birini bırakın.',
      taken:
        'Bu adres “%{name}” terazisine ait. Değiştirmek için önce Ayarlar’da o teraziyi açıp “Bu teraziyi unut” düğmesine dokunun.',
    },
    liveWeight: 'Anlık ağırlık',
    noWeight: 'Ağırlık alınamadı',
    probe: {
      listening: 'Ağırlık bekleniyor…',
      compare: 'Göstergedeki değerle aynı olduğunu kontrol edin.',
      unreachable:
        'Bu adresten yanıt gelmiyor. Adresi kontrol edin; telefon, terazinin wifi ağına bağlı olmalıdır.',
      silent:
        'Cihaz bağlı ancak kendiliğinden ağırlık göndermiyor. Aplomb’un sorgulayabilmesi için protokolünü seçin.',
      wrongProtocol:
        'Cihaz bu protokolde ağırlık göndermiyor. Göstergenin çıkış ayarlarını kontrol edin.',
    },
    protocol: 'Protokol',
    protocolWarning:
      'Göstergenin kılavuzuna bakın. Yanlış protokolün komutları dara alabilir veya göstergeyi resetleyebilir.',
    defaultName: 'Terazi %{number}',
    keep: 'Bu teraziyi kaydet',
    keepHint: 'Terazi, ağırlık gösterdiğinde kaydedilebilir',
  },
  list: {
    heading: 'Terazileriniz',
    footnote: 'Raporlarda her terazinin seri numarası ve kalibrasyon bitiş tarihi yer alır.',
    emptyTitle: 'Henüz terazi yok',
    emptyMessage: 'Tartımda atadığınız teraziler buraya kaydedilir. Şimdi de ekleyebilirsiniz.',
    noCalibration: 'Kalibrasyon kaydı yok',
    calibrationDue: 'Kalibrasyon bitişi: %{date}',
    calibrationExpired: 'Kalibrasyon süresi doldu: %{date}',
  },
  details: {
    title: 'Terazi',
    newTitle: 'Yeni terazi',
    name: 'Ad',
    serialNumber: 'Seri numarası',
    calibrationDue: 'Kalibrasyon bitiş tarihi',
    calibrationHint: 'Sertifikanın son geçerlilik günü',
    connection: 'Bağlantı',
    readByEyeHint: 'Ağırlıkları siz girersiniz, terazi raporda belirtilir',
    forgetScale: 'Bu teraziyi unut',
    forgetTitle: '%{name} unutulsun mu?',
    forgetMessage:
      'Adresi ve kalibrasyon tarihi silinir, devam eden tartımlarda artık belirtilmez. Kayıtlı raporlar değişmez.',
    forget: 'Unut',
  },
};
