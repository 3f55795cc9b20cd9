import { StyleSheet } from 'react-native';
import { SERVER_PAGES } from '../constants/serverPages';
import { useOpenLink } from '../hooks/useOpenLink';
import Button from './Button';
import Row from './layout/Row';

export default function LegalLinks() {
  const { openServerPage } = useOpenLink();

  return (
    <Row isWrapping gap="none" style={styles.row}>
      {SERVER_PAGES.map(({ label, path }) => (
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
