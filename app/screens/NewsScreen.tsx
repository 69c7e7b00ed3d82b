import { StoryList } from '@/components/news/StoryList';
import { TabHeader } from '@/components/team/TabHeader';
import { Screen } from '@/components/ui/Screen';
import { newsStrings } from '@/constants/strings/news';

export function NewsScreen() {
  return (
    <Screen>
      <TabHeader title={newsStrings.title} />
      <StoryList />
    </Screen>
  );
}
