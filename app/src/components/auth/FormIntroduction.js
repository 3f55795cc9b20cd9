import AppText from '../AppText';
import Column from '../layout/Column';

export default function FormIntroduction({ title, description }) {
  return (
    <Column gap="xs">
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      <AppText color="textSecondary">{description}</AppText>
    </Column>
  );
}
