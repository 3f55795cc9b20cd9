import { useOverlays } from '../../hooks/useOverlays';
import { useServices } from '../../hooks/useServices';
import ListGroup from '../ListGroup';
import ImportSheet from '../sheets/ImportSheet';
import ActionRow from './ActionRow';

export default function DataSection() {
  const { dataTransfer } = useServices();
  const { openSheet } = useOverlays();

  async function previewImport() {
    const plan = await dataTransfer.pickImport();
    if (plan) openSheet(<ImportSheet plan={plan} />);
  }

  return (
    <ListGroup title="Your data">
      <ActionRow
        icon="grid"
        tone="success"
        title="Export CSV"
        subtitle="For a spreadsheet"
        action={() => dataTransfer.shareExport('csv')}
      />
      <ActionRow
        icon="share"
        tone="info"
        title="Export JSON"
        subtitle="A backup that you can import"
        action={() => dataTransfer.shareExport('json')}
      />
      <ActionRow
        icon="download"
        tone="info"
        title="Import a backup"
        subtitle="Adds what your account is missing"
        action={previewImport}
      />
    </ListGroup>
  );
}
