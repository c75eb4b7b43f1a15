import {useTranslation} from 'react-i18next';
import {SYSTEMS} from '../../../catalog/systems';
import {BottomSheet} from '../../../components/BottomSheet';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {SystemSketch} from '../../../components/SystemSketch';

// A provisional system is the user's own selection, so its scores could not be compared over time.
const TEST_SYSTEMS = SYSTEMS.filter(({isProvisional}) => !isProvisional);

export function SystemSheet({onSelect, onClose}) {
  const {t} = useTranslation();
  return (
    <BottomSheet
      isVisible
      title={t('practice.hub.chooseSystem')}
      subtitle={t('practice.hub.chooseSystemMessage')}
      onClose={onClose}>
      <ListGroup>
        {TEST_SYSTEMS.map((system) => (
          <ListRow
            key={system.id}
            leading={<SystemSketch system={system} width={48} />}
            title={system.name}
            subtitle={t('practice.hub.pointCount', {count: system.requiredLandmarkCodes.length})}
            onPress={() => onSelect(system)}
          />
        ))}
      </ListGroup>
    </BottomSheet>
  );
}
