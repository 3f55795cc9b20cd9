import { useState } from 'react';
import { LIMITS } from '../../constants/limits';
import IconButton from '../IconButton';
import TextField from './TextField';

export default function PasswordField({ isNew = false, ...fieldProps }) {
  const [isVisible, setIsVisible] = useState(false);

  return (
    <TextField
      name="password"
      label="Password"
      hint={isNew ? `At least ${LIMITS.minPasswordLength} characters.` : undefined}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      accessory={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={isVisible ? 'Hide password' : 'Show password'}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
}
