import AppText from './AppText';
import Column from './layout/Column';

export default function Section({ title, children }) {
  return (
    <Column gap="sm">
      <AppText role="heading" variant="label" color="textSecondary">
        {title}
      </AppText>
      {children}
    </Column>
  );
}
