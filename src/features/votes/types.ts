import type { Schemas } from '../../shared/api';

export type Vote = Schemas['Vote'];
export type VoteListFilter = 'open' | 'closed' | 'draft';
export type Tally = Schemas['Tally'];
export type ResolutionTally = Schemas['ResolutionTally'];
export type Voter = Schemas['Voter'];
