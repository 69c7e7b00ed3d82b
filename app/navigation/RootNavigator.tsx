import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { CardPreviewScreen } from '@/app/screens/CardPreviewScreen';
import { JourneyScreen } from '@/app/screens/JourneyScreen';
import { LineupBuilderScreen } from '@/app/screens/LineupBuilderScreen';
import { MatchCentreScreen } from '@/app/screens/MatchCentreScreen';
import { PlayerScreen } from '@/app/screens/PlayerScreen';
import { PrivacyScreen } from '@/app/screens/PrivacyScreen';
import { SavedLineupsScreen } from '@/app/screens/SavedLineupsScreen';
import { SettingsScreen } from '@/app/screens/SettingsScreen';
import { SwitchNationScreen } from '@/app/screens/SwitchNationScreen';
import { TeamSquadScreen } from '@/app/screens/TeamSquadScreen';

import { LiveBarLayout } from './LiveBarLayout';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="SwitchNation" component={SwitchNationScreen} />
      <Stack.Group screenLayout={({ children }) => <LiveBarLayout>{children}</LiveBarLayout>}>
        <Stack.Screen name="MatchCentre" component={MatchCentreScreen} />
        <Stack.Screen name="Journey" component={JourneyScreen} />
        <Stack.Screen name="TeamSquad" component={TeamSquadScreen} />
        <Stack.Screen name="Player" component={PlayerScreen} />
        <Stack.Screen name="LineupBuilder" component={LineupBuilderScreen} />
        <Stack.Screen name="SavedLineups" component={SavedLineupsScreen} />
        <Stack.Screen name="CardPreview" component={CardPreviewScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
