import AppText from './AppText';

export default function Caption(textProps) {
  return <AppText variant="caption" color="textSecondary" {...textProps} />;
}
