import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Home: undefined;
  Matches: undefined;
  WallChart: undefined;
  Squad: undefined;
  News: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  SwitchNation: undefined;
  MatchCentre: { matchId: number };
  Journey: { teamId: number };
  TeamSquad: { teamId: number };
  Player: { teamId: number; playerId: number };
  LineupBuilder: { lineupId?: string; teamId?: number } | undefined;
  SavedLineups: undefined;
  CardPreview:
    | { kind: 'LINEUP'; lineupId: string }
    | { kind: 'JOURNEY'; teamId: number }
    | { kind: 'RESULT'; matchId: number }
    | { kind: 'PREDICTION'; matchId: number; teamId: number };
  Settings: undefined;
  Privacy: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  // Types `useNavigation()` everywhere, without an import from app/.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
