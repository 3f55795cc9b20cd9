import { ScrollView, StyleSheet } from 'react-native';
import TabHeader from '../components/layout/TabHeader';
import AboutSection from '../components/settings/AboutSection';
import AccountSection from '../components/settings/AccountSection';
import DataSection from '../components/settings/DataSection';
import PreferencesSection from '../components/settings/PreferencesSection';
import SubscriptionSection from '../components/settings/SubscriptionSection';
import { SPACING } from '../constants/theme';

export default function SettingsScreen() {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <TabHeader title="Settings" />
      <SubscriptionSection />
      <PreferencesSection />
      <DataSection />
      <AccountSection />
      <AboutSection />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.md },
});
