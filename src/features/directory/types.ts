import type { Schemas } from '../../shared/api';

export type Company = Schemas['Company'];
export type DirectoryMember = Schemas['DirectoryMember'];

/** Only a company's own response has the last two fields. A cached list item lacks them. */
export type CompanyProfile = Company &
  Partial<Pick<Schemas['CompanyDetail'], 'members' | 'canEdit'>>;
