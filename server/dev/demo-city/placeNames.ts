export interface PlaceName {
  name: string;
  nameKana: string;
}

export type DistrictSetting = 'downtown' | 'coast' | 'suburb' | 'country';

/** Entries are `name/reading`, separated by white space. */
const NAMES: Record<DistrictSetting, string> = {
  downtown: `本町/ホンマチ 栄町/サカエマチ 大手町/オオテマチ 柳町/ヤナギマチ 紺屋町/コウヤマチ 旭町/アサヒチョウ
    若松町/ワカマツチョウ 常盤町/トキワチョウ 錦町/ニシキチョウ 末広町/スエヒロチョウ 八幡/ハチマン 相生町/アイオイチョウ
    寿町/コトブキチョウ 宮前/ミヤマエ 天神/テンジン 泉町/イズミチョウ 住吉/スミヨシ 弥生町/ヤヨイチョウ
    千歳町/チトセチョウ 桜木/サクラギ 神明/シンメイ 春日/カスガ 鍛冶町/カジマチ 日吉/ヒヨシ 伝馬町/テンマチョウ`,
  coast: `港町/ミナトマチ 浜町/ハマチョウ 入船/イリフネ 汐入/シオイリ 松原/マツバラ 白浜/シラハマ 千鳥/チドリ 弁天/ベンテン
    磯辺/イソベ 高砂/タカサゴ 須賀/スカ 渚/ナギサ 塩屋/シオヤ 船越/フナコシ 州崎/スザキ 網代/アジロ 長浜/ナガハマ`,
  suburb: `若葉/ワカバ 緑町/ミドリチョウ 青葉/アオバ 富士見/フジミ 藤江/フジエ 梅園/ウメゾノ 清水/シミズ 双葉/フタバ
    朝日/アサヒ 花園/ハナゾノ 美里/ミサト 柏木/カシワギ 瑞穂/ミズホ 小松/コマツ 菊川/キクカワ 豊岡/トヨオカ
    桃園/モモゾノ 鶴巻/ツルマキ 若宮/ワカミヤ 平和/ヘイワ 椿/ツバキ 有明/アリアケ 高見/タカミ 楠/クスノキ
    萩原/ハギワラ 三園/ミソノ 亀井/カメイ 初音/ハツネ 白羽/シラハ 葵/アオイ`,
  country: `中里/ナカザト 大島/オオシマ 吉田/ヨシダ 野田/ノダ 石津/イシヅ 谷口/タニグチ 柿田/カキタ 竹原/タケハラ
    稲葉/イナバ 小柳/コヤナギ 沢田/サワダ 芦原/アシハラ 栗原/クリハラ 蓮沼/ハスヌマ 宮原/ミヤバラ 杉谷/スギタニ
    平尾/ヒラオ 横内/ヨコウチ 福島/フクシマ 落合/オチアイ 岩崎/イワサキ 桑原/クワバラ 神田/カンダ 早瀬/ハヤセ
    広野/ヒロノ 深見/フカミ 篠原/シノハラ 久保/クボ 長沢/ナガサワ 森下/モリシタ 堀越/ホリコシ 成沢/ナルサワ`,
};

const PREFIXES = parseNames('新/シン 東/ヒガシ 西/ニシ 南/ミナミ 北/キタ 上/カミ 下/シモ 元/モト');

function parseNames(text: string): PlaceName[] {
  return text.split(/\s+/).map((entry) => {
    const [name = '', nameKana = ''] = entry.split('/');
    return { name, nameKana };
  });
}

export function joinNames(first: PlaceName, second: PlaceName): PlaceName {
  return { name: first.name + second.name, nameKana: first.nameKana + second.nameKana };
}

/** Returns a function that never gives a name twice: an exhausted list repeats with prefixes. */
export function createNameSequence(): (setting: DistrictSetting) => PlaceName {
  const usedCounts = { downtown: 0, coast: 0, suburb: 0, country: 0 };
  return (setting) => {
    const names = parseNames(NAMES[setting]);
    const index = usedCounts[setting]++;
    let placeName = names[index % names.length]!;
    let round = Math.floor(index / names.length);
    while (round > 0) {
      placeName = joinNames(PREFIXES[(round - 1) % PREFIXES.length]!, placeName);
      round = Math.floor((round - 1) / PREFIXES.length);
    }
    return placeName;
  };
}
