interface CompanySeed {
  name: string;
  industry: string;
  floor: number;
  unitNumber: string;
  description: string;
  logo?: [iconName: string, hue: number];
}

/** Includes the company that each approved member of the cast requested at sign-up. */
export const COMPANIES: CompanySeed[] = [
  {
    name: 'Hanul Robotics',
    industry: 'Robotics',
    floor: 5,
    unitNumber: '501',
    description:
      'We build autonomous carts for warehouses and hospitals. Our test track is on the third floor, and visitors are welcome on Friday afternoons.',
    logo: ['bot', 215],
  },
  {
    name: 'Paperplane Studio',
    industry: 'Design',
    floor: 7,
    unitNumber: '701',
    description:
      'A five-person studio for brand identity, packaging and product photography.',
    logo: ['send', 330],
  },
  {
    name: '대성정밀',
    industry: 'Manufacturing',
    floor: 2,
    unitNumber: '201',
    description:
      'CNC 정밀 가공 20년. 알루미늄·스테인리스 시제품을 1개부터 제작합니다.',
    logo: ['cog', 25],
  },
  {
    name: 'Yoon & Partners Tax',
    industry: 'Tax & accounting',
    floor: 9,
    unitNumber: '901',
    description:
      'Bookkeeping, VAT returns and payroll for small companies, in Korean and English.',
    logo: ['calculator', 160],
  },
  {
    name: '한결물류',
    industry: 'Logistics',
    floor: -1,
    unitNumber: 'B101',
    description:
      '택배 집하와 소량 보관을 맡아 드립니다. 평일 오후 5시까지 접수하면 당일 출고됩니다.',
    logo: ['truck', 40],
  },
  {
    name: 'Bluewave Software',
    industry: 'Software',
    floor: 5,
    unitNumber: '503',
    description:
      'Web and mobile apps for manufacturers and distributors: ordering, inventory and dashboards.',
    logo: ['waves', 200],
  },
  {
    name: '온새미로 바이오헬스케어 기술연구소',
    industry: 'Biotech',
    floor: 11,
    unitNumber: '1101',
    description:
      '체외 진단 키트를 연구·개발합니다. 입주사 임직원 대상 건강 측정도 운영합니다.',
    logo: ['flask-conical', 140],
  },
  {
    name: 'Northstar Trading',
    industry: 'Trading',
    floor: 8,
    unitNumber: '801',
    description:
      'We export Korean cosmetics and food to India and Southeast Asia.',
    logo: ['compass', 255],
  },
  {
    name: 'Morning Bean Roasters',
    industry: 'Food & drink',
    floor: 1,
    unitNumber: '102',
    description:
      'Cafe and roastery by the main entrance. Open weekdays from 7:30 to 19:00.',
    logo: ['coffee', 20],
  },
  {
    name: '다온인쇄',
    industry: 'Printing',
    floor: 3,
    unitNumber: '303',
    description:
      '명함, 카탈로그, 현수막을 제작합니다. 건물 안은 무료로 배달합니다.',
    logo: ['printer', 350],
  },
  {
    name: 'Arc Lighting',
    industry: 'Electronics',
    floor: 4,
    unitNumber: '401',
    description:
      'LED drivers and smart lighting controls for commercial buildings.',
    logo: ['lightbulb', 45],
  },
  {
    name: 'Basecamp Fitness',
    industry: 'Health',
    floor: -1,
    unitNumber: 'B102',
    description: 'A gym with showers and lockers, open from 6:00 to 23:00.',
    logo: ['dumbbell', 5],
  },
  {
    name: 'Cloudnine Security',
    industry: 'Software',
    floor: 10,
    unitNumber: '1001',
    description: 'Security audits and ISMS certification consulting.',
    logo: ['shield-check', 230],
  },
  {
    name: 'Cobalt Games',
    industry: 'Software',
    floor: 12,
    unitNumber: '1201',
    description: 'An independent studio that makes puzzle games for phones.',
    logo: ['gamepad-2', 265],
  },
  {
    name: 'Fieldnote Labs',
    industry: 'Software',
    floor: 3,
    unitNumber: '305',
    description: 'Inspection apps for construction sites.',
  },
  {
    name: 'Gasan Patent Office',
    industry: 'Legal',
    floor: 9,
    unitNumber: '904',
    description:
      'Patent and trademark filings. The first consultation is free for neighbors.',
    logo: ['scale', 220],
  },
  {
    name: 'Greenleaf Packaging',
    industry: 'Manufacturing',
    floor: 4,
    unitNumber: '404',
    description: 'Recyclable boxes and molded pulp trays, from 500 units.',
    logo: ['leaf', 120],
  },
  {
    name: 'Lumen Pictures',
    industry: 'Media',
    floor: 7,
    unitNumber: '704',
    description: 'Product videos and a small live-commerce studio for rent.',
    logo: ['clapperboard', 290],
  },
  {
    name: 'Mirae Sensors',
    industry: 'Electronics',
    floor: 6,
    unitNumber: '601',
    description: 'Temperature and vibration sensors for factory equipment.',
    logo: ['cpu', 185],
  },
  {
    name: 'Orbit Translation',
    industry: 'Business services',
    floor: 10,
    unitNumber: '1004',
    description:
      'Technical manuals and contracts in English, Japanese and Chinese.',
  },
  {
    name: 'Pixel & Thread',
    industry: 'Design',
    floor: 5,
    unitNumber: '505',
    description: 'Uniforms and merchandise, designed and sampled in house.',
    logo: ['shirt', 310],
  },
  {
    name: 'Summit HR',
    industry: 'Business services',
    floor: 8,
    unitNumber: '804',
    description:
      'Recruiting and labor consulting for companies of under 50 people.',
    logo: ['users', 175],
  },
  {
    name: 'Tidewater Marine Parts',
    industry: 'Trading',
    floor: 6,
    unitNumber: '605',
    description: 'Importer of pumps and valves for shipyards.',
  },
  {
    name: 'Vector 3D',
    industry: 'Manufacturing',
    floor: 3,
    unitNumber: '304',
    description: '3D printing and scanning for prototypes, ready in two days.',
    logo: ['box', 195],
  },
  {
    name: '가온 노무법인',
    industry: 'Legal',
    floor: 9,
    unitNumber: '905',
    description: '근로계약, 4대 보험, 고용 지원금 상담을 제공합니다.',
  },
  {
    name: '나래항공화물',
    industry: 'Logistics',
    floor: 1,
    unitNumber: '105',
    description: '항공 수출입 화물 운송과 통관을 대행합니다.',
    logo: ['plane', 205],
  },
  {
    name: '누리전자',
    industry: 'Electronics',
    floor: 4,
    unitNumber: '406',
    description: 'PCB 설계와 소량 SMT 조립 전문 업체입니다.',
    logo: ['circuit-board', 150],
  },
  {
    name: '도담 구내식당',
    industry: 'Food & drink',
    floor: -1,
    unitNumber: 'B103',
    description: '한식 뷔페. 점심 11:30~13:30, 저녁 17:30~19:00에 운영합니다.',
    logo: ['utensils', 15],
  },
  {
    name: '미소치과기공소',
    industry: 'Health',
    floor: 6,
    unitNumber: '603',
    description: '디지털 치과 보철물을 제작합니다.',
  },
  {
    name: '바른 셀프스토리지',
    industry: 'Logistics',
    floor: -2,
    unitNumber: 'B201',
    description: '1평부터 빌릴 수 있는 항온·항습 보관 창고입니다.',
    logo: ['warehouse', 35],
  },
  {
    name: '새봄 인테리어',
    industry: 'Design',
    floor: 10,
    unitNumber: '1006',
    description: '사무실 인테리어와 원상 복구 공사를 합니다.',
    logo: ['paint-roller', 95],
  },
  {
    name: '소리온 미디어',
    industry: 'Media',
    floor: 12,
    unitNumber: '1204',
    description: '팟캐스트와 오디오북을 녹음·편집합니다.',
    logo: ['mic', 280],
  },
  {
    name: '아라데이터',
    industry: 'Software',
    floor: 11,
    unitNumber: '1104',
    description: '유통사를 위한 수요 예측 서비스를 만듭니다.',
    logo: ['database', 240],
  },
  {
    name: '이음통신',
    industry: 'Electronics',
    floor: 8,
    unitNumber: '806',
    description: '사무실 네트워크와 CCTV를 설치·유지보수합니다.',
  },
  {
    name: '하람코스메틱',
    industry: 'Trading',
    floor: 7,
    unitNumber: '705',
    description: '비건 화장품을 기획하고 수출합니다.',
    logo: ['sparkles', 340],
  },
  {
    name: '한빛 사무기기',
    industry: 'Business services',
    floor: 1,
    unitNumber: '104',
    description: '복합기 임대와 토너 당일 배송.',
  },
];
