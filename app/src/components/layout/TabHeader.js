import AppText from '../AppText';
import SaveFailureBanners from '../sync/SaveFailureBanners';
import SyncStatus from '../sync/SyncStatus';
import Row from './Row';

export default function TabHeader({ title }) {
  return (
    <>
      <Row isJustified isWrapping>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <SyncStatus />
      </Row>
      <SaveFailureBanners />
    </>
  );
}
