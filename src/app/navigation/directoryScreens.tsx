import {
  CompanyDetailScreen,
  CompanyFormScreen,
  DirectoryScreen,
  MemberCompanyScreen,
  MembersScreen,
} from '../../features/directory';
import type { StackScreens } from '../../shared/navigation';

export const directoryScreens: StackScreens = {
  CompanyDetail: CompanyDetailScreen,
  CompanyForm: CompanyFormScreen,
  Directory: DirectoryScreen,
  MemberCompany: MemberCompanyScreen,
  Members: MembersScreen,
};
