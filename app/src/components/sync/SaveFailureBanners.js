import { useNavigation } from '@react-navigation/native';
import { useFormatter } from '../../hooks/useFormatter';
import { useSelector } from '../../hooks/useSelector';
import { selectHasStorageError, selectRejections } from '../../store/selectors';
import Banner from '../Banner';

/** Reports changes that the device could not store or that the server rejected. */
export default function SaveFailureBanners() {
  const navigation = useNavigation();
  const { formatQuantity } = useFormatter();
  const hasStorageError = useSelector(selectHasStorageError);
  const rejectionCount = useSelector(selectRejections).length;

  return (
    <>
      {hasStorageError && (
        <Banner
          tone="danger"
          message="Tideover can’t save to this phone. Free up some space, and keep the app open while it tries again."
        />
      )}
      {rejectionCount > 0 && (
        <Banner
          tone="danger"
          icon="cloud-offline"
          message={`${formatQuantity(rejectionCount, 'changes')} couldn’t be saved to your account.`}
          actionLabel="Review"
          onAction={() => navigation.navigate('Rejections')}
        />
      )}
    </>
  );
}
