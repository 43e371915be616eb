import { useState } from 'react';
import { TextInput } from 'react-native-paper';

import TextField from './TextField';

/** `isNew` asks the password manager to suggest a password instead of filling the saved one. */
export default function PasswordField({ isNew = false, ...fieldProps }) {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      type="password"
      secureTextEntry={!isRevealed}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      right={
        <TextInput.Icon
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          accessibilityLabel={isRevealed ? 'Hide characters' : 'Show characters'}
          forceTextInputFocus={false}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...fieldProps}
    />
  );
}
