import { type ReactNode, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { PullToRefresh } from '@/components/ui/PullToRefresh';
import type { Branch } from '@/lib/wallChart/bracket';

import { BracketBranch, useBranchHeight } from './BracketBranch';

interface RoundPageProps {
  branches: readonly Branch[];
  /** The page opens with the first branch that has one of these matches in its centre. */
  focusMatchIds: readonly number[];
  footer?: ReactNode;
}

/** One round beside the next. */
export function RoundPage({ branches, focusMatchIds, footer }: RoundPageProps) {
  const scrollRef = useRef<ScrollView>(null);
  const isPositioned = useRef(false);
  const branchHeight = useBranchHeight();

  function scrollToFocus(viewportHeight: number): void {
    if (isPositioned.current) return;
    isPositioned.current = true;
    const focusIndex = branches.findIndex(({ feeders }) =>
      feeders.some(({ id }) => focusMatchIds.includes(id)),
    );
    const y = Math.max((focusIndex + 0.5) * branchHeight - viewportHeight / 2, 0);
    scrollRef.current?.scrollTo({ y, animated: false });
  }

  return (
    <ScrollView
      ref={scrollRef}
      onLayout={({ nativeEvent }) => scrollToFocus(nativeEvent.layout.height)}
      refreshControl={<PullToRefresh />}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
    >
      {branches.map((branch) => (
        <BracketBranch key={branch.match.id} branch={branch} />
      ))}
      {footer}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: 10 } });
