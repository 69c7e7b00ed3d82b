import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { type Formation, FORMATIONS } from '@/constants/formations';
import { lineupStrings } from '@/constants/strings/lineup';
import { SCREEN_MARGIN } from '@/constants/tokens';

interface FormationChipsProps {
  selectedFormation: Formation;
  onChange: (formation: Formation) => void;
}

export function FormationChips({ selectedFormation, onChange }: FormationChipsProps) {
  const scrollRef = useRef<ScrollView>(null);
  const isInSecondHalf = FORMATIONS.indexOf(selectedFormation) >= FORMATIONS.length / 2;

  // A reopened or copied lineup can have a formation whose chip is off screen.
  function revealSelectedChip(): void {
    if (isInSecondHalf) scrollRef.current?.scrollToEnd();
    else scrollRef.current?.scrollTo({ x: 0 });
  }
  useEffect(revealSelectedChip, [isInSecondHalf]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      aria-label={lineupStrings.formation}
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={revealSelectedChip}
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {FORMATIONS.map((formation) => (
        <Chip
          key={formation}
          label={formation}
          isSelected={formation === selectedFormation}
          onPress={() => onChange(formation)}
          style={styles.chip}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  chips: { flexGrow: 1, gap: 6, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 10 },
  // Narrow enough for all six to fit a 430 pt screen without scrolling.
  chip: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 9 },
});
