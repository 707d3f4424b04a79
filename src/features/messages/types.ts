import type { Schemas } from '../../shared/api';

export type Conversation = Schemas['Conversation'];
export type Message = Schemas['Message'];
