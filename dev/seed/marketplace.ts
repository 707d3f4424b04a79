import type { CastKey } from './cast';
import { getInstantHoursAgo, type SeedContext } from './context';
import { drawPoster } from './pictures';

interface ListingSeed {
  author: CastKey;
  hoursAgo: number;
  poster?: [iconName: string, hue: number];
  title: string;
  category: string;
  priceText?: string;
  description: string;
}

const LISTINGS: ListingSeed[] = [
  {
    author: 'tenant5',
    hoursAgo: 3,
    poster: ['coffee', 22],
    title: 'Office coffee subscription',
    category: 'food',
    priceText: '₩38,000 per kg',
    description:
      'Freshly roasted beans, delivered to your unit every Monday. Choose the house blend or a rotating single origin.\n\nWe lend a grinder to offices that order 2 kg or more a month.',
  },
  {
    author: 'tenant6',
    hoursAgo: 9,
    poster: ['id-card', 350],
    title: '명함 당일 제작 (200매)',
    category: 'printing',
    priceText: '15,000원부터',
    description:
      '오전 11시까지 시안을 보내 주시면 퇴근 전에 사무실로 배달해 드립니다. 간단한 디자인 수정은 무료입니다.',
  },
  {
    author: 'tenant',
    hoursAgo: 26,
    poster: ['monitor-smartphone', 205],
    title: 'Company website in two weeks',
    category: 'it',
    priceText: 'From ₩1,800,000',
    description:
      'A responsive site in Korean and English that your own staff can edit. Hosting is included for the first year.',
  },
  {
    author: 'owner2',
    hoursAgo: 31,
    poster: ['palette', 320],
    title: 'Logo and brand starter kit',
    category: 'design',
    priceText: '₩900,000',
    description:
      'A logo, colors, a business card and a slide template, with two rounds of revisions.',
  },
  {
    author: 'owner3',
    hoursAgo: 52,
    poster: ['cog', 215],
    title: '알루미늄 시제품 CNC 가공',
    category: 'manufacturing',
    description:
      '도면(STEP, DWG)을 보내 주시면 당일 견적을 드립니다. 1개부터 가공하며 보통 3~5일 걸립니다.',
  },
  {
    author: 'owner4',
    hoursAgo: 75,
    poster: ['calculator', 160],
    title: 'Monthly bookkeeping and VAT returns',
    category: 'professional',
    priceText: 'From ₩110,000 a month',
    description:
      'We keep your books, file VAT and run payroll. Companies in this building get the first month free.',
  },
  {
    author: 'owner5',
    hoursAgo: 100,
    poster: ['package', 38],
    title: '입주사 택배 공동 집하',
    category: 'logistics',
    priceText: '박스당 2,700원',
    description:
      '지하 1층에 오후 5시까지 맡기시면 당일 출고됩니다. 월 100건 이상은 사무실로 직접 수거하러 갑니다.',
  },
  {
    author: 'tenant3',
    hoursAgo: 130,
    poster: ['heart-pulse', 140],
    title: '임직원 체성분·혈당 측정',
    category: 'health',
    priceText: '입주사 무료',
    description:
      '매월 첫째 수요일 점심시간에 11층에서 진행합니다. 10분이면 충분합니다.',
  },
  {
    author: 'owner',
    hoursAgo: 170,
    poster: ['bot', 250],
    title: 'Robot cart trial for your warehouse',
    category: 'manufacturing',
    priceText: 'Free for two weeks',
    description:
      'We map your floor, set up one cart and train your team. It carries up to 120 kg.',
  },
  {
    author: 'tenant5',
    hoursAgo: 200,
    poster: ['sandwich', 45],
    title: 'Sandwich and coffee boxes for meetings',
    category: 'food',
    priceText: '₩9,500 per person',
    description: 'Order by 16:00 the day before, for six people or more.',
  },
  {
    author: 'owner2',
    hoursAgo: 260,
    poster: ['camera', 275],
    title: 'Product photography',
    category: 'design',
    priceText: '₩25,000 per shot',
    description:
      'White-background and styled photos for online stores. Bring your products up to the seventh floor.',
  },
  {
    author: 'tenant4',
    hoursAgo: 330,
    title: 'Export paperwork for India',
    category: 'professional',
    description:
      'Certificates of origin, labeling rules and product registration, from people who do it every week.',
  },
  {
    author: 'tenant2',
    hoursAgo: 400,
    poster: ['wifi', 190],
    title: 'Office Wi-Fi and backup check',
    category: 'it',
    priceText: '₩80,000',
    description:
      'We find dead spots, set up a guest network and check that your backups restore.',
  },
  {
    author: 'tenant6',
    hoursAgo: 480,
    poster: ['flag', 10],
    title: '전시회 배너·현수막',
    category: 'printing',
    priceText: '22,000원부터',
    description:
      'X배너, 롤업 배너, 현수막을 하루 만에 제작합니다. 거치대도 빌려 드립니다.',
  },
];

export async function seedMarketplace({
  buildingId,
  people,
  runSql,
}: SeedContext): Promise<void> {
  const path = { buildingId };
  for (const { author, hoursAgo, poster, ...fields } of LISTINGS) {
    const { api } = people[author];
    const image =
      poster &&
      (await api.upload('/buildings/{buildingId}/images', {
        path,
        file: await drawPoster(...poster),
      }));
    const { id } = await api.post('/buildings/{buildingId}/listings', {
      path,
      body: { ...fields, imageId: image?.id },
    });
    await runSql('UPDATE listings SET created_at = $2 WHERE id = $1', [
      id,
      getInstantHoursAgo(hoursAgo),
    ]);
  }
}
