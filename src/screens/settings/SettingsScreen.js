import { useState } from 'react';
import { Divider } from 'react-native-paper';

import AppButton from '../../components/AppButton';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import Card from '../../components/Card';
import ChoiceChips from '../../components/ChoiceChips';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import ScrollContainer from '../../components/ScrollContainer';
import { ROLE_LABELS } from '../../constants/labels';
import { hasPermission } from '../../constants/roles';
import { useDevice } from '../../context/DeviceContext';
import { useCurrentLocation } from '../../hooks/useCurrentLocation';
import { useSession } from '../../hooks/useSession';
import { useSignOut } from '../../hooks/useSignOut';
import { useThemePreference } from '../../hooks/useThemePreference';
import DisplayNameSheet from './DisplayNameSheet';
import LocationSettingsCard from './LocationSettingsCard';

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export default function SettingsScreen({ navigation }) {
  const { appVersion } = useDevice();
  const { user } = useSession();
  const { location, role } = useCurrentLocation();
  const { themePreference, setThemePreference } = useThemePreference();
  const requestSignOut = useSignOut();
  const [isEditingName, setIsEditingName] = useState(false);

  return (
    <Screen title="Settings">
      <ScrollContainer>
        <Card padded={false}>
          <ListRow
            leading={<Avatar name={user.displayName} />}
            title={user.displayName}
            subtitle={user.email}
            trailing={<Icon name="pencil-outline" />}
            accessibilityHint="Edits your name"
            onPress={() => setIsEditingName(true)}
          />
          <Divider />
          <ListRow
            icon="badge-account-outline"
            title={ROLE_LABELS[role]}
            subtitle={`Your role at ${location.name}`}
          />
          <Divider />
          <ListRow
            icon="shield-lock-outline"
            title="Sign-in and security"
            subtitle="Passkeys, two-step code, password"
            onPress={() => navigation.navigate('Security')}
          />
        </Card>
        <Card title="Theme">
          <ChoiceChips
            label="Theme"
            options={THEME_OPTIONS}
            value={themePreference}
            onChange={setThemePreference}
          />
        </Card>
        {hasPermission(role, 'manageLocation') && <LocationSettingsCard location={location} />}
        <AppButton variant="outlined" icon="logout" label="Sign out" onPress={requestSignOut} />
        <AppText variant="caption" color="textSecondary" align="center">
          Lotside {appVersion}
        </AppText>
      </ScrollContainer>
      {isEditingName && <DisplayNameSheet onClose={() => setIsEditingName(false)} />}
    </Screen>
  );
}
