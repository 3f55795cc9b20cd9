import { SERVER_PAGES } from '../../constants/serverPages';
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
      {SERVER_PAGES.map(({ label, path }) => (
        <ListRow key={path} title={label} onPress={() => openServerPage(path)} />
      ))}
      <ListRow title="Version">
        <Caption>{appVersion}</Caption>
      </ListRow>
    </ListGroup>
  );
}
