import { useState } from 'react';

import ActionBar from '../../components/ActionBar';
import AppButton from '../../components/AppButton';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import ScrollContainer from '../../components/ScrollContainer';
import SectionTitle from '../../components/SectionTitle';
import { useCurrentLocation } from '../../hooks/useCurrentLocation';
import { formatCount } from '../../utils/numbers';
import DisclaimerSheet from './DisclaimerSheet';

const NEW_DISCLAIMER = { id: null, title: '', text: '' };

export default function DisclaimersScreen() {
  const { disclaimers } = useCurrentLocation().location;
  const [selectedDisclaimer, setSelectedDisclaimer] = useState(null);

  return (
    <Screen title="Disclaimers">
      {disclaimers.length === 0 ? (
        <EmptyState
          icon="text-box-outline"
          title="No disclaimers yet"
          message="Write the fine print once, and your team can pick it for any special."
        />
      ) : (
        <ScrollContainer>
          <SectionTitle
            title={formatCount(disclaimers.length, 'disclaimer')}
            hint="Tap one to edit it"
          />
          {disclaimers.map((disclaimer) => (
            <Card
              key={disclaimer.id}
              title={disclaimer.title}
              aria-label={`Edit ${disclaimer.title}`}
              onPress={() => setSelectedDisclaimer(disclaimer)}
            >
              <AppText variant="caption" color="textSecondary" numberOfLines={3}>
                {disclaimer.text}
              </AppText>
            </Card>
          ))}
        </ScrollContainer>
      )}
      <ActionBar>
        <AppButton
          grow
          icon="plus"
          label="Add disclaimer"
          onPress={() => setSelectedDisclaimer(NEW_DISCLAIMER)}
        />
      </ActionBar>
      {selectedDisclaimer && (
        <DisclaimerSheet
          disclaimer={selectedDisclaimer}
          onClose={() => setSelectedDisclaimer(null)}
        />
      )}
    </Screen>
  );
}
