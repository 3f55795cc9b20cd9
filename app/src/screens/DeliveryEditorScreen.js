import { useFormState, useWatch } from 'react-hook-form';
import Caption from '../components/Caption';
import DeletedDelivery from '../components/delivery/DeletedDelivery';
import DeleteDeliveryButton from '../components/delivery/DeleteDeliveryButton';
import ProductSection from '../components/editor/ProductSection';
import RetailerSection from '../components/editor/RetailerSection';
import ScheduleSection from '../components/editor/ScheduleSection';
import SupplySection from '../components/editor/SupplySection';
import SubmitButton from '../components/form/SubmitButton';
import ScrollScreen from '../components/layout/ScrollScreen';
import PermissionSheet from '../components/sheets/PermissionSheet';
import {
  createDeliverySchema,
  createNewDeliveryValues,
  getUsageFieldName,
  isNewUnit,
  toDeliveryValues,
} from '../forms/deliveryForm';
import { useDiscardConfirmation } from '../hooks/useDiscardConfirmation';
import { useFormSubmit } from '../hooks/useFormSubmit';
import { useOverlays } from '../hooks/useOverlays';
import { KEEP_USER_INPUT, useSchemaForm } from '../hooks/useSchemaForm';
import { useSelector } from '../hooks/useSelector';
import { useServices } from '../hooks/useServices';
import { useSummary } from '../hooks/useSummary';
import { selectDeliveryCount, selectNotificationPermission } from '../store/selectors';
import { formatCount } from '../utils/formatter';

export default function DeliveryEditorScreen({ navigation, route }) {
  const deliveryId = route.params?.deliveryId;
  const { actions, device } = useServices();
  const { openSheet } = useOverlays();
  const delivery = useSummary(deliveryId)?.delivery;
  const deliveryCount = useSelector(selectDeliveryCount);
  const notificationPermission = useSelector(selectNotificationPermission);
  const { locale } = device;
  const isNew = !deliveryId;

  const form = useSchemaForm((values) => createDeliverySchema({ values, delivery, locale }), {
    defaultValues: createNewDeliveryValues({ locale }),
    // Fields that the user has not changed follow edits that are synced from another device.
    values: delivery && toDeliveryValues({ delivery, locale }),
    resetOptions: KEEP_USER_INPUT,
  });
  const { isDirty, errors } = useFormState({ control: form.control });
  const [unitLabel, usageMode] = useWatch({
    control: form.control,
    name: ['unitLabel', 'usageMode'],
  });
  const disableConfirmation = useDiscardConfirmation(isDirty && (isNew || Boolean(delivery)));
  const hasNewUnit = isNewUnit(delivery, unitLabel);
  const errorCount = Object.keys(errors).length;

  function createDelivery(fields) {
    const newDeliveryId = actions.createDelivery(fields);
    disableConfirmation();
    navigation.replace('DeliveryDetail', { deliveryId: newDeliveryId });
    if (deliveryCount === 0 && notificationPermission === 'undetermined') {
      openSheet(<PermissionSheet />);
    }
  }

  function updateDelivery(fields) {
    actions.updateDelivery(deliveryId, fields);
    disableConfirmation();
    navigation.goBack();
  }

  const submission = useFormSubmit(form, isNew ? createDelivery : updateDelivery);

  if (!isNew && !delivery) return <DeletedDelivery />;

  return (
    <ScrollScreen
      footer={
        <>
          {errorCount > 0 && (
            <Caption tone="danger">{formatCount(errorCount, 'field')} to fix above.</Caption>
          )}
          <SubmitButton label="Save" submission={submission} />
        </>
      }
    >
      <ProductSection
        form={form}
        isNew={isNew}
        nextFieldName={isNew || hasNewUnit ? 'remaining' : getUsageFieldName({ usageMode })}
      />
      <SupplySection form={form} isNew={isNew} hasNewUnit={hasNewUnit} />
      <ScheduleSection form={form} intervalDays={delivery?.intervalDays} />
      <RetailerSection form={form} />
      {delivery && <DeleteDeliveryButton delivery={delivery} onDeleted={disableConfirmation} />}
    </ScrollScreen>
  );
}
