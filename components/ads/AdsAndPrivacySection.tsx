import { useNavigation } from '@react-navigation/native';

import { Card, Divider } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { adsStrings } from '@/constants/strings/ads';
import { privacyStrings } from '@/constants/strings/privacy';

import { PurchaseRows } from './PurchaseRows';
import { TrackingRow } from './TrackingRow';

export function AdsAndPrivacySection() {
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader title={adsStrings.sectionTitle} />
      <Card>
        <PurchaseRows />
        <Divider />
        <TrackingRow />
        <Divider />
        <ListRow
          icon="shield-checkmark"
          title={privacyStrings.title}
          subtitle={privacyStrings.linkHint}
          onPress={() => navigation.navigate('Privacy')}
        />
      </Card>
    </>
  );
}
