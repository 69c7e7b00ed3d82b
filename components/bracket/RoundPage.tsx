import { type ReactNode, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { PullToRefresh } from '@/components/ui/PullToRefresh';
import type { Branch } from '@/lib/wallChart/bracket';

import { BracketBranch, useBranchHeight } from './BracketBranch';

interface RoundPageProps {
  branches: readonly Branch[];
  /** The page opens at the first branch that starts with one of these matches. */
  focusMatchIds: readonly number[];
  footer?: ReactNode;
}

/** One round beside the next. */
export function RoundPage({ branches, focusMatchIds, footer }: RoundPageProps) {
  const scrollRef = useRef<ScrollView>(null);
  const isPositioned = useRef(false);
  const branchHeight = useBranchHeight();

  function scrollToFocus(): void {
    if (isPositioned.current) return;
    isPositioned.current = true;
    const focusIndex = branches.findIndex(({ feeders }) =>
      feeders.some(({ id }) => focusMatchIds.includes(id)),
    );
    scrollRef.current?.scrollTo({ y: Math.max(focusIndex, 0) * branchHeight, animated: false });
  }

  return (
    <ScrollView
      ref={scrollRef}
      onContentSizeChange={scrollToFocus}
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
