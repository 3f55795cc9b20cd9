import NoDeliveries from '../components/delivery/NoDeliveries';
import TabList from '../components/layout/TabList';
import PermissionBanner from '../components/today/PermissionBanner';
import QuietDaysCard from '../components/today/QuietDaysCard';
import TodayCard from '../components/today/TodayCard';
import { useIsShortScreen } from '../hooks/useIsShortScreen';
import { useSelector } from '../hooks/useSelector';
import { selectTodaySummaries } from '../store/selectors';

export default function TodayScreen() {
  const summaries = useSelector(selectTodaySummaries);
  const isShortScreen = useIsShortScreen();
  const decisionCount = summaries.filter((summary) => summary.needsDecision).length;

  return (
    <TabList
      title="Today"
      header={
        <>
          {(summaries.length > 0 || !isShortScreen) && (
            <QuietDaysCard decisionCount={decisionCount} />
          )}
          <PermissionBanner />
        </>
      }
      emptyState={<NoDeliveries title="Is the next box needed yet?" />}
      data={summaries}
      keyExtractor={(summary) => summary.delivery.id}
      renderItem={({ item }) => <TodayCard summary={item} />}
    />
  );
}
