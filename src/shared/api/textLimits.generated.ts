// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export const TEXT_LIMITS = {
  BuildingName: { minLength: 1, maxLength: 80 },
  CalendarEventNote: { minLength: 0, maxLength: 2000 },
  CalendarEventTitle: { minLength: 1, maxLength: 120 },
  CompanyName: { minLength: 1, maxLength: 80 },
  DeviceToken: { minLength: 1, maxLength: 512 },
  Email: { minLength: 1, maxLength: 254 },
  JoinCode: { minLength: 1, maxLength: 32 },
  MessageBody: { minLength: 1, maxLength: 2000 },
  NewPassword: { minLength: 10, maxLength: 256 },
  OfficeEmail: { minLength: 0, maxLength: 254 },
  OfficeHours: { minLength: 0, maxLength: 100 },
  OfficePhone: { minLength: 0, maxLength: 30 },
  OwnerName: { minLength: 1, maxLength: 100 },
  Password: { minLength: 1, maxLength: 256 },
  PersonName: { minLength: 1, maxLength: 60 },
  ResetCode: { minLength: 1, maxLength: 32 },
  SearchText: { minLength: 0, maxLength: 100 },
  UnitNumber: { minLength: 1, maxLength: 20 },
  UnitWing: { minLength: 0, maxLength: 20 },
} as const;
