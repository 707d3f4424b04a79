import type { PersonDetails } from '../harness/people';

export const BUILDING_NAME = 'Gasan Tech Center';

/** The seeded people. Keys that start with `applicant` stay pending; the others are approved. */
export const CAST = {
  manager: { name: 'Jiyoung Han', email: 'manager@madang.example' },
  owner: {
    name: 'Minjun Kim',
    email: 'owner@madang.example',
    companyName: 'Hanul Robotics',
  },
  owner2: {
    name: 'Seoyeon Park',
    email: 'seoyeon@madang.example',
    companyName: 'Paperplane Studio',
  },
  owner3: {
    name: '정도현',
    email: 'dohyun@madang.example',
    companyName: '대성정밀',
  },
  owner4: {
    name: 'Grace Yoon',
    email: 'grace@madang.example',
    companyName: 'Yoon & Partners Tax',
  },
  owner5: {
    name: '오상훈',
    email: 'sanghoon@madang.example',
    companyName: '한결물류',
  },
  tenant: {
    name: 'Sora Lee',
    email: 'tenant@madang.example',
    companyName: 'Bluewave Software',
  },
  tenant2: {
    name: 'Daniel Choi',
    email: 'daniel@madang.example',
    companyName: 'Bluewave Software',
  },
  tenant3: {
    name: '강하은',
    email: 'haeun@madang.example',
    companyName: '온새미로 바이오헬스케어 기술연구소',
  },
  tenant4: {
    name: 'Priya Raman',
    email: 'priya@madang.example',
    companyName: 'Northstar Trading',
  },
  tenant5: {
    name: 'Junho Bae',
    email: 'junho@madang.example',
    companyName: 'Morning Bean Roasters',
  },
  tenant6: {
    name: '임수빈',
    email: 'subin@madang.example',
    companyName: '다온인쇄',
  },
  applicant: {
    name: 'Yuna Seo',
    email: 'applicant@madang.example',
    companyName: 'Hanul Robotics',
  },
  applicant2: {
    name: '문태오',
    email: 'taeo@madang.example',
    companyName: '그린셀에너지',
  },
} satisfies Record<
  string,
  Required<Pick<PersonDetails, 'email'>> & PersonDetails
>;

export type CastKey = keyof typeof CAST;
