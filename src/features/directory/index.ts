export { CompanyDetailScreen } from './screens/CompanyDetailScreen';
export { CompanyFormScreen } from './screens/CompanyFormScreen';
export { DirectoryScreen } from './screens/DirectoryScreen';
export { MemberCompanyScreen } from './screens/MemberCompanyScreen';
export { MembersScreen } from './screens/MembersScreen';
