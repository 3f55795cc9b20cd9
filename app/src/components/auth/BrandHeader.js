import { Image, StyleSheet } from 'react-native';
import logo from '../../../assets/logo.png';
import { SPACING } from '../../constants/theme';
import AppText from '../AppText';
import Column from '../layout/Column';

export default function BrandHeader() {
  return (
    <Column gap="xs" style={styles.header}>
      <Image aria-hidden source={logo} style={styles.logo} />
      <AppText role="heading" variant="title">
        Tideover
      </AppText>
      <AppText color="textSecondary" style={styles.tagline}>
        Know if you need the next box, before the order goes through.
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', paddingTop: SPACING.xl, paddingBottom: SPACING.md },
  logo: { width: 72, height: 72, marginBottom: SPACING.sm },
  tagline: { maxWidth: 280, textAlign: 'center' },
});
