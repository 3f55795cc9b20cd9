import TextField from './TextField';

export default function EmailField(fieldProps) {
  return (
    <TextField
      name="email"
      label="Email"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      textContentType="username"
      {...fieldProps}
    />
  );
}
