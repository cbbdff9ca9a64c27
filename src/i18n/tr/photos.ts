import type { Messages } from '../en';

export const photos: Messages['photos'] = {
  title: 'Fotoğraflar',
  count: '%{photoCount} / %{max}',
  add: 'Fotoğraf ekle',
  numbered: 'Fotoğraf %{number}',
  notFound: 'Bu fotoğraf kaldırıldı',
  limitReached: 'Bir raporda en fazla %{max} fotoğraf olabilir. Yenisi için birini kaldırın.',
  readOnly: 'Fotoğraf yalnızca devam eden bir tartıma eklenebilir',
  camera: {
    title: 'Fotoğraf %{number} / %{max}',
    hint: 'Hava aracını sığdırmak için telefonu yan tutun',
    shutter: 'Fotoğraf çek',
    retake: 'Yeniden çek',
    use: 'Fotoğrafı kullan',
    skip: 'Fotoğrafsız devam et',
  },
  permission: {
    title: 'Kamera erişimi kapalı',
    message:
      'Rapora hava aracının fotoğrafını eklemek için kamera izni gerekir. Raporu fotoğrafsız da kaydedebilirsiniz.',
    allow: 'Kameraya izin ver',
  },
  mountError: {
    title: 'Kamera başlatılamadı',
    message: 'Kamerayı kullanan diğer uygulamaları kapatıp yeniden deneyin.',
  },
  remove: {
    action: 'Fotoğrafı kaldır',
    title: 'Bu fotoğraf kaldırılsın mı?',
    message: 'Fotoğraf silinecek ve raporda yer almayacak.',
  },
};
