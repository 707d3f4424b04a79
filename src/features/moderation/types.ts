import type { Schemas } from '../../shared/api';

export type ModerationCase = Schemas['ModerationCase'];
export type CaseStatus = Schemas['CaseStatus'];
export type Decision = Schemas['ModerationDecision'];

export interface Target {
  kind: Schemas['ContentKind'];
  id: string;
}
