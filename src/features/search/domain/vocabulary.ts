/**
 * The general words of both languages that names are made from. The words of
 * one entry mean the same: Persian, English, and Persian in Latin letters
 * where its sounds alone would not tell.
 */
export type WordRole = keyof typeof ENTRIES;

const ONES = [
  'یک اول یکم yek one first',
  'دو دوم do two second',
  'سه سوم se three third',
  'چهار چهارم چار four fourth',
  'پنج پنجم five fifth',
  'شش ششم شیش six sixth',
  'هفت هفتم haft haftom seven seventh',
  'هشت هشتم eight eighth',
  'نه نهم nine ninth',
];

const TEN_TO_TWENTY = [
  'ده دهم ten tenth',
  'یازده یازدهم eleven eleventh',
  'دوازده دوازدهم twelve twelfth',
  'سیزده سیزدهم thirteen thirteenth',
  'چهارده چهاردهم fourteen fourteenth',
  'پانزده پانزدهم پونزده panzdah fifteen fifteenth',
  'شانزده شانزدهم شونزده sixteen sixteenth',
  'هفده هفدهم هیفده هیوده هوده hefdah seventeen seventeenth',
  'هجده هجدهم هیجده eighteen eighteenth',
  'نوزده نوزدهم nineteen nineteenth',
  'بیست بیستم twenty twentieth',
];

// Spaces make no difference to a match, so compounds are written without.
const TWENTIES = ONES.map((words) =>
  words.replace(/[ا-ی]+/g, 'بیستو$&').replace(/[a-z]+/g, 'twenty$&'),
);

const NUMBERS = [...ONES, ...TEN_TO_TWENTY, ...TWENTIES]
  .map((words, at) => `${at + 1} ${words}`)
  .concat('30 سی thirty', '40 چهل chehel forty');

export const ENTRIES = {
  /** Says that a station is meant. */
  stop: [
    'ایستگاه ایستگاههای station stn stop',
    'مترو متروی metro subway underground',
  ],
  /** Says nothing about which place is meant. */
  filler: [
    'و o va and',
    'the',
    'of',
    'at',
    'to به تا',
    'from از',
    'near nearest closest نزدیک نزدیکترین',
    'ع',
    'س',
    'ره',
    'عج',
  ],
  /** Often left out, and sometimes added where the name has none. */
  title: [
    'شهید shahid martyr',
    'شهدا شهدای shohada martyrs',
    'دکتر doctor dr',
    'ایتالله ایتاله ayatollah',
    'ایت',
    'الله اله',
    'حضرت hazrat',
    'حاج haj',
    'استاد ostad professor',
    'علامه allameh',
    'خواجه khajeh',
    'سردار سپهبد sardar sepahbod general',
  ],
  /** Says that a street is meant, though often by the wrong one of these. */
  way: [
    'خیابان خیابون خ khiaban khiabane street st avenue ave av road rd جاده',
    'بلوار بولوار bolvar bolvare boulevard blvd',
    'بزرگراه اتوبان ازادراه bozorgrah bozorgrahe otoban otobane expressway highway freeway expy hwy',
  ],
  /** A name is often said with the wrong one of these, or with none. */
  spot: [
    'میدان میدون فلکه م meydan square sq roundabout',
    'چهارراه چهاراه چارراه 4راه 4rah تقاطع crossroads crossroad junction intersection',
  ],
  /** Says that a neighbourhood is meant. */
  area: ['محله neighbourhood neighborhood'],
  /** Often left out, but when given it tells two places apart. */
  kind: [
    'دانشگاه daneshgah university uni',
    'دانشکده faculty college',
    'ورزشگاه استادیوم varzeshgah stadium',
    'پارک بوستان boustan park garden',
    'باغ garden',
    'فرودگاه foroudgah airport',
    'پایانه ترمینال payaneh terminal terminals',
    'مدرسه دبیرستان school',
    'کلیسا کلیسای church cathedral',
    'دادگاه دادسرا court courthouse',
    'تالار hall',
    'شهر shahr city',
    'مجتمع مجموعه complex',
    'شهرک shahrak town township',
    'دروازه darvazeh gate',
    'برج borj tower',
    'پل pol bridge',
    'بیمارستان hospital',
    'درمانگاه کلینیک clinic',
    'داروخانه pharmacy',
    'سینما سینمایی cinema cineplex',
    'فرهنگسرا فرهنگسرای culturalcentre culturalcenter culturehouse',
    'موزه museum',
    'کاخ palace',
    'مسجد mosque',
    'حرم مرقد امامزاده shrine mausoleum tomb',
    'هتل hotel',
    'بازار bazaar market',
    'پاساژ مرکزخرید passage mall shoppingcentre shoppingcenter',
    'نمایشگاه exhibition fair',
    'کتابخانه library',
    'وزارت ministry',
    'سفارت embassy',
    'شهرداری municipality',
    'کلانتری police',
  ],
  /** Has other forms, and is otherwise a word like any other. */
  plain: [
    ...NUMBERS,
    'تیاتر تاتر teatr theatre theater',
    'مرکز centre center',
    'منطقه district',
    'باغوحش zoo',
    'قلب heart cardiac',
    'چشم چشمپزشکی eye',
    'کودکان اطفال children childrens',
    'زنان بانوان women womens',
    'پزشکی medical',
    'علوم science sciences',
    'هنر هنرهای art arts',
    'ملی national',
    'بزرگ grand great big',
    'مرکزی central',
    'بینالمللی international',
    'صنعتی industrial',
    'ورزشی sport sports',
    'جنگلی forest',
    'دریاچه lake',
  ],
  /** Tells the halves of a street apart, and is often left out. */
  side: [
    'شمال شمالی north northern',
    'جنوب جنوبی south southern',
    'شرق شرقی east eastern',
    'غرب غربی west western',
  ],
};
