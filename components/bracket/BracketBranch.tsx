import { Fragment } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg from 'react-native-svg';

import { SCREEN_MARGIN } from '@/constants/tokens';
import type { Match } from '@/lib/api/types';
import type { Branch } from '@/lib/wallChart/bracket';

import { BracketCard, useBracketCardHeight } from './BracketCard';
import { useBracket } from './BracketContext';
import { Connector } from './Connector';

const COLUMN_GAP = 20;
const ROW_GAP = 12;

export function useBranchHeight(): number {
  return 2 * (useBracketCardHeight() + ROW_GAP);
}

/** Two matches, the match that their winners play, and the lines that join them. */
export function BracketBranch({ branch }: { branch: Branch }) {
  const height = useBranchHeight();
  return (
    <View style={[styles.branch, { height }]}>
      <BranchConnectors branch={branch} />
      <View style={styles.column}>
        {branch.feeders.map((feeder) => (
          <BracketCard key={feeder.id} match={feeder} />
        ))}
      </View>
      <View style={styles.column}>
        <BracketCard match={branch.match} />
      </View>
    </View>
  );
}

function BranchConnectors({ branch: { match, feeders, successor } }: { branch: Branch }) {
  const { width } = useWindowDimensions();
  const { path } = useBracket();
  const height = useBranchHeight();
  const middle = height / 2;
  const halfGap = COLUMN_GAP / 2;
  const isUpperBranch = successor?.homeSlot === `W${match.id}`;
  // Just inside the edge that this branch shares with the one that it meets next.
  const exitY = isUpperBranch ? height - 1 : 1;

  function getLinkState(from: Match, to: Match) {
    return path.has(from.id) ? path.get(to.id) : undefined;
  }

  return (
    <Svg width={width} height={height} style={styles.connectors}>
      {feeders.map((feeder, index) => {
        const y = middle / 2 + index * middle;
        return (
          <Fragment key={feeder.id}>
            {feeder.stage !== 'R32' && (
              <Connector pathData={`M0 ${y} h${SCREEN_MARGIN}`} state={path.get(feeder.id)} />
            )}
            <Connector
              pathData={`M${width / 2 - halfGap} ${y} h${halfGap} V${middle}`}
              state={getLinkState(feeder, match)}
            />
          </Fragment>
        );
      })}
      <Connector pathData={`M${width / 2} ${middle} h${halfGap}`} state={path.get(match.id)} />
      {successor && (
        <Connector
          pathData={`M${width - SCREEN_MARGIN} ${middle} h${SCREEN_MARGIN / 2} V${exitY} H${width}`}
          state={getLinkState(match, successor)}
        />
      )}
    </Svg>
  );
}

const styles = StyleSheet.create({
  branch: { flexDirection: 'row', gap: COLUMN_GAP, paddingHorizontal: SCREEN_MARGIN },
  column: { flex: 1, justifyContent: 'space-around' },
  connectors: { position: 'absolute', top: 0, left: 0 },
});
