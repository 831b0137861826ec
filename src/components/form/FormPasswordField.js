import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { IconButton } from '../IconButton.js';
import { FormTextField } from './FormTextField.js';

/** `isNew` lets a password manager suggest a password instead of filling the saved one. */
export function FormPasswordField({ isNew = false, ...fieldProps }) {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FormTextField
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      trailing={
        <IconButton
          icon={isRevealed ? EyeOff : Eye}
          label={isRevealed ? 'Hide characters' : 'Show characters'}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...fieldProps}
    />
  );
}
