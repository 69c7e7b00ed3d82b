import { useNavigation } from '@react-navigation/native';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useState } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { StackHeader } from '@/components/ui/StackHeader';
import { lineupStrings } from '@/constants/strings/lineup';
import { SCREEN_MARGIN } from '@/constants/tokens';
import { useShowToast } from '@/contexts/ToastContext';
import { useLineupEditor } from '@/hooks/lineup/useLineupEditor';
import type { Player } from '@/lib/api/types';
import { changeFormation, countPlayers } from '@/lib/lineup/selection';

import { BuilderPitch } from './BuilderPitch';
import { FormationChips } from './FormationChips';
import { LineupPredictions } from './LineupPredictions';
import { LineupStatus } from './LineupStatus';
import { TitleSheet } from './TitleSheet';

interface LineupBuilderProps {
  teamId: number;
  squad: readonly Player[];
  lineupId: string | undefined;
}

export function LineupBuilder({ teamId, squad, lineupId }: LineupBuilderProps) {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const editor = useLineupEditor(teamId, squad, lineupId);
  const { lineup, title, selection, problem } = editor;
  const [isEditingTitle, setIsEditingTitle] = useState(false);
  // Any edit changes `updatedAt`, which clears the blocked state.
  const [blockedUpdatedAt, setBlockedUpdatedAt] = useState<string>();

  async function save(): Promise<void> {
    if (await editor.save()) showToast(lineupStrings.savedToast);
  }

  function share(): void {
    if (problem !== null) {
      setBlockedUpdatedAt(lineup.updatedAt);
      void notificationAsync(NotificationFeedbackType.Warning);
      AccessibilityInfo.announceForAccessibility(problem);
      return;
    }
    if (editor.hasUnsavedChanges) void editor.save();
    navigation.navigate('CardPreview', { kind: 'LINEUP', lineupId: lineup.id });
  }

  return (
    <>
      <StackHeader
        title={title}
        titleAction={{
          icon: 'pencil',
          label: lineupStrings.editTitle,
          onPress: () => setIsEditingTitle(true),
        }}
        trailing={
          <IconButton
            icon="albums-outline"
            label={lineupStrings.savedLineups}
            onPress={() => navigation.navigate('SavedLineups')}
          />
        }
      />
      <FormationChips
        selectedFormation={selection.formation}
        onChange={(formation) => editor.changeSelection(changeFormation(selection, formation))}
      />
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <BuilderPitch editor={editor} squad={squad} />
        <LineupPredictions lineup={lineup} />
      </ScrollView>
      <View style={styles.footer}>
        <LineupStatus
          playerCount={countPlayers(selection.players)}
          problem={problem}
          isBlocked={problem !== null && blockedUpdatedAt === lineup.updatedAt}
        />
        <View style={styles.buttons}>
          <Button
            label={lineupStrings.save}
            variant="secondary"
            onPress={() => void save()}
            style={styles.button}
          />
          <Button
            label={lineupStrings.share}
            icon="share-outline"
            onPress={share}
            style={styles.button}
          />
        </View>
      </View>
      {isEditingTitle && (
        <TitleSheet
          title={lineup.title}
          placeholder={title}
          onChange={editor.changeTitle}
          onClose={() => setIsEditingTitle(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN },
  footer: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8 },
  buttons: { flexDirection: 'row', gap: 8 },
  button: { flex: 1 },
});
