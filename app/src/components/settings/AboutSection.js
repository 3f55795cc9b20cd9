import { useOpenLink } from '../../hooks/useOpenLink';
import { useServices } from '../../hooks/useServices';
import Caption from '../Caption';
import ListGroup from '../ListGroup';
import ListRow from '../ListRow';

export default function AboutSection() {
  const { appVersion } = useServices().device;
  const { openServerPage } = useOpenLink();

  return (
    <ListGroup title="About">
      <ListRow title="Privacy policy" onPress={() => openServerPage('/privacy')} />
      <ListRow title="Terms of use" onPress={() => openServerPage('/terms')} />
      <ListRow title="How deletion works" onPress={() => openServerPage('/delete-account')} />
      <ListRow title="Version">
        <Caption>{appVersion}</Caption>
      </ListRow>
    </ListGroup>
  );
}
