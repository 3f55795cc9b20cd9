import { Image, StyleSheet } from 'react-native';
import logo from '../../../assets/logo.png';
import { SPACING } from '../../constants/theme';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import AppText from '../AppText';
import Column from '../layout/Column';

export default function BrandHeader() {
  const isShortScreen = useIsShortScreen();

  return (
    <Column gap="xs" style={[styles.header, !isShortScreen && styles.padded]}>
      {!isShortScreen && <Image aria-hidden source={logo} style={styles.logo} />}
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
  header: { alignItems: 'center' },
  padded: { paddingTop: SPACING.xl, paddingBottom: SPACING.md },
  logo: { width: 72, height: 72, marginBottom: SPACING.sm },
  tagline: { maxWidth: 280, textAlign: 'center' },
});
