import { StyleSheet } from 'react-native';
import { useOpenLink } from '../hooks/useOpenLink';
import Button from './Button';
import Row from './layout/Row';

const PAGES = [
  { label: 'Terms of use', path: '/terms' },
  { label: 'Privacy policy', path: '/privacy' },
];

export default function LegalLinks() {
  const { openServerPage } = useOpenLink();

  return (
    <Row isWrapping gap="none" style={styles.row}>
      {PAGES.map(({ label, path }) => (
        <Button
          key={path}
          isCompact
          role="link"
          variant="text"
          label={label}
          onPress={() => openServerPage(path)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
});
