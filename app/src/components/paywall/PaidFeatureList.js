import { PAID_FEATURES } from '../../constants/paidFeatures';
import AppText from '../AppText';
import Caption from '../Caption';
import Card from '../Card';
import Icon from '../Icon';
import Column from '../layout/Column';
import Row from '../layout/Row';

export default function PaidFeatureList() {
  return (
    <Card>
      {Object.values(PAID_FEATURES).map(({ icon, title, subtitle }) => (
        <Row accessible key={title} gap="md">
          <Icon name={icon} size={22} tone="brand" />
          <Column basis={0}>
            <AppText variant="label">{title}</AppText>
            <Caption>{subtitle}</Caption>
          </Column>
        </Row>
      ))}
    </Card>
  );
}
