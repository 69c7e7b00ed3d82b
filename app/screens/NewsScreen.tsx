import { FreshnessNotice } from '@/components/live/FreshnessNotice';
import { StoryList } from '@/components/news/StoryList';
import { TabHeader } from '@/components/team/TabHeader';
import { Screen } from '@/components/ui/Screen';
import { newsStrings } from '@/constants/strings/news';
import { useFollowedTeam } from '@/hooks/useFollowState';
import { useNews } from '@/hooks/useNews';

export function NewsScreen() {
  const team = useFollowedTeam();
  const news = useNews();
  return (
    <Screen>
      <TabHeader title={newsStrings.title} />
      <FreshnessNotice resource={news} />
      <StoryList key={team.id} news={news} />
    </Screen>
  );
}
