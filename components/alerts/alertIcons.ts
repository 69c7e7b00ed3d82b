import type { IconName } from '@/components/ui/Icon';
import type { AlertType } from '@/lib/alerts/pushMessage';

export const ALERT_ICONS: Record<AlertType, IconName> = {
  KICKOFF: 'stopwatch',
  GOAL: 'football',
  CORRECTION: 'tv',
};
