import { foldForSearch } from '../common/language';

/** In Turkish alphabetical order. */
export const PROVINCES: readonly string[] = (
  'Adana Adıyaman Afyonkarahisar Ağrı Aksaray Amasya Ankara Antalya Ardahan Artvin Aydın Balıkesir Bartın ' +
  'Batman Bayburt Bilecik Bingöl Bitlis Bolu Burdur Bursa Çanakkale Çankırı Çorum Denizli Diyarbakır Düzce ' +
  'Edirne Elazığ Erzincan Erzurum Eskişehir Gaziantep Giresun Gümüşhane Hakkâri Hatay Iğdır Isparta İstanbul ' +
  'İzmir Kahramanmaraş Karabük Karaman Kars Kastamonu Kayseri Kırıkkale Kırklareli Kırşehir Kilis Kocaeli ' +
  'Konya Kütahya Malatya Manisa Mardin Mersin Muğla Muş Nevşehir Niğde Ordu Osmaniye Rize Sakarya Samsun ' +
  'Siirt Sinop Sivas Şanlıurfa Şırnak Tekirdağ Tokat Trabzon Tunceli Uşak Van Yalova Yozgat Zonguldak'
).split(' ');

const BY_FOLDED_NAME = new Map(PROVINCES.map((name) => [foldForSearch(name), name]));

export function findProvince(typed: string): string | undefined {
  return BY_FOLDED_NAME.get(foldForSearch(typed));
}
