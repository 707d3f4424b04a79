/** Keys are `[resource, buildingId, ...rest]`, so a shorter key matches every longer one. */
function defineKey<Name extends string>(resource: Name) {
  return (buildingId: string, ...rest: unknown[]) =>
    [resource, buildingId, ...rest] as const;
}

export const queryKeys = {
  assistant: defineKey('assistant'),
  building: defineKey('building'),
  calendarEvent: defineKey('calendarEvent'),
  comment: defineKey('comment'),
  company: defineKey('company'),
  conversation: defineKey('conversation'),
  home: defineKey('home'),
  listing: defineKey('listing'),
  membership: defineKey('membership'),
  notice: defineKey('notice'),
  post: defineKey('post'),
  report: defineKey('report'),
  unit: defineKey('unit'),
  vote: defineKey('vote'),
};

export type Resource = keyof typeof queryKeys;

export function isResource(name: string): name is Resource {
  return name in queryKeys;
}
