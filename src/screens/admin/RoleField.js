import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import OptionRow from '../../components/OptionRow';
import { ROLE_LABELS } from '../../constants/labels';
import { spacing } from '../../constants/theme';

const ROLE_DESCRIPTIONS = {
  inventory: 'Scans, photographs, prices and publishes.',
  sales_manager: 'Also sees dealer cost and margin.',
  admin: 'Also manages the team and store settings.',
};

export default function RoleField({ control }) {
  const { field } = useController({ control, name: 'role' });
  return (
    <View role="radiogroup" aria-label="Role" style={styles.options}>
      {Object.entries(ROLE_DESCRIPTIONS).map(([role, description]) => (
        <OptionRow
          key={role}
          title={ROLE_LABELS[role]}
          subtitle={description}
          selected={field.value === role}
          onPress={() => field.onChange(role)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Each row has its own padding.
  options: { marginHorizontal: -spacing.md },
});
