import {
  AdminScreen,
  AuditLogScreen,
  BuildingDetailsScreen,
  MemberDetailScreen,
  MemberListScreen,
  OwnerFormScreen,
  OwnerLinkScreen,
  OwnerMergeScreen,
  OwnersScreen,
  OwnUnitsScreen,
  PendingMembersScreen,
  UnitFormScreen,
  UnitImportScreen,
  UnitsScreen,
} from '../../features/admin';
import type { StackScreens } from '../../shared/navigation';

export const adminScreens: StackScreens = {
  Admin: AdminScreen,
  PendingMembers: PendingMembersScreen,
  AdminMembers: MemberListScreen,
  AdminMemberDetail: MemberDetailScreen,
  Units: UnitsScreen,
  UnitForm: UnitFormScreen,
  UnitImport: UnitImportScreen,
  Owners: OwnersScreen,
  OwnerForm: OwnerFormScreen,
  OwnerLink: OwnerLinkScreen,
  OwnerMerge: OwnerMergeScreen,
  OwnUnits: OwnUnitsScreen,
  BuildingDetails: BuildingDetailsScreen,
  AuditLog: AuditLogScreen,
};
