import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { BusyIndicator } from '@/components/ui/BusyIndicator';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { adsStrings } from '@/constants/strings/ads';
import { SCREEN_MARGIN } from '@/constants/tokens';
import { useTheme } from '@/contexts/ThemeContext';
import type { AdBanner as Banner } from '@/gateways/ads/AdsGateway';
import { useAdBanner } from '@/hooks/ads/useAdBanner';
import { usePurchase } from '@/hooks/ads/usePurchase';
import { useFollowedTeam } from '@/hooks/useFollowState';
import { useSettings } from '@/hooks/useSettings';

const STRIP_HEIGHT = 56;
/** Below this width per unit of font scale, the headline takes both lines. */
const MIN_WIDTH_WITH_DETAIL = 375;
const singleLine = { numberOfLines: 1, maxFontSizeMultiplier: 1.2 };

export function AdBanner() {
  return useSettings().settings.adsRemoved ? null : <AdStrip />;
}

/** Has one height before, with and without an ad, so that the screen never jumps. */
function AdStrip() {
  const { colors } = useTheme();
  const banner = useAdBanner();
  const { purchase, isPurchasing } = usePurchase();

  return (
    <View
      testID="ad-strip"
      style={[styles.strip, { backgroundColor: colors.surface, borderColor: colors.divider }]}
    >
      {banner ? (
        <BannerContent banner={banner} />
      ) : (
        <Text variant="caption" color="textSecondary" style={styles.texts} {...singleLine}>
          {adsStrings.emptyBanner}
        </Text>
      )}
      <Touchable aria-label={adsStrings.removeAds} onPress={purchase} style={styles.removeLink}>
        {isPurchasing ? (
          <BusyIndicator />
        ) : (
          <Text variant="captionStrong" color="teamAccent" {...singleLine}>
            {adsStrings.removeAds}
          </Text>
        )}
      </Touchable>
    </View>
  );
}

function BannerContent({ banner }: { banner: Banner }) {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const team = useFollowedTeam();
  const { width, fontScale } = useWindowDimensions();
  const hasDetail = width / fontScale >= MIN_WIDTH_WITH_DETAIL;

  function openDestination(): void {
    const screen = banner.destination === 'JOURNEY' ? 'Journey' : 'LineupBuilder';
    navigation.navigate(screen, { teamId: team.id });
  }

  return (
    <Touchable
      role="link"
      aria-label={adsStrings.describeBanner(banner.headline, banner.detail)}
      onPress={openDestination}
      pressedScale={1}
      style={styles.content}
    >
      <View style={[styles.badge, { borderColor: colors.textSecondary }]}>
        <Text variant="micro" color="textSecondary" style={styles.badgeText} {...singleLine}>
          {adsStrings.badge}
        </Text>
      </View>
      <View style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={hasDetail ? 1 : 2} maxFontSizeMultiplier={1.1}>
          {banner.headline}
        </Text>
        {hasDetail && (
          <Text variant="caption" color="textSecondary" {...singleLine}>
            {banner.detail}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: {
    height: STRIP_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SCREEN_MARGIN,
    borderTopWidth: 1,
    borderBottomWidth: 1,
  },
  content: { flex: 1, alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: 10 },
  badge: { paddingHorizontal: 5, paddingVertical: 1, borderWidth: 1, borderRadius: 6 },
  badgeText: { textTransform: 'uppercase' },
  texts: { flex: 1 },
  removeLink: {
    minWidth: 100,
    alignSelf: 'stretch',
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingLeft: 8,
    paddingRight: SCREEN_MARGIN,
  },
});
