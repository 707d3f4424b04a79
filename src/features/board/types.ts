import type { Schemas } from '../../shared/api';

export type Post = Schemas['Post'];
export type Comment = Schemas['Comment'];
