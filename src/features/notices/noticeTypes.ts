import Megaphone from 'lucide-react-native/icons/megaphone';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Siren from 'lucide-react-native/icons/siren';
import Wrench from 'lucide-react-native/icons/wrench';

import type { Schemas } from '../../shared/api';
import type { IconComponent, Tone } from '../../shared/ui';

export type Notice = Schemas['Notice'];
export type NoticeType = Schemas['NoticeType'];

export const NOTICE_TYPES = [
  'urgent',
  'maintenance',
  'event',
  'general',
] as const satisfies NoticeType[];

export const NOTICE_TYPE_STYLES: Record<
  NoticeType,
  { icon: IconComponent; tone: Tone }
> = {
  urgent: { icon: Siren, tone: 'danger' },
  maintenance: { icon: Wrench, tone: 'warning' },
  event: { icon: PartyPopper, tone: 'info' },
  general: { icon: Megaphone, tone: 'neutral' },
};
