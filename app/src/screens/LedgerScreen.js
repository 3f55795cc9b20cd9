import Card from '../components/Card';
import EmptyState from '../components/EmptyState';
import TabList from '../components/layout/TabList';
import LedgerEntryRow from '../components/ledger/LedgerEntryRow';
import LedgerSummary from '../components/ledger/LedgerSummary';
import MonthHeader from '../components/ledger/MonthHeader';
import PileUpCard from '../components/ledger/PileUpCard';
import LockedFeature from '../components/paywall/LockedFeature';
import { SPACING } from '../constants/theme';
import { groupEntriesByMonth } from '../domain/ledger';
import { useSelector } from '../hooks/useSelector';
import { selectIsPaid, selectLedgerEntries, selectToday } from '../store/selectors';

function LockedCard({ name, style }) {
  return (
    <Card isPadded={false} style={style}>
      <LockedFeature name={name} />
    </Card>
  );
}

/** An item is a month's group or one of its entries. */
function renderItem({ item }) {
  if (item.month) return <MonthHeader month={item.month} totals={item.totals} />;
  return <LedgerEntryRow entry={item} />;
}

export default function LedgerScreen() {
  const entries = useSelector(selectLedgerEntries);
  const isPaid = useSelector(selectIsPaid);
  const today = useSelector(selectToday);

  const items = groupEntriesByMonth(entries)
    .filter((group) => isPaid || today.startsWith(group.month))
    .flatMap((group) => [group, ...group.entries]);

  return (
    <TabList
      title="Ledger"
      header={
        <>
          <LedgerSummary entries={entries} />
          {isPaid ? <PileUpCard /> : <LockedCard name="pileUp" />}
        </>
      }
      emptyState={
        <EmptyState
          icon="receipt-outline"
          title={entries.length > 0 ? 'Nothing logged this month' : 'Nothing logged yet'}
          hint="When you skip or defer a box at the retailer, log it on the delivery and its value shows here."
        />
      }
      ListFooterComponent={
        isPaid ? null : <LockedCard name="fullLedger" style={{ marginTop: SPACING.compact }} />
      }
      data={items}
      keyExtractor={(item) => item.month ?? item.id}
      getItemType={(item) => (item.month ? 'month' : 'entry')}
      renderItem={renderItem}
    />
  );
}
